import { millisecondsInHour } from "date-fns/constants";

import type { FetchJob } from "@/db/jobs";
import type { HttpError } from "@/services/http/HttpError";

export const FIRST_RETRY_MS = 2_000;
const RETRY_DELAYS_MS = [FIRST_RETRY_MS, 10_000, 60_000];

/** What the site asked for with Retry-After, within reason. */
export function askedWait({ retryAfterMs = 0 }: HttpError): number {
  return Math.min(retryAfterMs, millisecondsInHour);
}

/** How long to wait after one more failure, or null when the retries are spent. */
export function retryDelay(job: FetchJob, failure: HttpError): number | null {
  const delay = RETRY_DELAYS_MS[job.failures];
  return delay === undefined ? null : Math.max(delay, askedWait(failure));
}
