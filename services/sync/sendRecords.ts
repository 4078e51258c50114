import type { Database } from "@/db/database";
import { listBatches, noteAttempt, supersedeEntry } from "@/db/sync/batches";
import { dequeue, listQueued, type Queued } from "@/db/sync/queue";
import type { Library } from "@/services/library/library";
import { readFeedRecord, readItemState } from "@/services/records/readRecords";

import { BATCH_RECORDS, BATCH_WEIGHT, enterBatch, sight, type Sighting, weightOf } from "./ledger";
import type { Pass } from "./pass";

const GENERATION_DIGITS = 10;

/** Sorts after every batch that this device knows, whatever the clock says. */
function nextBatchId({ db, newId }: Library): string {
  const generations = listBatches(db).map(({ id }) => Number(id.slice(0, GENERATION_DIGITS)) || 0);
  const generation = String(Math.max(0, ...generations) + 1);
  return `${generation.padStart(GENERATION_DIGITS, "0")}-${newId()}`;
}

/** A merged duplicate has no record. Its id travels in the survivor's, which is queued too. */
function dropDuplicate(db: Database, queued: Queued): void {
  supersedeEntry(db, queued);
  dequeue(db, queued, queued.revision);
}

async function readItems({ library: { db }, breathe }: Pass, queue: Queued[]) {
  const items: Sighting[] = [];
  let weight = 0;
  for (const queued of queue.filter(({ kind }) => kind === "item")) {
    if (weight >= BATCH_WEIGHT) return { items, isCutShort: true };
    await breathe();
    const record = readItemState(db, queued.id);
    if (record) items.push(sight(db, record));
    else dropDuplicate(db, queued);
    weight += record ? weightOf(record) : 0;
  }
  return { items, isCutShort: false };
}

/** An item's feeds go in the same batch, ahead of it, so that it never arrives before their locks. */
function readFeeds(db: Database, queue: Queued[], items: Sighting[]): Sighting[] {
  const changed = queue.filter(({ kind }) => kind === "feed").map(({ id }) => id);
  const named = items.flatMap(({ record }) => (record.type === "item" ? record.memberships : []));
  return [...new Set([...changed, ...named.map(({ feedId }) => feedId)])]
    .flatMap((id) => readFeedRecord(db, id) ?? [])
    .map((record) => sight(db, record));
}

async function sendBatch({ library, store }: Pass, sightings: Sighting[]): Promise<void> {
  const id = nextBatchId(library);
  noteAttempt(library.db, id);
  await store.put({ id, records: sightings.map(({ record }) => record) });
  library.commit([], (tx) => enterBatch(tx, id, sightings));
}

/** Sends what is queued. A record leaves the queue only once the store has taken it. */
export async function sendRecords(pass: Pass): Promise<void> {
  const { db } = pass.library;
  await pass.breathe();
  const queue = listQueued(db, BATCH_RECORDS);
  const { items, isCutShort } = await readItems(pass, queue);
  const sightings = [...readFeeds(db, queue, items), ...items];
  if (sightings.length > 0) await sendBatch(pass, sightings);
  if (isCutShort || queue.length === BATCH_RECORDS) await sendRecords(pass);
}
