import { forgetBatch, type KnownBatch, listBatches, requeueBatch } from "@/db/sync/batches";
import { isQueueEmpty } from "@/db/sync/queue";

import { BATCH_WEIGHT } from "./ledger";
import type { Pass } from "./pass";
import { sendRecords } from "./sendRecords";

export const MOST_SPARSE_BATCHES = 24;

/** Small or mostly outdated batches once there are many, and any that holds purged content. */
function worthRewriting(batches: KnownBatch[]): KnownBatch[] {
  const sparse = batches.filter((batch) => batch.currentWeight < BATCH_WEIGHT / 2);
  const withPurged = batches.filter((batch) => batch.holdsPurged);
  return sparse.length > MOST_SPARSE_BATCHES ? [...sparse, ...withPurged] : withPurged;
}

/**
 * Sends what is queued, and keeps the cloud from growing for ever. What still counts in an untidy
 * batch is sent again, and a batch is removed only when others hold the newest state of all its
 * records. Any device may do this to any batch that it has read.
 */
export async function sendAndCompact(pass: Pass): Promise<void> {
  const { db } = pass.library;
  await sendRecords(pass);
  for (const batch of worthRewriting(listBatches(db))) requeueBatch(db, batch.id);
  await sendRecords(pass);

  // While a record is queued, an outdated entry may be the cloud's only word of it.
  if (!isQueueEmpty(db)) return;
  for (const { id } of listBatches(db).filter((batch) => batch.currentWeight === 0)) {
    await pass.breathe();
    await pass.store.delete(id);
    forgetBatch(db, id);
  }
}
