import { and, type Column, eq, gt, lt } from "drizzle-orm";

import type { Database } from "./database";
import { draftFiles, itemFiles, untidyFolders } from "./schema";

export function markUntidy(db: Database, folder: string): void {
  db.insert(untidyFolders).values({ folder }).onConflictDoNothing().run();
}

export function markTidy(db: Database, folder: string): void {
  db.delete(untidyFolders).where(eq(untidyFolders.folder, folder)).run();
}

export function listUntidy(db: Database): string[] {
  return db
    .select()
    .from(untidyFolders)
    .all()
    .map((row) => row.folder);
}

/** The paths in a folder that some item or draft owns on this device. */
export function ownedPaths(db: Database, folder: string): Set<string> {
  // "0" is the character after "/", so this range is the folder, read from the primary key.
  const inFolder = (path: Column) => and(gt(path, `${folder}/`), lt(path, `${folder}0`));
  const files = db
    .select({ path: itemFiles.path })
    .from(itemFiles)
    .where(and(inFolder(itemFiles.path), eq(itemFiles.isOnDevice, true)))
    .unionAll(
      db.select({ path: draftFiles.path }).from(draftFiles).where(inFolder(draftFiles.path)),
    )
    .all();
  return new Set(files.map((file) => file.path));
}
