// Each device keeps a ledger of which batch in the cloud holds its newest state of each record.
// From it follow what to send again when a batch vanishes, and which batches nobody needs.

import type { Database } from "@/db/database";
import { addBatch, addEntry, currentBatchOf, flagPurged, supersedeEntry } from "@/db/sync/batches";
import { dequeue, queuedRevision, type RecordKey } from "@/db/sync/queue";
import { idsOf } from "@/services/records/mergeItems";
import { isEqual } from "@/services/records/order";
import type { LibraryRecord } from "@/services/records/record";

/** Weight is roughly characters. A full batch is 250 short records, or fewer long ones. */
export const BATCH_WEIGHT = 4_000_000;
export const BATCH_RECORDS = 250;

export function weightOf(record: LibraryRecord): number {
  const article = record.type === "item" ? record.copy.article : null;
  const length = article ? article.text.length + article.cleanHtml.length : 0;
  return Math.max(length, BATCH_WEIGHT / BATCH_RECORDS);
}

function keyOf({ type, id }: LibraryRecord): RecordKey {
  return { kind: type === "feed" ? "feed" : "item", id };
}

/** A record in a batch, beside what the library held at that moment. */
export interface Sighting {
  record: LibraryRecord;
  held: LibraryRecord;
  /** Absent when the record was not queued. */
  revision: number | undefined;
}

export function sight(db: Database, record: LibraryRecord, held = record): Sighting {
  return { record, held, revision: queuedRevision(db, keyOf(record)) };
}

/** Former URLs are only hints, and one that another item has taken is not stored. */
function saysAllOf(record: LibraryRecord, held: LibraryRecord): boolean {
  return record === held || isEqual({ ...record, formerUrls: [] }, { ...held, formerUrls: [] });
}

function enter(tx: Database, batchId: string, { record, held, revision }: Sighting): void {
  const key = keyOf(record);
  const current = currentBatchOf(tx, key);
  // Where two batches say the same, every device relies on the greater id. Were each to choose
  // for itself, two devices could remove both.
  const isPreferred = revision !== undefined || current === undefined || batchId > current;
  const isCurrent = isPreferred && saysAllOf(record, held);

  if (isCurrent && current !== undefined) supersedeEntry(tx, key);
  if (isCurrent && revision !== undefined) dequeue(tx, key, revision);
  const isTombstone = record.type === "tombstone";
  addEntry(tx, { ...key, batchId, isCurrent, isTombstone, weight: weightOf(record) });
  if (held.type === "tombstone") flagPurged(tx, idsOf(held));
}

/** Notes a batch that this device has written or merged, and takes its records off the queue. */
export function enterBatch(tx: Database, batchId: string, sightings: Sighting[]): void {
  addBatch(tx, batchId);
  const lastOfEach = new Map(sightings.map((seen) => [JSON.stringify(keyOf(seen.record)), seen]));
  for (const sighting of lastOfEach.values()) enter(tx, batchId, sighting);
}
