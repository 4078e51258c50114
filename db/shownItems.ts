import { and, eq, getTableColumns } from "drizzle-orm";

import type { Media } from "@/lib/item";

import { type Article, type MediaAsset, readArticle, readMedia } from "./copies";
import type { Database } from "./database";
import type { ItemRow } from "./items";
import { articles, fetchJobs, itemFiles, items } from "./schema";
import { type Access, isVisible } from "./visibility";

/** An item as cards and screens show it. Each path in it names a file on this device. */
export interface ShownItem extends ItemRow {
  media: MediaAsset[];
  /** Null unless the item has an article for the Reader. */
  wordCount: number | null;
  siteName: string | null;
  /** Null when the item is not in this device's queue. */
  activity: "fetching" | "waiting" | null;
  /** Why the last try failed, while it waits for the next. */
  lastFailure: string | null;
  /** Some of its files are only on another device. */
  hasFilesElsewhere: boolean;
}

/** Null when the item is gone or locked. One in Recently deleted is still given. */
export function showItem(db: Database, access: Access, id: string): ShownItem | null {
  const row = db
    .select({
      ...getTableColumns(items),
      wordCount: articles.wordCount,
      siteName: articles.siteName,
      isRunning: fetchJobs.isRunning,
      lastFailure: fetchJobs.lastFailure,
    })
    .from(items)
    .leftJoin(articles, eq(articles.itemId, items.id))
    .leftJoin(fetchJobs, eq(fetchJobs.itemId, items.id))
    .where(and(eq(items.id, id), isVisible(access)))
    .get();
  if (!row) return null;

  const { isRunning, ...item } = row;
  const activity = isRunning === null ? null : isRunning ? "fetching" : "waiting";
  const elsewhere = pathsElsewhere(db, id);
  return withoutPaths(elsewhere, {
    ...item,
    activity,
    media: readMedia(db, id),
    hasFilesElsewhere: elsewhere.size > 0,
  });
}

export function canShow(db: Database, access: Access, id: string): boolean {
  const found = db.select({ id: items.id }).from(items);
  return found.where(and(eq(items.id, id), isVisible(access))).get() !== undefined;
}

export function showArticle(db: Database, access: Access, id: string): Article | null {
  const article = canShow(db, access, id) ? readArticle(db, id) : null;
  if (!article?.snapshotHtmlPath) return article;
  const isElsewhere = pathsElsewhere(db, id).has(article.snapshotHtmlPath);
  return isElsewhere ? { ...article, snapshotHtmlPath: null } : article;
}

function pathsElsewhere(db: Database, id: string): Set<string> {
  const files = db
    .select({ path: itemFiles.path })
    .from(itemFiles)
    .where(and(eq(itemFiles.itemId, id), eq(itemFiles.isOnDevice, false)))
    .all();
  return new Set(files.map((file) => file.path));
}

function withoutPaths(absent: Set<string>, item: ShownItem): ShownItem {
  const present = (path: string | null) => (path !== null && absent.has(path) ? null : path);
  const presentMedia = <Asset extends Media>(asset: Asset): Asset => ({
    ...asset,
    localPath: present(asset.localPath),
    posterPath: present(asset.posterPath),
  });
  const { quotedItem, links } = item;
  return {
    ...item,
    thumbnailPath: present(item.thumbnailPath),
    authorAvatarPath: present(item.authorAvatarPath),
    media: item.media.map(presentMedia),
    links: links && links.map((link) => ({ ...link, imagePath: present(link.imagePath) })),
    quotedItem: quotedItem && {
      ...quotedItem,
      authorAvatarPath: present(quotedItem.authorAvatarPath),
      media: quotedItem.media.map(presentMedia),
    },
  };
}
