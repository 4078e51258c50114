import { sql } from "drizzle-orm";
import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Counts, LinkPreview, QuotedItem } from "@/lib/item";
import { itemKinds, itemStatuses, mediaModes, mediaTypes } from "@/lib/item";

import { flag } from "./columns";

export const items = sqliteTable(
  "items",
  {
    /** The row's key in the search index. It means nothing on another device. */
    seq: integer("seq").primaryKey({ autoIncrement: true }),
    id: text("id").notNull().unique(),
    /** The size of its files on this device. */
    bytes: integer("bytes").notNull().default(0),

    // Content, reading and deletion change apart, so each group ends in its own stamp.
    kind: text("kind", { enum: itemKinds }).notNull(),
    status: text("status", { enum: itemStatuses }).notNull(),
    savedAt: integer("saved_at").notNull(),
    postedAt: integer("posted_at"),
    /** Both are null for an own post. */
    sourceUrl: text("source_url"),
    canonicalUrl: text("canonical_url").unique(),
    platform: text("platform").notNull(),
    mediaMode: text("media_mode", { enum: mediaModes }).notNull(),
    title: text("title"),
    /** For an article, only its opening. The whole is in `articles`. */
    text: text("text"),
    /** An own post's text with its formatting. */
    richText: text("rich_text"),
    isRightToLeft: flag("is_right_to_left"),
    contentWarning: text("content_warning"),
    authorName: text("author_name"),
    authorHandle: text("author_handle"),
    authorAvatarPath: text("author_avatar_path"),
    quotedItem: text("quoted_item", { mode: "json" }).$type<QuotedItem>(),
    links: text("links", { mode: "json" }).$type<LinkPreview[]>(),
    counts: text("counts", { mode: "json" }).$type<Counts>(),
    thumbnailPath: text("thumbnail_path"),
    embedHtml: text("embed_html"),
    durationSec: real("duration_sec"),
    deepLink: text("deep_link"),
    isCarousel: flag("is_carousel"),
    error: text("error"),
    updatedAt: integer("updated_at").notNull(),

    readAt: integer("read_at"),
    /** How far it has been read or played, from 0 to 1. */
    progress: real("progress").notNull().default(0),
    readingUpdatedAt: integer("reading_updated_at").notNull().default(0),

    /** Set while the item waits in Recently deleted. */
    deletedAt: integer("deleted_at"),
    deletionUpdatedAt: integer("deletion_updated_at").notNull().default(0),
  },
  (item) => [
    index("items_by_saved")
      .on(item.savedAt, item.id, item.kind)
      .where(sql`deleted_at is null`),
    index("items_by_posted")
      .on(item.postedAt, item.savedAt, item.id, item.kind)
      .where(sql`deleted_at is null`),
    index("items_unread")
      .on(item.readAt, item.savedAt, item.id)
      .where(sql`deleted_at is null and read_at is null`),
    index("items_troubled")
      .on(item.savedAt, item.id)
      .where(sql`deleted_at is null and status in ('partial', 'failed')`),
    index("items_deleted")
      .on(item.deletedAt, item.id)
      .where(sql`deleted_at is not null`),
    index("items_by_bytes").on(item.bytes, item.kind, item.id),
  ],
);

const itemId = () =>
  text("item_id")
    .notNull()
    .references(() => items.id, { onDelete: "cascade" });

export const mediaAssets = sqliteTable(
  "media_assets",
  {
    itemId: itemId(),
    order: integer("order").notNull(),
    id: text("id").notNull(),
    type: text("type", { enum: mediaTypes }).notNull(),
    remoteUrl: text("remote_url"),
    localPath: text("local_path"),
    posterPath: text("poster_path"),
    width: integer("width"),
    height: integer("height"),
    durationSec: real("duration_sec"),
    alt: text("alt"),
    syncEnabled: flag("sync_enabled", true),
  },
  (asset) => [primaryKey({ columns: [asset.itemId, asset.order] })],
);

export const articles = sqliteTable("articles", {
  itemId: itemId().primaryKey(),
  wordCount: integer("word_count").notNull(),
  siteName: text("site_name"),
  snapshotHtmlPath: text("snapshot_html_path"),
  // The long columns come last, so that a card reads the short ones without paging through them.
  text: text("text").notNull(),
  /** Its images point at paths in the app's file folder. */
  cleanHtml: text("clean_html").notNull(),
});

/** Canonical URLs that an item had before it was fetched, such as its short link's. */
export const formerUrls = sqliteTable(
  "former_urls",
  { url: text("url").primaryKey(), itemId: itemId() },
  (row) => [index("former_urls_by_item").on(row.itemId)],
);

/** Every file that an item owns. A file with no row here is swept away. */
export const itemFiles = sqliteTable(
  "item_files",
  {
    /** `items/<folder>/<name>`. A path is never reused for other content. */
    path: text("path").primaryKey(),
    itemId: itemId(),
    bytes: integer("bytes").notNull(),
    /** Where it came from, so that a retry downloads only what is missing. */
    remoteUrl: text("remote_url"),
    /** False while the file is only on another device. */
    isOnDevice: flag("is_on_device", true),
  },
  (file) => [index("item_files_by_item").on(file.itemId, file.isOnDevice)],
);

/** Folders that may hold a file with no row. An entry outlives a kill, so no stray file does. */
export const untidyFolders = sqliteTable("untidy_folders", {
  folder: text("folder").primaryKey(),
});

/** All that remains of an item that is gone for good. */
export const tombstones = sqliteTable("tombstones", {
  id: text("id").primaryKey(),
  deletedAt: integer("deleted_at").notNull(),
  /** Set when it was a duplicate, and lives on as this item. */
  mergedInto: text("merged_into"),
});
