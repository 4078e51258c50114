import { and, eq, inArray, sql } from "drizzle-orm";

import type { Database } from "@/db/database";
import type { Feed } from "@/db/feeds";
import type { ItemRow } from "@/db/items";
import {
  extendedCopies,
  feeds,
  formerUrls,
  itemFiles,
  items,
  membershipRemovals,
  memberships,
} from "@/db/schema";

// Unlike an edit, these writes keep the stamps that they are given.

interface Membership {
  feedId: string;
  isMember: boolean;
  updatedAt: number;
}

/** Every feed that the item is in or has left, deleted and awaited ones too. */
export function readMemberships(db: Database, itemId: string): Membership[] {
  const rows = db.all<{ feedId: string; isMember: number; updatedAt: number }>(sql`
    select feed_id as feedId, true as isMember, added_at as updatedAt
    from memberships where item_id = ${itemId}
    union all
    select feed_id, false, removed_at from membership_removals where item_id = ${itemId}
    order by feedId
  `);
  return rows.map((row) => ({ ...row, isMember: Boolean(row.isMember) }));
}

export function writeMembership(tx: Database, itemId: string, membership: Membership): void {
  const { feedId, isMember, updatedAt } = membership;
  awaitFeed(tx, feedId);
  for (const table of [memberships, membershipRemovals]) {
    tx.delete(table)
      .where(and(eq(table.itemId, itemId), eq(table.feedId, feedId)))
      .run();
  }
  if (isMember) {
    tx.run(sql`
      insert into memberships (item_id, feed_id, added_at, kind, saved_at, posted_at)
      select id, ${feedId}, ${updatedAt}, kind, saved_at, posted_at from items where id = ${itemId}
    `);
  } else {
    tx.insert(membershipRemovals).values({ itemId, feedId, removedAt: updatedAt }).run();
  }
}

/** Holds the place of a feed that has not arrived, which hides its items until it does. */
function awaitFeed(tx: Database, id: string): void {
  const stamps = { updatedAt: 0, lockUpdatedAt: 0, positionUpdatedAt: 0 };
  tx.insert(feeds)
    .values({
      id,
      isAwaited: true,
      name: "",
      kinds: [],
      sortField: "savedAt",
      sortDir: "desc",
      position: 0,
      ...stamps,
    })
    .onConflictDoNothing()
    .run();
}

/** Sees deleted and awaited feeds too. */
export function findAnyFeed(db: Database, id: string): Feed | undefined {
  return db.select().from(feeds).where(eq(feeds.id, id)).get();
}

export function writeFeed(tx: Database, feed: typeof feeds.$inferInsert): void {
  const { id, ...set } = feed;
  tx.insert(feeds).values(feed).onConflictDoUpdate({ target: feeds.id, set }).run();
}

export function writeItemColumns(tx: Database, id: string, columns: Partial<ItemRow>): void {
  tx.update(items).set(columns).where(eq(items.id, id)).run();
}

export function readFormerUrls(db: Database, itemId: string): string[] {
  const rows = db.select().from(formerUrls).where(eq(formerUrls.itemId, itemId));
  return rows
    .orderBy(formerUrls.url)
    .all()
    .map((row) => row.url);
}

export function isExtendedCopy(db: Database, itemId: string): boolean {
  const rows = db.select().from(extendedCopies).where(eq(extendedCopies.itemId, itemId));
  return rows.get() !== undefined;
}

export function setExtendedCopy(tx: Database, itemId: string, isExtended: boolean): void {
  if (isExtended) tx.insert(extendedCopies).values({ itemId }).onConflictDoNothing().run();
  else tx.delete(extendedCopies).where(eq(extendedCopies.itemId, itemId)).run();
}

/** The rows that these paths have, whichever items own them. */
export function findFiles(
  db: Database,
  paths: readonly string[],
): (typeof itemFiles.$inferSelect)[] {
  if (paths.length === 0) return [];
  return db.select().from(itemFiles).where(inArray(itemFiles.path, paths)).all();
}

export function markOnDevice(tx: Database, paths: string[]): void {
  tx.update(itemFiles).set({ isOnDevice: true }).where(inArray(itemFiles.path, paths)).run();
}
