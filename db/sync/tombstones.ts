import { eq, sql } from "drizzle-orm";

import type { Database } from "@/db/database";
import { bury, findItem } from "@/db/items";
import { tombstones } from "@/db/schema";
import { stampAfter } from "@/db/stamps";

/**
 * Deletes an item for good. Its tombstone carries the stamp of the deletion, not the time of the
 * purge, so that a device which restored the item in between keeps it.
 */
export function purge(tx: Database, id: string, now: number): void {
  const item = findItem(tx, id);
  if (!item) return;
  const stamp = item.deletionUpdatedAt;
  bury(tx, { id, deletedAt: item.deletedAt === null ? stampAfter(stamp, now) : stamp });
}

/** Removes an item that lives on as another. Every former id points straight at the survivor. */
export function buryDuplicate(tx: Database, id: string, survivorId: string, now: number): void {
  tx.update(tombstones).set({ mergedInto: survivorId }).where(eq(tombstones.mergedInto, id)).run();
  bury(tx, { id, deletedAt: now, mergedInto: survivorId });
}

export function findTombstone(
  db: Database,
  id: string,
): typeof tombstones.$inferSelect | undefined {
  return db.select().from(tombstones).where(eq(tombstones.id, id)).get();
}

export function removeTombstone(tx: Database, id: string): void {
  tx.delete(tombstones).where(eq(tombstones.id, id)).run();
}

/** The id that an item has now, which differs once it has merged with a duplicate. */
export function currentIdOf(db: Database, id: string): string {
  return findTombstone(db, id)?.mergedInto ?? id;
}

export function formerIdsOf(db: Database, id: string): string[] {
  return db
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(eq(tombstones.mergedInto, id))
    .orderBy(tombstones.id)
    .all()
    .map((row) => row.id);
}

/** Those of the ids, present or former, whose items are gone for good. */
export function purgedAmong(db: Database, ids: Iterable<string>): Set<string> {
  const rows = db.all<{ id: string }>(sql`
    select gone.id from json_each(${JSON.stringify([...ids])}) asked
    cross join tombstones gone on gone.id = asked.value
    where not exists (select 1 from items where items.id = gone.merged_into)
  `);
  return new Set(rows.map((row) => row.id));
}
