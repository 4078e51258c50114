import { and, eq, sql } from "drizzle-orm";

import type { Database } from "./database";
import { findFeed, isLiveFeed, setFeedLock } from "./feeds";
import { feeds, membershipRemovals, memberships } from "./schema";
import { stampAfter } from "./stamps";

/** Adding and removing are each stamped later than the other, whatever the clock says. */
export function addMembership(tx: Database, itemId: string, feedId: string, now: number): void {
  const removal = tx
    .delete(membershipRemovals)
    .where(and(eq(membershipRemovals.itemId, itemId), eq(membershipRemovals.feedId, feedId)))
    .returning()
    .get();
  const addedAt = removal ? stampAfter(removal.removedAt, now) : now;
  tx.run(sql`
    insert into memberships (item_id, feed_id, added_at, kind, saved_at, posted_at)
    select id, ${feedId}, ${addedAt}, kind, saved_at, posted_at from items where id = ${itemId}
    on conflict do nothing
  `);
  // Locking it again keeps this item hidden should another device be unlocking the feed right now.
  if (findFeed(tx, feedId)?.locked) setFeedLock(tx, feedId, true, now);
}

export function removeMembership(tx: Database, itemId: string, feedId: string, now: number): void {
  const membership = tx
    .delete(memberships)
    .where(and(eq(memberships.itemId, itemId), eq(memberships.feedId, feedId)))
    .returning()
    .get();
  if (!membership) return;
  const removedAt = stampAfter(membership.addedAt, now);
  tx.insert(membershipRemovals).values({ itemId, feedId, removedAt }).run();
}

/** Puts `toId` in every feed that holds `fromId`, awaited feeds included. */
export function copyMemberships(tx: Database, fromId: string, toId: string, now: number): void {
  const held = tx.select().from(memberships).where(eq(memberships.itemId, fromId)).all();
  for (const { feedId } of held) addMembership(tx, toId, feedId, now);
}

export function feedIdsOf(db: Database, itemId: string): string[] {
  return db
    .select({ id: feeds.id })
    .from(memberships)
    .innerJoin(feeds, eq(feeds.id, memberships.feedId))
    .where(and(eq(memberships.itemId, itemId), isLiveFeed))
    .orderBy(feeds.position)
    .all()
    .map((feed) => feed.id);
}
