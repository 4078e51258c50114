import { and, eq, inArray, sql } from "drizzle-orm";

import type { Database } from "@/db/database";
import { syncAttempts, syncBatches, syncEntries } from "@/db/schema";

import type { RecordKey } from "./queue";

export type KnownBatch = typeof syncBatches.$inferSelect;

const isCurrentFor = ({ kind, id }: RecordKey) =>
  and(eq(syncEntries.kind, kind), eq(syncEntries.id, id), eq(syncEntries.isCurrent, true));

/** Oldest first. */
export function listBatches(db: Database): KnownBatch[] {
  return db.select().from(syncBatches).orderBy(syncBatches.id).all();
}

export function noteAttempt(db: Database, batchId: string): void {
  db.insert(syncAttempts).values({ batchId }).run();
}

export function isFailedAttempt(db: Database, id: string): boolean {
  return db.select().from(syncAttempts).where(eq(syncAttempts.batchId, id)).get() !== undefined;
}

export function addBatch(tx: Database, id: string): void {
  tx.delete(syncAttempts).where(eq(syncAttempts.batchId, id)).run();
  tx.insert(syncBatches).values({ id }).run();
}

export function forgetBatch(db: Database, id: string): void {
  db.delete(syncBatches).where(eq(syncBatches.id, id)).run();
}

/** Queues every record for which this device relies on the batch. */
export function requeueBatch(db: Database, id: string): void {
  db.run(sql`
    insert into sync_queue (kind, id)
    select kind, id from sync_entries where batch_id = ${id} and is_current
    on conflict do nothing
  `);
}

export function addEntry(tx: Database, entry: typeof syncEntries.$inferInsert): void {
  tx.insert(syncEntries).values(entry).run();
}

export function currentBatchOf(db: Database, key: RecordKey): string | undefined {
  return db.select({ id: syncEntries.batchId }).from(syncEntries).where(isCurrentFor(key)).get()
    ?.id;
}

export function supersedeEntry(tx: Database, key: RecordKey): void {
  tx.update(syncEntries).set({ isCurrent: false }).where(isCurrentFor(key)).run();
}

/** Flags the batches that still hold the content of these items. */
export function flagPurged(tx: Database, itemIds: string[]): void {
  const holders = tx
    .select({ id: syncEntries.batchId })
    .from(syncEntries)
    .where(
      and(
        eq(syncEntries.kind, "item"),
        inArray(syncEntries.id, itemIds),
        eq(syncEntries.isTombstone, false),
      ),
    );
  tx.update(syncBatches).set({ holdsPurged: true }).where(inArray(syncBatches.id, holders)).run();
}
