import type { Database } from "@/db/database";
import { findDuplicate } from "@/db/duplicates";
import { markOnDevice } from "@/db/sync/recordParts";
import type { Library } from "@/services/library/library";
import { heldStates } from "@/services/records/applyRecord";
import { holdsMore, mergeTwinCopies } from "@/services/records/mergeCopies";
import { folderOf, makeSafe } from "@/services/records/receiveFiles";
import type { ItemRecord } from "@/services/records/record";
import { restoreRecord } from "@/services/records/restoreRecords";
import { reuseFiles } from "@/services/records/reuseFiles";
import type { ItemFolders } from "@/services/storage/itemFolders";

import type { Unpacked } from "./unpackExport";

/** An item that absorbed a duplicate may have files in both their folders. */
function writeIntoAll<Result>(
  folders: ItemFolders,
  names: string[],
  work: () => Promise<Result>,
): Promise<Result> {
  const [first, ...others] = names;
  return first ? folders.writeInto(first, () => writeIntoAll(folders, others, work)) : work();
}

/** A path is never reused for other content, so a file that is here already is left alone. */
async function moveIn({ files }: Library, paths: string[], unpacked: Unpacked): Promise<string[]> {
  const moved: string[] = [];
  for (const path of paths) {
    const place = unpacked.get(path);
    if (!place || (await files.size(path)) !== null || !(await makeSafe(files, place))) continue;
    await files.move(place, path);
    moved.push(path);
  }
  return moved;
}

/** Makes the exported copy outrank a later one that has had its media removed. */
function withRemovedMedia(db: Database, record: ItemRecord): ItemRecord {
  const [held] = heldStates(db, record);
  const isFuller =
    held?.type === "item" && held.copy.kind !== "ownPost" && holdsMore(record.copy, held.copy);
  return isFuller ? { ...record, copy: mergeTwinCopies(record.copy, held.copy) } : record;
}

/**
 * Moves an item's files in, then merges its record. If the library's own copy wins, or a kill
 * comes between the two, the sweep takes the files away again. Resolves false if it was refused.
 */
export async function restoreItem(
  library: Library,
  record: ItemRecord,
  unpacked: Unpacked,
): Promise<boolean> {
  const paths = record.copy.files.map(({ path }) => path).filter((path) => unpacked.has(path));
  const hasEveryFile = paths.length === record.copy.files.length;
  const folders = [...new Set(paths.map(folderOf))];

  const applied = await writeIntoAll(library.folders, folders, async () => {
    const moved = await moveIn(library, paths, unpacked);
    const twin = findDuplicate(library.db, record.copy.canonicalUrl ?? "");
    return library.commit([record.id, twin?.id ?? record.id], (tx, now) => {
      const result = restoreRecord(tx, hasEveryFile ? withRemovedMedia(tx, record) : record, now);
      if (result) markOnDevice(tx, moved);
      return result;
    });
  });
  if (applied?.replaced.length) await reuseFiles(library, [applied]);
  return applied !== null;
}
