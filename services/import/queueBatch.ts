import { type Copy, insertCopy, replaceCopy } from "@/db/copies";
import type { Database } from "@/db/database";
import { findDuplicate } from "@/db/duplicates";
import { findKnownUrls, type Import, nextBatch, removeBatch } from "@/db/imports";
import { type ItemRow, setDeleted, updateReading } from "@/db/items";
import { putJob, updateJob } from "@/db/jobs";
import { addMembership } from "@/db/memberships";
import { stampAfter } from "@/db/stamps";
import type { ImportedLink } from "@/lib/importedLink";
import { siteOf } from "@/lib/links";
import type { Library } from "@/services/library/library";

import { importedCopy } from "./importedCopy";

function addPending(tx: Database, itemId: string, link: ImportedLink, owner: Import, now: number) {
  const copy = importedCopy(link, owner.mediaMode, now);
  insertCopy(tx, itemId, copy);

  const { isRead, progress } = link;
  if (isRead || progress) updateReading(tx, itemId, { readAt: isRead ? now : null, progress }, now);

  const fallbackStatus = copy.content.text ? "partial" : "failed";
  putJob(tx, { itemId, host: siteOf(link.url), importId: owner.id, dueAt: now, fallbackStatus });
  if (owner.state !== "running") updateJob(tx, itemId, { isPaused: true });
}

/** A link that we could not fetch gains the text that the other app kept. */
function addToExisting(tx: Database, item: ItemRow, link: ImportedLink, now: number) {
  if (item.deletedAt !== null) setDeleted(tx, item.id, false, now);
  if (item.status !== "failed") return;

  const { canonicalUrl, savedAt } = item;
  const copy = importedCopy(link, item.mediaMode, stampAfter(item.updatedAt, now));
  const content: Copy["content"] = {
    ...copy.content,
    canonicalUrl,
    savedAt,
    status: "partial",
    error: item.error,
  };
  if (content.text) replaceCopy(tx, item.id, { ...copy, content });
}

/** Turns the oldest stored batch into pending items and their jobs, in one transaction. */
export function queueNextBatch(library: Library): void {
  const next = nextBatch(library.db);
  if (!next) return;

  // The library may have changed since the plan was made, so duplicates are looked up afresh.
  const urls = next.batch.links.map((link) => link.canonicalUrl);
  const known = findKnownUrls(library.db, "unlocked", urls);
  const links = next.batch.links.map((link) => {
    const existing = known.has(link.canonicalUrl)
      ? findDuplicate(library.db, link.canonicalUrl)
      : undefined;
    return { link, existing, itemId: existing?.id ?? library.newId() };
  });
  const itemIds = links.map(({ itemId }) => itemId);

  library.commit(itemIds, (tx, now) => {
    for (const { link, existing, itemId } of links) {
      if (existing) addToExisting(tx, existing, link, now);
      else addPending(tx, itemId, link, next.owner, now);
      for (const feedId of link.feedIds) addMembership(tx, itemId, feedId, now);
    }
    removeBatch(tx, next.batch.id);
  });
}
