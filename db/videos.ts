import type { FeedView } from "@/lib/feed";

import { readMedia } from "./copies";
import type { Database } from "./database";
import { videoPage } from "./feedPages";
import type { Cursor, ItemRef } from "./paging";
import { showItem, type ShownItem } from "./shownItems";
import type { Access } from "./visibility";

/** One of an item's videos: a kept file, or with no path, the item's official player. */
export interface VideoRef {
  itemId: string;
  path: string | null;
}

export interface Videos {
  videos: VideoRef[];
  next: Cursor | null;
}

function videosIn(db: Database, { id: itemId }: ItemRef): VideoRef[] {
  const kept = readMedia(db, itemId).filter((asset) => asset.type === "video" && asset.localPath);
  if (kept.length === 0) return [{ itemId, path: null }];
  return kept.map(({ localPath }) => ({ itemId, path: localPath }));
}

/** Where a page of the feed would end if this item were its last. */
function cursorAt({ sortField }: FeedView, { id, savedAt, postedAt }: ShownItem): Cursor {
  if (sortField === "savedAt") return { run: 0, keys: [savedAt, id] };
  if (postedAt === null) return { run: 1, keys: [savedAt, id] };
  return { run: 0, keys: [postedAt, savedAt, id] };
}

/** A page of the feed's videos. A post with several gives each of them. */
export function feedVideos(
  db: Database,
  access: Access,
  feed: FeedView,
  cursor: Cursor | null,
): Videos {
  const { refs, next } = videoPage(db, access, feed, cursor);
  return { videos: refs.flatMap((ref) => videosIn(db, ref)), next };
}

/** The videos of the post that `start` is in, and where the feed goes on after it. */
export function openingVideos(
  db: Database,
  access: Access,
  feed: FeedView | undefined,
  start: VideoRef,
): Videos {
  const item = showItem(db, access, start.itemId);
  if (!item) return { videos: [], next: null };
  const own = videosIn(db, item);
  const isQuoted = !own.some(({ path }) => path === start.path);
  return { videos: isQuoted ? [start] : own, next: feed ? cursorAt(feed, item) : null };
}
