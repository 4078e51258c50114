import { and, desc, eq, notInArray, sql } from "drizzle-orm";

import type { Database } from "./database";
import { findFeed } from "./feeds";
import { draftFiles, drafts } from "./schema";
import { canShow } from "./shownItems";
import type { Access } from "./visibility";

export type Draft = typeof drafts.$inferSelect;
export type DraftFile = Omit<typeof draftFiles.$inferSelect, "draftId">;
export type Attachments = Pick<Draft, "media" | "links">;

export function pathsIn({ media, links }: Attachments): string[] {
  return [
    ...media.flatMap((asset) => [asset.localPath, asset.posterPath]),
    ...links.map((link) => link.imagePath),
  ].filter((path) => path !== null);
}

// These two see locked drafts too. The composer opens one of `showDrafts`.

export function listDrafts(db: Database): Draft[] {
  return db.select().from(drafts).orderBy(desc(drafts.updatedAt)).all();
}

export function findDraft(db: Database, id: string): Draft | undefined {
  return db.select().from(drafts).where(eq(drafts.id, id)).get();
}

/** A draft is as secret as the post that it edits, and as the feeds that it is aimed at. */
export function canShowDraft(db: Database, access: Access, { itemId, feedIds }: Draft): boolean {
  if (itemId !== null && !canShow(db, access, itemId)) return false;
  return access === "unlocked" || !feedIds.some((id) => findFeed(db, id)?.locked);
}

/** The drafts of one post, or with null those of new posts, latest first. */
export function showDrafts(db: Database, access: Access, itemId: string | null): Draft[] {
  return listDrafts(db).filter(
    (draft) => draft.itemId === itemId && canShowDraft(db, access, draft),
  );
}

/** Writes a draft, which then holds exactly the files that it names. */
export function putDraft(tx: Database, draft: Draft, newFiles: DraftFile[]): void {
  tx.insert(drafts).values(draft).onConflictDoUpdate({ target: drafts.id, set: draft }).run();
  for (const file of newFiles)
    tx.insert(draftFiles)
      .values({ ...file, draftId: draft.id })
      .run();
  // It holds the post's files too, since an edit from another device may take them from the post.
  tx.run(sql`
    insert into draft_files (path, draft_id, bytes)
    select path, ${draft.id}, bytes from item_files where item_id = ${draft.itemId} and is_on_device
    on conflict do nothing
  `);
  tx.delete(draftFiles)
    .where(and(eq(draftFiles.draftId, draft.id), notInArray(draftFiles.path, pathsIn(draft))))
    .run();
}

export function readDraftFiles(db: Database, id: string): DraftFile[] {
  const { path, bytes, draftId } = draftFiles;
  return db.select({ path, bytes }).from(draftFiles).where(eq(draftId, id)).all();
}

/** A trigger marks its files for the sweep. */
export function removeDraft(db: Database, id: string): void {
  db.delete(drafts).where(eq(drafts.id, id)).run();
}
