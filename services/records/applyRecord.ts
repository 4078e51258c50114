import type { Database } from "@/db/database";
import { findDuplicate } from "@/db/duplicates";
import { findItemByUrl } from "@/db/items";
import { findJob, handOverJob, putJob, removeJob, UNHURRIED, updateJob } from "@/db/jobs";
import { findAnyFeed, findFiles, writeItemColumns } from "@/db/sync/recordParts";
import { currentIdOf } from "@/db/sync/tombstones";
import { siteOf } from "@/lib/links";

import { areTwins, hasContent } from "./mergeCopies";
import { isLocked, mergeFeeds } from "./mergeFeeds";
import { idsOf, mergeItems } from "./mergeItems";
import { isEqual } from "./order";
import { readFeedRecord, readItemRecord, readItemState } from "./readRecords";
import type { FeedRecord, ItemRecord, ItemState, LibraryRecord } from "./record";
import { writeFeedRecord, writeItemState } from "./writeRecords";

interface Timing {
  now: number;
  /** When this device should fetch an item that arrives pending. */
  fetchAt: number;
}

export interface Applied {
  /** What the library now holds. */
  record: LibraryRecord;
  /** The items and tombstones that went into it, as they were. */
  replaced: ItemState[];
  /** A feed changed in a way that may hide or show any of its items. */
  altersVisibility: boolean;
}

/** Merges a checked record into the library. Null, with nothing changed, if it claims what is another's. */
export function applyRecord(tx: Database, record: LibraryRecord, timing: Timing): Applied | null {
  return record.type === "feed" ? applyFeed(tx, record) : applyItem(tx, record, timing);
}

function applyFeed(tx: Database, incoming: FeedRecord): Applied | null {
  const held = readFeedRecord(tx, incoming.id) ?? undefined;
  if (!held && findAnyFeed(tx, incoming.id)?.localFolderBookmark) return null;
  const record = held ? mergeFeeds(held, incoming) : incoming;
  if (!isEqual(record, held)) writeFeedRecord(tx, record);
  const isAsBefore =
    held && isLocked(held) === isLocked(record) && isEqual(held.deletion, record.deletion);
  return { record, replaced: [], altersVisibility: !isAsBefore };
}

/** What the library holds under any of the record's ids. */
export function heldStates(db: Database, incoming: ItemState): ItemState[] {
  const ids = new Set(idsOf(incoming).map((id) => currentIdOf(db, id)));
  return [...ids].flatMap((id) => readItemState(db, id) ?? []);
}

function applyItem(tx: Database, incoming: ItemState, timing: Timing): Applied | null {
  const held = heldStates(tx, incoming);
  const known = held.reduce(mergeItems, incoming);
  const twins = known.type === "item" ? findTwins(tx, known) : [];
  const merged = twins.reduce(mergeItems, known);
  if (merged.type === "item" && claimsAnothersFile(tx, merged)) return null;

  const record = merged.type === "item" ? settleSharedUrl(tx, merged) : merged;
  const replaced = [...held, ...twins];
  const duplicates = replaced.filter(({ id }) => id !== record.id);
  const orphanedJobs = duplicates.flatMap(({ id }) => findJob(tx, id) ?? []);
  writeItemState(
    tx,
    record,
    replaced.find(({ id }) => id === record.id),
    timing.now,
  );
  if (record.type === "item") {
    for (const job of orphanedJobs) handOverJob(tx, job, record.id);
    settleFetchJob(tx, record, timing.fetchAt);
  }
  return { record, replaced, altersVisibility: false };
}

/** Other items that are saves of the same link. */
function findTwins(db: Database, item: ItemRecord): ItemRecord[] {
  const urls = [item.copy.canonicalUrl ?? [], item.formerUrls].flat();
  const ids = new Set(urls.flatMap((url) => findDuplicate(db, url)?.id ?? []));
  return [...ids]
    .filter((id) => !idsOf(item).includes(id))
    .flatMap((id) => readItemRecord(db, id) ?? [])
    .filter((other) => areTwins(item.copy, other.copy));
}

function claimsAnothersFile(db: Database, item: ItemRecord): boolean {
  // A Mac's disk does not tell "A.jpg" from "a.jpg".
  const paths = item.copy.files.flatMap(({ path }) => [path, path.toLowerCase()]);
  return findFiles(db, paths).some((file) => !idsOf(item).includes(file.itemId));
}

/** Only one item can have a canonical URL. Of two different pages, the lower id keeps it. */
function settleSharedUrl(tx: Database, item: ItemRecord): ItemRecord {
  const { copy } = item;
  const rival = copy.canonicalUrl === null ? undefined : findItemByUrl(tx, copy.canonicalUrl);
  if (!rival || idsOf(item).includes(rival.id)) return item;
  if (rival.id < item.id) {
    return { ...item, copy: { ...copy, canonicalUrl: null, updatedAt: copy.updatedAt + 1 } };
  }
  writeItemColumns(tx, rival.id, { canonicalUrl: null, updatedAt: rival.updatedAt + 1 });
  return item;
}

/** The device that saved a pending item may never finish it, so this one queues it too. */
function settleFetchJob(tx: Database, item: ItemRecord, dueAt: number): void {
  const { id: itemId, copy, formerIds, deletion } = item;
  const job = findJob(tx, itemId);
  // A link that was saved again leaves its import, so that cancelling that cannot remove it.
  const wasSavedAgain = formerIds.length > 0 || deletion.updatedAt > 0;
  if (job?.importId && wasSavedAgain)
    updateJob(tx, itemId, { importId: UNHURRIED, isPaused: false });
  if (job?.fallbackStatus === "failed" && hasContent(copy)) removeJob(tx, itemId);
  if (!job && copy.status === "pending") {
    const host = siteOf(copy.sourceUrl ?? "");
    putJob(tx, { itemId, host, importId: UNHURRIED, dueAt, fallbackStatus: "failed" });
  }
}
