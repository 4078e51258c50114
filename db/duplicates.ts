import { eq } from "drizzle-orm";

import type { Database } from "./database";
import { findItem, findItemByUrl, type ItemRow, setDeleted, updateReading } from "./items";
import { copyMemberships } from "./memberships";
import { formerUrls } from "./schema";
import { buryDuplicate } from "./sync/tombstones";

/** The item that has this canonical URL, or once had it. */
export function findDuplicate(db: Database, url: string): ItemRow | undefined {
  const current = findItemByUrl(db, url);
  if (current) return current;
  const former = db.select().from(formerUrls).where(eq(formerUrls.url, url)).get();
  return former && findItem(db, former.itemId);
}

export function rememberUrl(db: Database, itemId: string, url: string): void {
  db.insert(formerUrls).values({ url, itemId }).onConflictDoNothing().run();
}

/** Removes a duplicate, once the survivor has its feeds, its links and the later reading state. */
export function absorb(tx: Database, survivor: ItemRow, duplicate: ItemRow, now: number): void {
  const { id } = survivor;
  copyMemberships(tx, duplicate.id, id, now);
  tx.update(formerUrls).set({ itemId: id }).where(eq(formerUrls.itemId, duplicate.id)).run();
  if (duplicate.readingUpdatedAt > survivor.readingUpdatedAt) {
    updateReading(tx, id, { readAt: duplicate.readAt, progress: duplicate.progress }, now);
  }
  if (survivor.deletedAt !== null && duplicate.deletedAt === null) setDeleted(tx, id, false, now);
  buryDuplicate(tx, duplicate.id, id, now);
}
