import { and, eq, gt, inArray, type SQL, sql } from "drizzle-orm";

import type { Database } from "@/db/database";
import { itemFiles, syncFiles } from "@/db/schema";

const PAGE = 200;

/** Gives the next few paths after the given one, in order. */
export type PathPage = (db: Database, after: string) => string[];

function pageWhere(...conditions: SQL[]): PathPage {
  return (db, after) =>
    db
      .select({ path: syncFiles.path })
      .from(syncFiles)
      .where(and(...conditions, gt(syncFiles.path, after)))
      .orderBy(syncFiles.path)
      .limit(PAGE)
      .all()
      .map((file) => file.path);
}

const isOwned = eq(syncFiles.isReleased, false);

const maySync = sql`not exists (
  select 1 from item_files file join media_assets asset using (item_id)
  where file.path = ${syncFiles}.path and not asset.sync_enabled
    and file.path in (asset.local_path, asset.poster_path)
)`;

export const storedPaths = pageWhere(isOwned, eq(syncFiles.isStored, true));
export const unsentPaths = pageWhere(isOwned, eq(syncFiles.isStored, false), maySync);
export const releasedPaths = pageWhere(eq(syncFiles.isReleased, true));

/** Files that an item lists and that are only on another device. */
export const missingPaths: PathPage = (db, after) =>
  db
    .select({ path: itemFiles.path })
    .from(itemFiles)
    .where(and(sql`not is_on_device`, gt(itemFiles.path, after)))
    .orderBy(itemFiles.path)
    .limit(PAGE)
    .all()
    .map((file) => file.path);

export function setStored(db: Database, paths: string[], isStored: boolean): void {
  db.update(syncFiles).set({ isStored }).where(inArray(syncFiles.path, paths)).run();
}

export function forgetReleased(db: Database, path: string): void {
  db.delete(syncFiles)
    .where(and(eq(syncFiles.path, path), eq(syncFiles.isReleased, true)))
    .run();
}
