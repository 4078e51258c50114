import type { Database } from "@/db/database";
import { exportedItemIds } from "@/db/exports";
import { listFeeds } from "@/db/feeds";
import { MB } from "@/lib/limits";
import { createPacer } from "@/lib/pacer";
import { readFeedRecord, readItemRecord } from "@/services/records/readRecords";
import type { ItemRecord } from "@/services/records/record";

import type { ArchiveWriter } from "./archiveWriter";
import { type Bookmark, toBookmark, toBookmarksHtml } from "./bookmarks";
import { BOOKMARKS_PATH, FEEDS_PATH, itemListPath } from "./format";

/** A list is parsed in one go on restore, so it is kept short. */
const LIST_LENGTH = 2 * MB;

export interface Exported {
  items: number;
  /** Items with media that is not on this device, and so not in the export. */
  itemsLackingFiles: number;
}

const toJsonList = (lines: string[]) => `[\n${lines.join(",\n")}\n]\n`;

function createItemLists(archive: ArchiveWriter) {
  let lines: string[] = [];
  let length = 0;
  let written = 0;

  async function close() {
    written += 1;
    await archive.addText(itemListPath(written), toJsonList(lines));
    [lines, length] = [[], 0];
  }

  async function add(record: ItemRecord) {
    if (length >= LIST_LENGTH) await close();
    const line = JSON.stringify(record);
    lines.push(line);
    length += line.length;
  }

  return { add, close };
}

/** Adds an item's files, and starts over if a re-fetch replaced them meanwhile. Null if it is gone. */
async function addFilesOf(db: Database, archive: ArchiveWriter, id: string) {
  const added = new Set<string>();
  let record = readItemRecord(db, id);
  while (record?.deletion.deletedAt === null) {
    for (const { path } of record.copy.files) {
      if (!added.has(path) && (await archive.addFile(path))) added.add(path);
    }
    const isWhole = record.copy.files.every(({ path }) => added.has(path));
    const latest: ItemRecord | null = isWhole ? record : readItemRecord(db, id);
    if (latest?.copy.updatedAt === record.copy.updatedAt) return { record, isWhole };
    record = latest;
  }
  return null;
}

export async function writeLibrary(db: Database, archive: ArchiveWriter): Promise<Exported> {
  const exported: Exported = { items: 0, itemsLackingFiles: 0 };
  const lists = createItemLists(archive);
  const bookmarks: Bookmark[] = [];
  // Deleted feeds that an item still names go too: an item hides until all its feeds are known.
  const feedIds = new Set(listFeeds(db).map((feed) => feed.id));
  const rest = createPacer();

  for (const id of exportedItemIds(db)) {
    await rest();
    const { record, isWhole } = (await addFilesOf(db, archive, id)) ?? {};
    if (!record) continue;
    await lists.add(record);
    const bookmark = toBookmark(record);
    if (bookmark) bookmarks.push(bookmark);
    for (const { feedId } of record.memberships) feedIds.add(feedId);
    exported.items += 1;
    if (!isWhole) exported.itemsLackingFiles += 1;
  }

  await lists.close();
  const feeds = [...feedIds].flatMap((id) => readFeedRecord(db, id) ?? []);
  await archive.addText(FEEDS_PATH, toJsonList(feeds.map((feed) => JSON.stringify(feed))));
  await archive.addText(BOOKMARKS_PATH, toBookmarksHtml(bookmarks, listFeeds(db)));
  await archive.finish();
  return exported;
}
