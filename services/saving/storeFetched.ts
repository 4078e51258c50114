import { type Copy, readCopy, replaceCopy } from "@/db/copies";
import type { Database } from "@/db/database";
import { absorb, findDuplicate, rememberUrl } from "@/db/duplicates";
import { findItem, type ItemRow, updateFetchState } from "@/db/items";
import { type FetchJob, findJob, putFollowUp, removeJob } from "@/db/jobs";
import { stampAfter } from "@/db/stamps";

import { areDifferentPages, keepsTextOf, wouldLose } from "./compareCopies";
import { type FetchedCopy, fillGaps } from "./fillGaps";

/** An item's copy, with the status that it had before it was queued. */
function settledCopy(tx: Database, item: ItemRow): Copy | null {
  const copy = readCopy(tx, item.id);
  if (!copy || item.status !== "pending") return copy;
  const status =
    findJob(tx, item.id)?.fallbackStatus ?? (copy.files.length > 0 ? "partial" : "failed");
  return { ...copy, content: { ...copy.content, status } };
}

function write(tx: Database, item: ItemRow, copy: Copy, savedAt: number, now: number) {
  const updatedAt = stampAfter(item.updatedAt, now);
  replaceCopy(tx, item.id, { ...copy, content: { ...copy.content, savedAt, updatedAt } });
  removeJob(tx, item.id);
}

interface Twins {
  job: FetchJob;
  item: ItemRow;
  twin: ItemRow;
}

/** The link led to something that is saved already. The two become one, with the better copy. */
function storeBesideTwin(
  tx: Database,
  { job, item, twin }: Twins,
  fetched: FetchedCopy,
  now: number,
) {
  const twinCopy = settledCopy(tx, twin) ?? fetched;
  const isTwinBetter = wouldLose(twinCopy, fetched);

  const isStranger = twinCopy.content.status !== "failed" && areDifferentPages(fetched, twinCopy);
  const wouldLoseText = isTwinBetter && fetched.article && !keepsTextOf(fetched, twinCopy);
  if (isStranger || wouldLoseText) {
    const content = { ...fetched.content, canonicalUrl: item.canonicalUrl };
    return write(tx, item, { ...fetched, content }, item.savedAt, now);
  }

  // The lowest id survives, as it does in sync, so that every device agrees.
  const [survivor, duplicate] = item.id < twin.id ? [item, twin] : [twin, item];
  const better = isTwinBetter ? twinCopy : fillGaps(fetched, twinCopy);
  absorb(tx, survivor, duplicate, now);
  if (twin.canonicalUrl && twin.canonicalUrl !== better.content.canonicalUrl) {
    rememberUrl(tx, survivor.id, twin.canonicalUrl);
  }
  write(tx, survivor, better, Math.min(item.savedAt, twin.savedAt), now);

  const wantsMedia = item.mediaMode === "full" || twin.mediaMode === "full";
  if (wantsMedia && better.content.mediaMode !== "full") {
    updateFetchState(tx, survivor.id, { mediaMode: "full" });
    putFollowUp(tx, job, survivor.id, now);
  }
}

/** Makes a fetched copy the item's own, unless the copy that it has is better. */
export function storeFetched(
  tx: Database,
  job: FetchJob,
  fetched: FetchedCopy,
  now: number,
): "stored" | "worse" | "gone" {
  const item = findItem(tx, job.itemId);
  const current = item && settledCopy(tx, item);
  if (!item || !current) return "gone";

  const filled = { ...fetched, ...fillGaps(fetched, current) };
  if (wouldLose(current, filled)) return "worse";

  const { canonicalUrl } = filled.content;
  const hasMoved = canonicalUrl !== null && canonicalUrl !== item.canonicalUrl;
  if (hasMoved && item.canonicalUrl) rememberUrl(tx, item.id, item.canonicalUrl);
  if (fetched.linkKey && fetched.linkKey !== canonicalUrl)
    rememberUrl(tx, item.id, fetched.linkKey);

  const twin = hasMoved ? findDuplicate(tx, canonicalUrl) : undefined;
  if (twin && twin.id !== item.id) storeBesideTwin(tx, { job, item, twin }, filled, now);
  else write(tx, item, filled, item.savedAt, now);
  return "stored";
}
