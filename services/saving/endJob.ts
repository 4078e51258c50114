import type { Database } from "@/db/database";
import { findItem, updateFetchState } from "@/db/items";
import { type FetchJob, findJob, removeJob } from "@/db/jobs";
import type { Library } from "@/services/library/library";

import type { Notice } from "./notices";

export interface Reporter {
  library: Library;
  notify: (notice: Notice) => void;
}

/** Such an item's card looks the same however the job ends, so the user must be told. */
export function isRefetchOfSaved(job: FetchJob): boolean {
  return job.fallbackStatus === "saved" && !job.isFollowUp;
}

/** Ends a job that got nothing. Whatever the item had, it keeps. */
export function giveUp(tx: Database, itemId: string, reason: string): void {
  // Read afresh, since sync may have brought a copy during the fetch.
  const job = findJob(tx, itemId);
  removeJob(tx, itemId);
  if (!job || findItem(tx, itemId)?.status !== "pending") return;
  updateFetchState(tx, itemId, { status: job.fallbackStatus, error: reason });
}

export function endJob({ library, notify }: Reporter, job: FetchJob, reason: string): void {
  const { itemId } = job;
  library.commit([itemId], (tx) => giveUp(tx, itemId, reason));
  if (isRefetchOfSaved(job)) notify({ type: "copyKept", itemId, reason });
}
