import { eq, lte } from "drizzle-orm";

import type { ItemContent } from "./copies";
import type { Database } from "./database";
import { items, tombstones } from "./schema";
import { nextStamp } from "./stamps";

export type ItemRow = typeof items.$inferSelect;

// These reads see locked and deleted items too. Screens use `shownItems.ts`.

export function findItem(db: Database, id: string): ItemRow | undefined {
  return db.select().from(items).where(eq(items.id, id)).get();
}

export function findItemByUrl(db: Database, canonicalUrl: string): ItemRow | undefined {
  return db.select().from(items).where(eq(items.canonicalUrl, canonicalUrl)).get();
}

export function findDeletedBefore(db: Database, time: number, limit: number): string[] {
  const rows = db.select({ id: items.id }).from(items).where(lte(items.deletedAt, time));
  return rows
    .limit(limit)
    .all()
    .map((row) => row.id);
}

type FetchState = Partial<Pick<ItemContent, "status" | "error" | "mediaMode">>;

/** Takes the smallest later stamp, so that it cannot outrank a real fetch on another device. */
export function updateFetchState(db: Database, id: string, state: FetchState): void {
  db.update(items)
    .set({ ...state, updatedAt: nextStamp(items.updatedAt, 0) })
    .where(eq(items.id, id))
    .run();
}

type Reading = Partial<Pick<ItemRow, "readAt" | "progress">>;

export function updateReading(db: Database, id: string, reading: Reading, now: number): void {
  db.update(items)
    .set({ ...reading, readingUpdatedAt: nextStamp(items.readingUpdatedAt, now) })
    .where(eq(items.id, id))
    .run();
}

/** Moves an item into Recently deleted, or back out of it. */
export function setDeleted(db: Database, id: string, isDeleted: boolean, now: number): void {
  db.update(items)
    .set({
      deletedAt: isDeleted ? now : null,
      deletionUpdatedAt: nextStamp(items.deletionUpdatedAt, now),
    })
    .where(eq(items.id, id))
    .run();
}

/** Removes an item for good. Triggers drop its search entry and mark its files for the sweep. */
export function bury(tx: Database, tombstone: typeof tombstones.$inferInsert): void {
  tx.delete(items).where(eq(items.id, tombstone.id)).run();
  tx.insert(tombstones)
    .values(tombstone)
    .onConflictDoUpdate({ target: tombstones.id, set: tombstone })
    .run();
}
