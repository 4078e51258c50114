import type { Database } from "@/db/database";
import { listUntidy, markTidy, markUntidy, ownedPaths } from "@/db/folders";
import type { Files } from "@/services/seams";

/** Holds work in progress that belongs to no item. It is emptied at launch. */
export const SCRATCH_FOLDER = "scratch";

export const itemFolder = (itemId: string): string => `items/${itemId}`;

/**
 * Keeps the files in step with the database through any failure or kill. Files are written first
 * and rows committed second, so no row names a missing file. A folder is marked untidy before it
 * is written to and swept afterwards, so no file is left without a row.
 */
export interface ItemFolders {
  /** Runs work that writes into a folder and commits rows for the files that should stay. */
  writeInto<Result>(folder: string, work: () => Promise<Result>): Promise<Result>;
  /** Removes the files that deletions and interrupted work left without a row. */
  tidy(): Promise<void>;
}

export function createItemFolders(db: Database, files: Files): ItemFolders {
  /** Each busy folder's last turn. Turns keep a sweep from taking files that await their rows. */
  const turns = new Map<string, Promise<unknown>>();

  async function sweep(folder: string): Promise<void> {
    const paths = (await files.list(folder)).map((name) => `${folder}/${name}`);
    const owned = ownedPaths(db, folder);
    const strays = owned.size === 0 ? [folder] : paths.filter((path) => !owned.has(path));
    for (const path of strays) await files.remove(path);

    const lostMoreRows = ownedPaths(db, folder).size < owned.size;
    if (lostMoreRows) await sweep(folder);
    else markTidy(db, folder);
  }

  async function workThenSweep<Result>(folder: string, work: () => Promise<Result>) {
    markUntidy(db, folder);
    try {
      return await work();
    } finally {
      // A sweep that fails leaves its mark, and runs again at the next launch.
      await sweep(folder).catch(() => {});
    }
  }

  async function writeInto<Result>(folder: string, work: () => Promise<Result>): Promise<Result> {
    const turn = Promise.allSettled([turns.get(folder)]).then(() => workThenSweep(folder, work));
    turns.set(folder, turn);
    try {
      return await turn;
    } finally {
      if (turns.get(folder) === turn) turns.delete(folder);
    }
  }

  async function tidy(): Promise<void> {
    for (const folder of listUntidy(db)) {
      // A busy folder is swept when its work ends.
      if (!turns.has(folder)) await writeInto(folder, async () => {});
    }
  }

  return { writeInto, tidy };
}
