import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { LinkPreview, Media } from "@/lib/item";

import { items } from "./items";

/** Own posts, and edits of them, that are not posted yet. They never leave this device. */
export const drafts = sqliteTable("drafts", {
  /** A new post takes its draft's id. */
  id: text("id").primaryKey(),
  /** The post that it edits. */
  itemId: text("item_id").references(() => items.id, { onDelete: "cascade" }),
  /** As the editor wrote it. It is sanitised when it is posted. */
  richText: text("rich_text").notNull(),
  feedIds: text("feed_ids", { mode: "json" }).$type<string[]>().notNull(),
  media: text("media", { mode: "json" }).$type<Media[]>().notNull(),
  links: text("links", { mode: "json" }).$type<LinkPreview[]>().notNull(),
  updatedAt: integer("updated_at").notNull(),
});

/** Keeps a draft's files from the sweep. They lie in the post's folder, so posting moves none. */
export const draftFiles = sqliteTable(
  "draft_files",
  {
    path: text("path").notNull(),
    draftId: text("draft_id")
      .notNull()
      .references(() => drafts.id, { onDelete: "cascade" }),
    bytes: integer("bytes").notNull(),
  },
  (file) => [primaryKey({ columns: [file.path, file.draftId] })],
);
