import { findDuplicate } from "@/db/duplicates";
import { markOnDevice } from "@/db/sync/recordParts";
import type { Library } from "@/services/library/library";
import { folderOf, makeSafe, reuseFiles } from "@/services/records/receiveFiles";
import type { ItemRecord } from "@/services/records/record";
import { restoreRecord } from "@/services/records/restoreRecords";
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
  const folders = [...new Set(paths.map(folderOf))];

  const applied = await writeIntoAll(library.folders, folders, async () => {
    const moved = await moveIn(library, paths, unpacked);
    const twin = findDuplicate(library.db, record.copy.canonicalUrl ?? "");
    return library.commit([record.id, twin?.id ?? record.id], (tx, now) => {
      const result = restoreRecord(tx, record, now);
      if (result) markOnDevice(tx, moved);
      return result;
    });
  });
  if (applied?.replaced.length) await reuseFiles(library, [applied]);
  return applied !== null;
}
