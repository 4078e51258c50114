import { eq, getTableColumns, sql } from "drizzle-orm";

import type { Database } from "./database";
import { articles, itemFiles, items, mediaAssets } from "./schema";
import { indexItem } from "./searchIndex";

const {
  seq,
  id,
  bytes,
  readAt,
  progress,
  readingUpdatedAt,
  deletedAt,
  deletionUpdatedAt,
  ...contentColumns
} = getTableColumns(items);

export type ItemContent = Pick<typeof items.$inferSelect, keyof typeof contentColumns>;
export type MediaAsset = Omit<typeof mediaAssets.$inferSelect, "itemId" | "order">;
export type Article = Omit<typeof articles.$inferSelect, "itemId">;
export type ItemFile = Omit<typeof itemFiles.$inferSelect, "itemId">;

/** What was kept of a source. It is always replaced as a whole. */
export interface Copy {
  content: ItemContent;
  media: MediaAsset[];
  article: Article | null;
  /** Every file that the other three name, and the snapshot's assets. */
  files: ItemFile[];
}

/** The files that a copy's fields name. An article's text and its snapshot may name more. */
export function namedPaths({ content, media, article }: Omit<Copy, "files">): string[] {
  const { quotedItem, links } = content;
  const assets = [...media, ...(quotedItem?.media ?? [])];
  return [
    content.thumbnailPath,
    content.authorAvatarPath,
    quotedItem?.authorAvatarPath,
    article?.snapshotHtmlPath,
    ...assets.flatMap((asset) => [asset.localPath, asset.posterPath]),
    ...(links ?? []).map((link) => link.imagePath),
  ].filter((path) => typeof path === "string");
}

export function readMedia(db: Database, itemId: string): MediaAsset[] {
  const { itemId: owner, order, ...columns } = getTableColumns(mediaAssets);
  return db.select(columns).from(mediaAssets).where(eq(owner, itemId)).orderBy(order).all();
}

export function readArticle(db: Database, itemId: string): Article | null {
  const { itemId: owner, ...columns } = getTableColumns(articles);
  return db.select(columns).from(articles).where(eq(owner, itemId)).get() ?? null;
}

function readFiles(db: Database, itemId: string): ItemFile[] {
  const { itemId: owner, ...columns } = getTableColumns(itemFiles);
  return db.select(columns).from(itemFiles).where(eq(owner, itemId)).orderBy(columns.path).all();
}

/** Sees locked and deleted items too, so its result is not for the screen. */
export function readCopy(db: Database, itemId: string): Copy | null {
  const content = db.select(contentColumns).from(items).where(eq(items.id, itemId)).get();
  if (!content) return null;
  return {
    content,
    media: readMedia(db, itemId),
    article: readArticle(db, itemId),
    files: readFiles(db, itemId),
  };
}

/** Adds an item. Call it in a transaction, once the copy's files are on disk. */
export function insertCopy(tx: Database, itemId: string, copy: Copy): void {
  tx.insert(items)
    .values({ ...copy.content, id: itemId })
    .run();
  insertParts(tx, itemId, copy);
}

/** Replaces an item's copy, stamp included. Files that it no longer lists are left to the sweep. */
export function replaceCopy(tx: Database, itemId: string, copy: Copy): void {
  tx.update(items).set(copy.content).where(eq(items.id, itemId)).run();
  for (const table of [mediaAssets, articles, itemFiles]) {
    tx.run(sql`delete from ${table} where item_id = ${itemId}`);
  }
  insertParts(tx, itemId, copy);
}

function insertParts(tx: Database, itemId: string, copy: Copy): void {
  const { media, article, files } = copy;
  if (media.length > 0) {
    tx.insert(mediaAssets)
      .values(media.map((asset, order) => ({ ...asset, itemId, order })))
      .run();
  }
  if (article) {
    tx.insert(articles)
      .values({ ...article, itemId })
      .run();
  }
  if (files.length > 0) {
    tx.insert(itemFiles)
      .values(files.map((file) => ({ ...file, itemId })))
      .run();
  }
  indexItem(tx, itemId, copy);
}

type Identity = "kind" | "status" | "platform" | "mediaMode" | "savedAt" | "updatedAt";

/** A copy with nothing in it but the given content. */
export function bareCopy(content: Pick<ItemContent, Identity> & Partial<ItemContent>): Copy {
  const blank: Omit<ItemContent, Identity> = {
    postedAt: null,
    sourceUrl: null,
    canonicalUrl: null,
    title: null,
    text: null,
    richText: null,
    isRightToLeft: false,
    contentWarning: null,
    authorName: null,
    authorHandle: null,
    authorAvatarPath: null,
    quotedItem: null,
    links: null,
    counts: null,
    thumbnailPath: null,
    embedHtml: null,
    durationSec: null,
    deepLink: null,
    isCarousel: false,
    error: null,
  };
  return { content: { ...blank, ...content }, media: [], article: null, files: [] };
}
