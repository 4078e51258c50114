import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ImportedLink } from "@/lib/importedLink";
import { mediaModes } from "@/lib/item";

export const imports = sqliteTable("imports", {
  id: text("id").primaryKey(),
  startedAt: integer("started_at").notNull(),
  /** A cancelled import stays until its unfetched items are removed, which a kill may interrupt. */
  state: text("state", { enum: ["running", "paused", "cancelled"] }).notNull(),
  mediaMode: text("media_mode", { enum: mediaModes }).notNull(),

  // The counts that the plan showed.
  links: integer("links").notNull(),
  duplicates: integer("duplicates").notNull(),
  skipped: integer("skipped").notNull(),
  overLimit: integer("over_limit").notNull(),
});

/** Links that are not items yet. All are stored at once, so that a kill loses none of them. */
export const importBatches = sqliteTable("import_batches", {
  id: integer("id").primaryKey(),
  importId: text("import_id")
    .notNull()
    .references(() => imports.id, { onDelete: "cascade" }),
  /** How many of its links need fetching. The others only join feeds. */
  newLinks: integer("new_links").notNull(),
  links: text("links", { mode: "json" }).$type<ImportedLink[]>().notNull(),
});
