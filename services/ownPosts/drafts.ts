import { millisecondsInHour } from "date-fns/constants";

import { readCopy } from "@/db/copies";
import type { Database } from "@/db/database";
import {
  type Draft,
  type DraftFile,
  findDraft,
  listDrafts,
  putDraft,
  removeDraft,
  showDrafts,
} from "@/db/drafts";
import { findFeed } from "@/db/feeds";
import { feedIdsOf } from "@/db/memberships";
import { canShow } from "@/db/shownItems";
import type { Access } from "@/db/visibility";
import type { Library } from "@/services/library/library";

type Content = Pick<Draft, "richText" | "feedIds" | "media" | "links">;

interface DraftTarget {
  /** The post to edit, or null for a new one. */
  itemId: string | null;
  /** Where a new post goes. */
  feedIds: string[];
}

export const postIdOf = (draft: Draft): string => draft.itemId ?? draft.id;

export function isBlank({ richText, media, links }: Content): boolean {
  const words = richText.replace(/<[^>]*>|&nbsp;|&#160;|\u200b/g, "").trim();
  return words === "" && media.length === 0 && links.length === 0;
}

function contentOfPost(db: Database, itemId: string): Content {
  const post = readCopy(db, itemId);
  return {
    richText: post?.content.richText ?? "",
    feedIds: feedIdsOf(db, itemId),
    media: post?.media ?? [],
    links: post?.content.links ?? [],
  };
}

const fingerprint = ({ richText, feedIds, media, links }: Content) =>
  JSON.stringify([richText, [...feedIds].sort(), media, links]);

/** Whether dropping the draft would lose anything. */
export function holdsWork(db: Database, draft: Draft): boolean {
  if (draft.itemId === null) return !isBlank(draft);
  return fingerprint(draft) !== fingerprint(contentOfPost(db, draft.itemId));
}

export function liveFeedIds(db: Database, draft: Draft): string[] {
  return draft.feedIds.filter((id) => findFeed(db, id));
}

/**
 * The draft to go on with, or else a fresh one, which is stored at its first change. Null when the
 * post to edit is gone or locked.
 */
export function openDraft(
  library: Library,
  access: Access,
  { itemId, feedIds }: DraftTarget,
): Draft | null {
  const { db } = library;
  if (itemId !== null && !canShow(db, access, itemId)) return null;

  const kept = showDrafts(db, access, itemId).filter((draft) => holdsWork(db, draft));
  const resumed = kept.find((draft) => draft.feedIds.some((id) => feedIds.includes(id))) ?? kept[0];
  if (resumed) return { ...resumed, feedIds: liveFeedIds(db, resumed) };

  const content =
    itemId === null ? { richText: "", feedIds, media: [], links: [] } : contentOfPost(db, itemId);
  return { ...content, id: library.newId(), itemId, updatedAt: library.now() };
}

/** Revises the draft as it is stored now, so that slow work cannot undo what was typed meanwhile. */
export function reviseDraft(
  library: Library,
  draft: Draft,
  revise: (current: Draft) => Partial<Content>,
  newFiles: DraftFile[] = [],
): Draft {
  // No list shows drafts, so the change is not announced.
  return library.db.transaction((tx) => {
    const current = findDraft(tx, draft.id) ?? draft;
    const revised = { ...current, ...revise(current), updatedAt: library.now() };
    putDraft(tx, revised, newFiles);
    return revised;
  });
}

export async function discardDraft(library: Library, id: string): Promise<void> {
  removeDraft(library.db, id);
  await library.folders.tidy();
}

/** Drops the drafts that were emptied, and the edits that were undone. */
export async function dropIdleDrafts({ db, folders, now }: Library): Promise<void> {
  for (const draft of listDrafts(db)) {
    // Its first file may still be copying, and must arrive in the feeds that were chosen meanwhile.
    const mayYetFill = draft.itemId === null && now() - draft.updatedAt < millisecondsInHour;
    if (!mayYetFill && !holdsWork(db, draft)) removeDraft(db, draft.id);
  }
  await folders.tidy();
}
