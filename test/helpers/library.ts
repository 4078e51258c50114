import { randomUUID } from "node:crypto";

import {
  type Article,
  bareCopy,
  type Copy,
  insertCopy,
  type ItemContent,
  type MediaAsset,
} from "@/db/copies";
import type { Database } from "@/db/database";
import { feedPage } from "@/db/feedPages";
import { type FeedFields, findFeed } from "@/db/feeds";
import { addMembership } from "@/db/memberships";
import type { Cursor, Page } from "@/db/paging";
import { showItem, type ShownItem } from "@/db/shownItems";
import type { Access } from "@/db/visibility";
import { HOME_FEED_ID } from "@/lib/feed";
import { createFeed, newFeedFields } from "@/services/library/feeds";
import { createLibrary, type Library } from "@/services/library/library";
import type { Device } from "@/services/seams";
import { openNodeDatabase } from "@/test/fakes/Database";
import { createNodeFiles } from "@/test/fakes/Files";

import { temporaryFolder } from "./temporaryFolder";

export interface TestItem extends Partial<ItemContent> {
  id?: string;
  feeds?: string[];
  media?: Partial<MediaAsset>[];
  article?: Partial<Article>;
  files?: Copy["files"];
}

export interface TestLibrary extends Library {
  addFeed(fields?: Partial<FeedFields>): string;
  /** Adds a saved item, later than the one before. It writes rows only, no files. */
  addItem(item?: TestItem): string;
  item(id: string): ShownItem;
  feedItems(feedId: string, access?: Access): string[];
  homeItems(access?: Access): string[];
  /** The paths of all files under `items/`. */
  storedFiles(): Promise<string[]>;
}

/** The ids on every page of a list. */
export function allPages(read: (cursor: Cursor | null) => Page): string[] {
  const ids: string[] = [];
  let cursor: Cursor | null = null;
  do {
    const page: Page = read(cursor);
    ids.push(...page.refs.map((ref) => ref.id));
    cursor = page.next;
  } while (cursor);
  return ids;
}

const toAsset = (asset: Partial<MediaAsset>): MediaAsset => ({
  id: randomUUID(),
  type: "image",
  remoteUrl: null,
  localPath: null,
  posterPath: null,
  width: null,
  height: null,
  durationSec: null,
  alt: null,
  syncEnabled: true,
  ...asset,
});

const toArticle = ({ text = "Words to read.", ...article }: Partial<Article>): Article => ({
  text,
  cleanHtml: `<p>${text}</p>`,
  wordCount: text.split(" ").length,
  siteName: null,
  snapshotHtmlPath: null,
  ...article,
});

/** Adds shortcuts for arranging and inspecting a library. */
export function withTestHelpers(library: Library): TestLibrary {
  const { db, files } = library;
  let savedAt = library.now() - 60_000;

  function addItem({
    id = library.newId(),
    feeds = [],
    media = [],
    article,
    files = [],
    ...content
  }: TestItem = {}) {
    const url =
      content.kind === "ownPost" ? null : (content.sourceUrl ?? `https://example.com/${id}`);
    savedAt += 1;
    const copy = bareCopy({
      kind: article ? "article" : "post",
      status: "saved",
      platform: "example.com",
      mediaMode: "full",
      sourceUrl: url,
      canonicalUrl: url,
      savedAt,
      updatedAt: savedAt,
      ...content,
    });
    library.commit([id], (tx, now) => {
      insertCopy(tx, id, {
        ...copy,
        files,
        media: media.map(toAsset),
        article: article ? toArticle(article) : null,
      });
      for (const feedId of feeds) addMembership(tx, id, feedId, now);
    });
    return id;
  }

  const feedItems = (feedId: string, access: Access = "locked") =>
    allPages((cursor) => feedPage(db, access, findFeed(db, feedId)!, cursor));

  const pathsIn = async (folder: string) =>
    (await files.list(folder)).map((name) => `${folder}/${name}`);

  return {
    ...library,
    addFeed: (fields) => createFeed(library, { ...newFeedFields, name: "Feed", ...fields }),
    addItem,
    item: (id) => showItem(db, "unlocked", id)!,
    feedItems,
    homeItems: (access) => feedItems(HOME_FEED_ID, access),
    storedFiles: async () =>
      (await Promise.all((await pathsIn("items")).map(pathsIn))).flat().sort(),
  };
}

export function createTestLibrary({
  db = openNodeDatabase(),
  files = createNodeFiles(temporaryFolder()),
  now = () => Date.now(),
  newId = randomUUID,
}: Partial<Pick<Device, "files" | "now" | "newId"> & { db: Database }> = {}): TestLibrary {
  return withTestHelpers(createLibrary(db, { files, now, newId }));
}
