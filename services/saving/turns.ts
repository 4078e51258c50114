import { type FetchJob, nextDueJob, nextRetryAt, wakeJobs } from "@/db/jobs";
import type { HttpError } from "@/services/http/HttpError";
import type { Library } from "@/services/library/library";

import { askedWait, retryDelay } from "./retries";

/** Jobs that start together get their answers together, and then all wait for the one JS thread. */
const START_GAP_MS = 50;
const HOST_GAP_MS = 400;
const IMPORT_GAP_AFTER_429_MS = 60_000;
/** It has blocked a visitor after 17 requests in ten minutes, and a save may make two. */
const INSTAGRAM = { hosts: /(^|\.)(instagram\.com|instagr\.am)$/, importGapMs: 90_000 };

/** Says whose turn it is, so that the queue never hammers a site. */
export interface Turns {
  /** The job to start now, or else how long until there may be one. */
  next(runningIds: string[]): FetchJob | { waitMs: number };
  noteStart(job: FetchJob): void;
  noteFailure(job: FetchJob, failure: HttpError): void;
}

/** Hosts that are left alone, each with the time at which its rest ends. */
type Rests = Map<string, number>;

export function createTurns({ db, now }: Library): Turns {
  const fromAll: Rests = new Map();
  const fromImports: Rests = new Map();
  let nextStartAt = -Infinity;
  let lastSeen = now();

  function rest(rests: Rests, host: string, ms: number) {
    rests.set(host, Math.max(now() + ms, rests.get(host) ?? -Infinity));
  }

  function restingHosts(rests: Rests, time: number): string[] {
    for (const [host, end] of rests) if (end <= time) rests.delete(host);
    return [...rests.keys()];
  }

  /** Every wait would otherwise grow by as much as the clock was set back. */
  function followClock(time: number) {
    if (time < lastSeen) {
      wakeJobs(db, time);
      fromAll.clear();
      fromImports.clear();
      nextStartAt = time;
    }
    lastSeen = time;
  }

  return {
    next(runningIds) {
      const time = now();
      followClock(time);
      if (time < nextStartAt) return { waitMs: nextStartAt - time };

      const job = nextDueJob(db, time, {
        itemIds: runningIds,
        hosts: restingHosts(fromAll, time),
        importHosts: restingHosts(fromImports, time),
      });
      if (job) return job;
      const retryAt = nextRetryAt(db, time) ?? Infinity;
      return { waitMs: Math.min(retryAt, ...fromAll.values(), ...fromImports.values()) - time };
    },
    noteStart({ host }) {
      nextStartAt = now() + START_GAP_MS;
      rest(fromAll, host, HOST_GAP_MS);
      if (INSTAGRAM.hosts.test(host)) rest(fromImports, host, INSTAGRAM.importGapMs);
    },
    noteFailure(job, failure) {
      rest(fromAll, job.host, askedWait(failure));
      if (failure.status !== 429) return;
      rest(fromAll, job.host, retryDelay(job, failure) ?? 0);
      rest(fromImports, job.host, IMPORT_GAP_AFTER_429_MS);
    },
  };
}
