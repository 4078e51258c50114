import { array, mixed } from "yup";

import { createPacer } from "@/lib/pacer";
import { countTowards, stepOf, stopIfCancelled, type Task } from "@/lib/task";
import { FEEDS_PATH, isItemList } from "@/services/export/format";
import type { Library } from "@/services/library/library";
import { checkRecord } from "@/services/records/checkRecord";
import { readFeedRecord } from "@/services/records/readRecords";
import type { FeedRecord } from "@/services/records/record";
import { restoreRecords } from "@/services/records/restoreRecords";
import { inScratchFolder } from "@/services/storage/scratch";

import { refusals } from "./refusals";
import { restoreItem } from "./restoreItem";
import type { Source } from "./sources";
import { type Unpacked, unpackExport } from "./unpackExport";

const listSchema = array(mixed().nullable()).required().json();

export interface Restored {
  items: number;
  /** Records that came intact but are not valid. One of them does not cost the user the rest. */
  refused: number;
}

async function readList({ files }: Library, unpacked: Unpacked, path: string): Promise<unknown[]> {
  const place = unpacked.get(path);
  const text = place && new TextDecoder().decode(await files.read(place));
  return listSchema.validate(text).catch(() => Promise.reject(refusals.damaged(path)));
}

/** Every feed must be readable, or its items could neither be shown nor known to be locked. */
async function readFeeds(library: Library, unpacked: Unpacked): Promise<FeedRecord[]> {
  return (await readList(library, unpacked, FEEDS_PATH)).map(checkRecord).map((record) => {
    if (record?.type !== "feed") throw refusals.damaged(FEEDS_PATH);
    return record;
  });
}

async function merge(library: Library, unpacked: Unpacked, task: Task): Promise<Restored> {
  // Each list is read once before anything changes, so that a broken one is refused in time.
  const feeds = await readFeeds(library, unpacked);
  const lists = [...unpacked.keys()].filter(isItemList).sort();
  let total = 0;
  for (const path of lists) total += (await readList(library, unpacked, path)).length;
  stopIfCancelled(task);

  const wouldDelete = (feed: FeedRecord) =>
    feed.deletion.deletedAt !== null && readFeedRecord(library.db, feed.id) !== null;
  await restoreRecords(
    library,
    feeds.filter((feed) => !wouldDelete(feed)),
  );

  const advance = countTowards(task, total);
  const rest = createPacer();
  let items = 0;
  for (const path of lists) {
    for (const value of await readList(library, unpacked, path)) {
      const record = checkRecord(value);
      const isLiveItem = record?.type === "item" && record.deletion.deletedAt === null;
      if (isLiveItem && (await restoreItem(library, record, unpacked))) items += 1;
      advance(1);
      await rest();
    }
  }
  return { items, refused: total - items };
}

/** Merges an export into the library. It deletes nothing, and can be run again if it is cut short. */
export function restoreLibrary(library: Library, sources: Source[], task: Task): Promise<Restored> {
  return inScratchFolder(library, async (folder) => {
    const unpacked = await unpackExport(
      { files: library.files, folder, sources },
      stepOf(task, 0, 0.5),
    );
    return merge(library, unpacked, stepOf(task, 0.5, 1));
  });
}
