import type { Database } from "@/db/database";
import { createEmitter, type Subscribable } from "@/lib/emitter";
import type { Device, Files } from "@/services/seams";
import { createItemFolders, type ItemFolders } from "@/services/storage/itemFolders";

/** The items whose cards a change affects. Any change may affect any list or count. */
type Touched = readonly string[] | "everything";

/** The user's saves: the database, the files beside it, and word of each change to them. */
export interface Library {
  db: Database;
  files: Files;
  folders: ItemFolders;
  now: () => number;
  newId: () => string;
  changes: Subscribable<Touched>;
  /**
   * Runs one transaction, then announces it. `write` must not be async: the phone's driver would
   * commit at its first `await`.
   */
  commit<Result>(touched: Touched, write: (tx: Database, now: number) => Result): Result;
}

export function createLibrary(
  db: Database,
  { files, now, newId }: Pick<Device, "files" | "now" | "newId">,
): Library {
  const changes = createEmitter<Touched>();
  return {
    db,
    files,
    folders: createItemFolders(db, files),
    now,
    newId,
    changes,
    commit(touched, write) {
      const result = db.transaction((tx) => write(tx, now()));
      changes.emit(touched);
      return result;
    },
  };
}
