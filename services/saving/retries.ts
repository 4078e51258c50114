import type { Database } from "@/db/database";
import { findItem, updateFetchState } from "@/db/items";
import { type FetchJob, removeJob, updateJob } from "@/db/jobs";
import type { HttpError } from "@/services/http/HttpError";

const RETRY_DELAYS_MS = [2_000, 10_000, 60_000];

/** How long to wait after one more failure, or null when the retries are spent. */
export function retryDelay(job: FetchJob, failure: HttpError): number | null {
  const delay = RETRY_DELAYS_MS[job.failures];
  return delay === undefined ? null : Math.max(delay, failure.retryAfterMs ?? 0);
}

/** Spends one of the job's tries. */
export function postpone(tx: Database, job: FetchJob, failure: HttpError, now: number): void {
  const delay = retryDelay(job, failure);
  updateJob(tx, job.itemId, {
    isRunning: false,
    failures: job.failures + 1,
    lastFailure: failure.message,
    dueAt: delay === null ? null : now + delay,
  });
}

/** Ends a job that got nothing. Whatever the item had, it keeps. */
export function giveUp(tx: Database, job: FetchJob, reason: string): void {
  removeJob(tx, job.itemId);
  if (findItem(tx, job.itemId)?.status !== "pending") return;
  updateFetchState(tx, job.itemId, { status: job.fallbackStatus, error: reason });
}
