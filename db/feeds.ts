import { and, desc, eq, isNull, sql } from "drizzle-orm";

import type { Database } from "./database";
import { feeds } from "./schema";
import { nextStamp, stampAfter } from "./stamps";
import { readDeviceId } from "./sync/state";

export type Feed = typeof feeds.$inferSelect;
export type FeedOptions = Pick<Feed, "name" | "kinds" | "sortField" | "sortDir" | "hiddenFromHome">;
type FeedSource = Pick<Feed, "localFolderBookmark" | "localFolderName">;
/** All that the feed editor sets. */
export type FeedFields = FeedOptions & FeedSource & Pick<Feed, "locked">;

export const isLiveFeed = and(isNull(feeds.deletedAt), eq(feeds.isAwaited, false));

/** Home first, then in the user's order. A locked feed's name is not a secret. */
export function listFeeds(db: Database): Feed[] {
  return db
    .select()
    .from(feeds)
    .where(isLiveFeed)
    .orderBy(desc(feeds.isHome), feeds.position, feeds.id)
    .all();
}

export function findFeed(db: Database, id: string): Feed | undefined {
  return db
    .select()
    .from(feeds)
    .where(and(eq(feeds.id, id), isLiveFeed))
    .get();
}

export function insertFeed(db: Database, id: string, fields: FeedFields, now: number): void {
  const position = sql`(select max(position) + 1 from feeds)`;
  const stamps = { updatedAt: now, lockUpdatedAt: now, positionUpdatedAt: now };
  db.insert(feeds)
    .values({ ...fields, ...stamps, id, position })
    .run();
  if (fields.locked) setFeedLock(db, id, true, now);
}

export function setFeedOptions(db: Database, id: string, options: FeedOptions, now: number): void {
  const updatedAt = nextStamp(feeds.updatedAt, now);
  db.update(feeds)
    .set({ ...options, updatedAt })
    .where(eq(feeds.id, id))
    .run();
}

/** Locking makes or renews this device's claim. Unlocking lifts every claim that it has heard of. */
export function setFeedLock(db: Database, id: string, locked: boolean, now: number): void {
  const feed = findFeed(db, id);
  if (!feed) return;
  const lockUpdatedAt = stampAfter(feed.lockUpdatedAt, now);
  const ours = { deviceId: readDeviceId(db), claimedAt: lockUpdatedAt, isLifted: false };
  const lockClaims = locked
    ? [...feed.lockClaims.filter((claim) => claim.deviceId !== ours.deviceId), ours]
    : feed.lockClaims.map((claim) => ({ ...claim, isLifted: true }));
  db.update(feeds).set({ locked, lockClaims, lockUpdatedAt }).where(eq(feeds.id, id)).run();
}

export function setFeedPosition(db: Database, id: string, position: number, now: number): void {
  const positionUpdatedAt = nextStamp(feeds.positionUpdatedAt, now);
  db.update(feeds).set({ position, positionUpdatedAt }).where(eq(feeds.id, id)).run();
}

/** Takes no stamp, since local feeds never sync. */
export function setFeedSource(db: Database, id: string, source: FeedSource): void {
  db.update(feeds).set(source).where(eq(feeds.id, id)).run();
}

export function setFeedDeleted(db: Database, id: string, now: number): void {
  setFeedLock(db, id, false, now);
  const deletionUpdatedAt = nextStamp(feeds.deletionUpdatedAt, now);
  db.update(feeds).set({ deletedAt: now, deletionUpdatedAt }).where(eq(feeds.id, id)).run();
}
