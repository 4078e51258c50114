import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { SyncPlace } from "@/lib/syncPlace";

import { flag } from "./columns";
import { items } from "./items";

/** Always one row, which a migration inserts. */
export const syncState = sqliteTable("sync_state", {
  /** Random. It only tells this device's lock claims from the others'. */
  deviceId: text("device_id").notNull(),
  place: text("place", { mode: "json" }).$type<SyncPlace>(),
});

/** A tombstone has the key of the item that it stands for. */
const recordKey = () => ({
  kind: text("kind", { enum: ["feed", "item"] }).notNull(),
  id: text("id").notNull(),
});

/** Records whose newest state is not in the cloud. Triggers fill it, in each change's transaction. */
export const syncQueue = sqliteTable(
  "sync_queue",
  {
    ...recordKey(),
    /** Rises with each change, so that one made during an upload stays queued. */
    revision: integer("revision").notNull().default(1),
  },
  (row) => [primaryKey({ columns: [row.kind, row.id] })],
);

/** The batches in the cloud that this device has read or written. */
export const syncBatches = sqliteTable("sync_batches", {
  id: text("id").primaryKey(),
  /** The weight of its current entries. Triggers keep it. */
  currentWeight: integer("current_weight").notNull().default(0),
  /** It holds content of an item that is gone for good. */
  holdsPurged: flag("holds_purged"),
});

/** Batches that this device began to write and did not finish. Half of one may turn up any time. */
export const syncAttempts = sqliteTable("sync_attempts", {
  batchId: text("batch_id").primaryKey(),
});

/** Which records each batch holds. */
export const syncEntries = sqliteTable(
  "sync_entries",
  {
    ...recordKey(),
    batchId: text("batch_id")
      .notNull()
      .references(() => syncBatches.id, { onDelete: "cascade" }),
    weight: integer("weight").notNull(),
    isTombstone: flag("is_tombstone"),
    /** This is the one entry for the record that this device relies on. */
    isCurrent: flag("is_current"),
  },
  (row) => [
    primaryKey({ columns: [row.kind, row.id, row.batchId] }),
    index("sync_entries_by_batch").on(row.batchId),
  ],
);

/** How each item file stands with the cloud. Triggers on `item_files` fill it. */
export const syncFiles = sqliteTable(
  "sync_files",
  {
    path: text("path").primaryKey(),
    isStored: flag("is_stored"),
    /** No item owns it any more, so it should leave the cloud. */
    isReleased: flag("is_released"),
  },
  (row) => [index("sync_files_by_state").on(row.isReleased, row.isStored, row.path)],
);

/** Items whose partial copy replaced a saved one, and so holds all that the saved one did. */
export const extendedCopies = sqliteTable("extended_copies", {
  itemId: text("item_id")
    .primaryKey()
    .references(() => items.id, { onDelete: "cascade" }),
});
