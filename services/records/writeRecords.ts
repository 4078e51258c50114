import { insertCopy, replaceCopy } from "@/db/copies";
import type { Database } from "@/db/database";
import { rememberUrl } from "@/db/duplicates";
import { bury } from "@/db/items";
import {
  findFiles,
  setExtendedCopy,
  writeFeed,
  writeItemColumns,
  writeMembership,
} from "@/db/sync/recordParts";
import { buryDuplicate, removeTombstone } from "@/db/sync/tombstones";

import { toCopy } from "./copyRecord";
import { isLocked } from "./mergeFeeds";
import { isEqual } from "./order";
import type { FeedRecord, ItemRecord, ItemState } from "./record";

export function writeFeedRecord(tx: Database, record: FeedRecord): void {
  const { id, options, lockClaims, placing, deletion } = record;
  writeFeed(tx, {
    id,
    isAwaited: false,
    ...options,
    locked: isLocked(record),
    lockClaims,
    lockUpdatedAt: Math.max(0, ...lockClaims.map((claim) => claim.claimedAt)),
    position: placing.position,
    positionUpdatedAt: placing.updatedAt,
    deletedAt: deletion.deletedAt,
    deletionUpdatedAt: deletion.updatedAt,
  });
}

/**
 * Makes the library hold `state`, where it held `before` under the same id. Only the parts that
 * differ are written, since each write queues the record to be sent.
 */
export function writeItemState(
  tx: Database,
  state: ItemState,
  before: ItemState | undefined,
  now: number,
): void {
  // Read first: a duplicate's files may pass to the survivor, and their rows go with the duplicate.
  const paths = state.type === "item" ? state.copy.files.map((file) => file.path) : [];
  const onDevice = findFiles(tx, paths)
    .filter((file) => file.isOnDevice)
    .map((file) => file.path);

  for (const id of state.formerIds) {
    if (!before?.formerIds.includes(id)) buryDuplicate(tx, id, state.id, now);
  }
  if (state.type === "tombstone") {
    if (!isEqual<ItemState>(state, before)) bury(tx, { id: state.id, deletedAt: state.deletedAt });
    return;
  }
  if (before?.type === "tombstone") removeTombstone(tx, state.id);
  writeItem(tx, state, before?.type === "item" ? before : undefined, new Set(onDevice));
}

function writeItem(
  tx: Database,
  item: ItemRecord,
  before: ItemRecord | undefined,
  pathsOnDevice: Set<string>,
) {
  const { id, copy, reading, deletion } = item;
  if (!isEqual(copy, before?.copy)) {
    const write = before ? replaceCopy : insertCopy;
    write(tx, id, toCopy(copy, pathsOnDevice));
    if (copy.status === "partial") setExtendedCopy(tx, id, copy.extendsSaved);
  }
  if (!isEqual(reading, before?.reading) || !isEqual(deletion, before?.deletion)) {
    writeItemColumns(tx, id, {
      readAt: reading.readAt,
      progress: reading.progress,
      readingUpdatedAt: reading.updatedAt,
      deletedAt: deletion.deletedAt,
      deletionUpdatedAt: deletion.updatedAt,
    });
  }
  for (const membership of item.memberships) {
    const held = before?.memberships.find(({ feedId }) => feedId === membership.feedId);
    if (!isEqual(membership, held)) writeMembership(tx, id, membership);
  }
  for (const url of item.formerUrls) rememberUrl(tx, id, url);
}
