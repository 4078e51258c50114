import { readCopy } from "@/db/copies";
import type { Database } from "@/db/database";
import { findItem, type ItemRow } from "@/db/items";
import { findJob } from "@/db/jobs";
import {
  findAnyFeed,
  isExtendedCopy,
  readFormerUrls,
  readMemberships,
} from "@/db/sync/recordParts";
import { findTombstone, formerIdsOf } from "@/db/sync/tombstones";

import { toCopyRecord } from "./copyRecord";
import { sortedBy } from "./order";
import { type FeedRecord, type ItemRecord, type ItemState, RECORD_VERSION } from "./record";

/** A partial copy shows as pending while it is fetched again. It travels as what it holds. */
function standingOf(db: Database, item: ItemRow) {
  const isRetried = item.status === "pending" && findJob(db, item.id)?.fallbackStatus === "partial";
  const status = isRetried ? "partial" : item.status;
  return { status, extendsSaved: status === "partial" && isExtendedCopy(db, item.id) };
}

/** Sees locked and recently deleted items too. Null for one that is gone. */
export function readItemRecord(db: Database, id: string): ItemRecord | null {
  const item = findItem(db, id);
  const copy = item && readCopy(db, id);
  if (!item || !copy) return null;
  return {
    version: RECORD_VERSION,
    type: "item",
    id,
    formerIds: formerIdsOf(db, id),
    formerUrls: readFormerUrls(db, id),
    copy: toCopyRecord(copy, standingOf(db, item)),
    reading: { readAt: item.readAt, progress: item.progress, updatedAt: item.readingUpdatedAt },
    deletion: { deletedAt: item.deletedAt, updatedAt: item.deletionUpdatedAt },
    memberships: readMemberships(db, id),
  };
}

/** The item, or its tombstone. Null for an id that is unknown, or is now another item's. */
export function readItemState(db: Database, id: string): ItemState | null {
  const tombstone = findTombstone(db, id);
  if (!tombstone) return readItemRecord(db, id);
  if (tombstone.mergedInto !== null) return null;
  const { deletedAt } = tombstone;
  return {
    version: RECORD_VERSION,
    type: "tombstone",
    id,
    formerIds: formerIdsOf(db, id),
    deletedAt,
  };
}

/** Sees deleted feeds too. Null for a local feed, which never leaves the device. */
export function readFeedRecord(db: Database, id: string): FeedRecord | null {
  const feed = findAnyFeed(db, id);
  if (!feed || feed.isAwaited || feed.localFolderBookmark !== null) return null;
  const { name, kinds, sortField, sortDir, hiddenFromHome, updatedAt } = feed;
  return {
    version: RECORD_VERSION,
    type: "feed",
    id,
    options: { name, kinds, sortField, sortDir, hiddenFromHome, updatedAt },
    lockClaims: sortedBy(feed.lockClaims, (claim) => claim.deviceId),
    placing: { position: feed.position, updatedAt: feed.positionUpdatedAt },
    deletion: { deletedAt: feed.deletedAt, updatedAt: feed.deletionUpdatedAt },
  };
}
