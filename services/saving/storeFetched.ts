import { type Copy, readCopy, replaceCopy } from "@/db/copies";
import type { Database } from "@/db/database";
import { absorb, rememberUrl } from "@/db/duplicates";
import { findItem, findItemByUrl, type ItemRow } from "@/db/items";
import { type FetchJob, findJob, removeJob, updateJob } from "@/db/jobs";

import { keepsTextOf, wouldLose } from "./compareCopies";

/** An item's copy, with the status that it had before it was queued. */
function settledCopy(tx: Database, item: ItemRow): Copy | null {
  const copy = readCopy(tx, item.id);
  if (!copy || item.status !== "pending") return copy;
  const status =
    findJob(tx, item.id)?.fallbackStatus ?? (copy.files.length > 0 ? "partial" : "failed");
  return { ...copy, content: { ...copy.content, status } };
}

function write(tx: Database, item: ItemRow, copy: Copy, savedAt: number, now: number) {
  const updatedAt = Math.max(now, item.updatedAt + 1);
  replaceCopy(tx, item.id, { ...copy, content: { ...copy.content, savedAt, updatedAt } });
  removeJob(tx, item.id);
}

/** The link led to something that is saved already. The two become one, with the better copy. */
function storeBesideTwin(tx: Database, item: ItemRow, twin: ItemRow, fetched: Copy, now: number) {
  const twinCopy = settledCopy(tx, twin);
  const better = twinCopy && wouldLose(twinCopy, fetched) ? twinCopy : fetched;

  // Some sites give different pages one canonical URL. Merging those would lose a save.
  if (better !== fetched && fetched.article && !keepsTextOf(fetched, better)) {
    const content = { ...fetched.content, canonicalUrl: item.canonicalUrl };
    return write(tx, item, { ...fetched, content }, item.savedAt, now);
  }

  // The lowest id survives, as it does in sync, so that every device agrees.
  const [survivor, duplicate] = item.id < twin.id ? [item, twin] : [twin, item];
  absorb(tx, survivor, duplicate, now);
  write(tx, survivor, better, Math.min(item.savedAt, twin.savedAt), now);
}

/** Makes a fetched copy the item's own, unless the copy that it has is better. */
export function storeFetched(
  tx: Database,
  job: FetchJob,
  fetched: Copy,
  now: number,
): "done" | "worse" {
  const item = findItem(tx, job.itemId);
  const current = item && settledCopy(tx, item);
  if (!item || !current) return "done";

  if (item.mediaMode !== fetched.content.mediaMode) {
    // The user changed the media choice during the fetch, so the job runs again.
    updateJob(tx, item.id, { isRunning: false });
    return "done";
  }
  if (wouldLose(current, fetched)) return "worse";

  const { canonicalUrl } = fetched.content;
  const hasMoved = canonicalUrl !== null && canonicalUrl !== item.canonicalUrl;
  if (hasMoved && item.canonicalUrl) rememberUrl(tx, item.id, item.canonicalUrl);

  const twin = hasMoved ? findItemByUrl(tx, canonicalUrl) : undefined;
  if (twin) storeBesideTwin(tx, item, twin, fetched, now);
  else write(tx, item, fetched, item.savedAt, now);
  return "done";
}
