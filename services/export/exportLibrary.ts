import { format } from "date-fns/format";

import { exportedTotals, mayHaveLockedFeed } from "@/db/exports";
import type { Access } from "@/db/visibility";
import { limits } from "@/lib/limits";
import { Refusal } from "@/lib/Refusal";
import { countTowards, type Task } from "@/lib/task";
import type { Library } from "@/services/library/library";
import type { OutsideFolder } from "@/services/seams";
import { SCRATCH_FOLDER } from "@/services/storage/itemFolders";
import { inScratchFolder } from "@/services/storage/scratch";

import { type ArchiveTarget, createArchiveWriter } from "./archiveWriter";
import { type Exported, writeLibrary } from "./writeLibrary";

/** It outlives the export, since Android's share sheet closes before the other app has read. */
const SHARED_FOLDER = `${SCRATCH_FOLDER}/export`;
/** A guess at one item's JSON, for the progress bar alone. */
const RECORD_BYTES = 8000;

class NeedsSeveralFiles extends Error {}

const nameAt = (time: number) => `tuckaway-${format(time, "yyyy-MM-dd-HHmmss")}`;

function requireUnlock({ db }: Library, access: Access): void {
  if (access === "locked" && mayHaveLockedFeed(db))
    throw new Refusal("Unlock your feeds to export them.");
}

function write(library: Library, task: Task, target: Pick<ArchiveTarget, "name" | "deliver">) {
  const { db, files } = library;
  const { items, fileBytes } = exportedTotals(db);
  const advance = countTowards(task, 2 * (fileBytes + items * RECORD_BYTES));
  const identity = { exportId: library.newId(), exportedAt: library.now() };
  return inScratchFolder(library, (folder) => {
    const workPath = `${folder}/part.zip`;
    return writeLibrary(
      db,
      createArchiveWriter({ ...target, ...identity, files, workPath, advance }),
    );
  });
}

/** Writes one ZIP for the share sheet. Null when the library is too large for one. */
export async function exportAsOneZip(
  library: Library,
  access: Access,
  task: Task,
): Promise<(Exported & { path: string }) | null> {
  requireUnlock(library, access);
  if (exportedTotals(library.db).fileBytes > limits.exportPart.bytes) return null;

  const name = nameAt(library.now());
  const path = `${SHARED_FOLDER}/${name}.zip`;
  await library.files.remove(SHARED_FOLDER);

  async function deliver(from: string, _name: string, isOnlyFile: boolean) {
    if (!isOnlyFile) throw new NeedsSeveralFiles();
    await library.files.move(from, path);
  }

  try {
    return { ...(await write(library, task, { name, deliver })), path };
  } catch (error) {
    if (error instanceof NeedsSeveralFiles) return null;
    throw error;
  }
}

/** Writes an export of any size into a new folder. One that fails or is cancelled is taken back. */
export async function exportToFolder(
  library: Library,
  access: Access,
  parent: OutsideFolder,
  task: Task,
): Promise<Exported & { name: string }> {
  requireUnlock(library, access);
  const name = nameAt(library.now());
  const folder = await parent.child(name);
  const begun: string[] = [];

  async function deliver(path: string, fileName: string) {
    begun.push(fileName);
    await folder.upload(path, fileName).catch(() => {
      throw new Refusal("That folder is full, or can't be written to. Choose another.");
    });
  }

  try {
    return { ...(await write(library, task, { name, deliver })), name };
  } catch (error) {
    await Promise.allSettled(begun.map((fileName) => folder.remove(fileName)));
    throw error;
  }
}
