import { and, count, eq, inArray, isNotNull, isNull, not, type SQL, sql } from "drizzle-orm";

import { type FeedView, HOME_FEED_ID } from "@/lib/feed";
import { itemKinds } from "@/lib/item";

import type { Database } from "./database";
import { countRun, type Cursor, type Page, readPage, type Run } from "./paging";
import { items, memberships } from "./schema";
import {
  type Access,
  belongsInHome,
  belongsInHomeWithout,
  isInAnotherFeed,
  isInAnotherLockedFeed,
  isVisible,
} from "./visibility";

/** Home is a view over all items. Any other feed is read from its memberships' indexes. */
function contentsOf(feedId: string, access: Access) {
  const isShown = and(isNull(items.deletedAt), isVisible(access));
  if (feedId === HOME_FEED_ID) {
    return { source: items, where: and(isShown, belongsInHome), indexed: items, id: items.id };
  }
  return {
    // A cross join tells SQLite to start from the memberships.
    source: sql`${memberships} cross join ${items} on ${items.id} = ${memberships.itemId}`,
    where: and(eq(memberships.feedId, feedId), isShown),
    indexed: memberships,
    id: memberships.itemId,
  };
}

function runsOf(feed: FeedView, access: Access, only?: SQL): Run[] {
  const { source, where, indexed, id } = contentsOf(feed.id, access);
  const { kind, savedAt, postedAt } = indexed;
  const run = (keys: Run["keys"], part?: SQL): Run => ({
    source,
    where: and(inArray(kind, [...feed.kinds]), part, only, where),
    keys,
    direction: feed.sortDir,
  });

  if (feed.sortField === "savedAt") return [run([savedAt, id])];
  // Undated items come last in both directions.
  return [run([postedAt, savedAt, id], isNotNull(postedAt)), run([savedAt, id], isNull(postedAt))];
}

export function feedPage(
  db: Database,
  access: Access,
  feed: FeedView,
  cursor: Cursor | null,
): Page {
  return readPage(db, runsOf(feed, access), cursor);
}

/** The feed's items that play as video, from a kept file or in an official player. */
export function videoPage(
  db: Database,
  access: Access,
  feed: FeedView,
  cursor: Cursor | null,
): Page {
  const kinds = feed.kinds.filter((kind) => ["post", "video", "ownPost"].includes(kind));
  const plays = sql`(
    (${items.kind} = 'video' and ${items.embedHtml} is not null) or exists (
      select 1 from media_assets
      where item_id = ${items.id} and type = 'video' and local_path is not null
    )
  )`;
  return readPage(db, runsOf({ ...feed, kinds }, access, plays), cursor);
}

export function countInFeed(
  db: Database,
  access: Access,
  id: string,
  kinds: FeedView["kinds"] = itemKinds,
): number {
  const [run] = runsOf({ id, kinds, sortField: "savedAt", sortDir: "asc" }, access);
  return run ? countRun(db, run) : 0;
}

export function countHiddenByKinds(db: Database, access: Access, feed: FeedView): number {
  const hidden = itemKinds.filter((kind) => !feed.kinds.includes(kind));
  return countInFeed(db, access, feed.id, hidden);
}

/** Thumbnails from the feed's first page, for its cover. */
export function coverPaths(db: Database, access: Access, feed: FeedView, limit: number): string[] {
  const ids = feedPage(db, access, feed, null).refs.map((ref) => ref.id);
  const covers = db.all<{ path: string }>(sql`
    select thumbnail_path as path from json_each(${JSON.stringify(ids)}) page
    cross join items on items.id = page.value
    cross join item_files on item_files.path = thumbnail_path
    where is_on_device and content_warning is null
    order by page.key limit ${limit}
  `);
  return covers.map((cover) => cover.path);
}

function countExactly(db: Database, access: Access, feedId: string, only: SQL | undefined): number {
  const { source, where } = contentsOf(feedId, access);
  const query = sql`select ${count()} as count from ${source} where ${and(where, only)}`;
  return db.get<{ count: number }>(query).count;
}

/** How many items would also leave other feeds if this one were locked. */
export function countLeavingOtherFeeds(db: Database, access: Access, feedId: string): number {
  const leaves = and(isInAnotherFeed(feedId), not(isInAnotherLockedFeed(feedId)));
  return countExactly(db, access, feedId, leaves);
}

/** How many of a locked feed's items Home would show if the feed were deleted. */
export function countFreedIntoHome(db: Database, access: Access, feedId: string): number {
  const appears = and(belongsInHomeWithout(feedId), not(isInAnotherLockedFeed(feedId)));
  return countExactly(db, access, feedId, appears);
}
