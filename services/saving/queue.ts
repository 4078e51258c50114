import {
  type FetchJob,
  nextDueJob,
  nextRetryAt,
  recoverJobs,
  updateJob,
  wakeJobs,
} from "@/db/jobs";
import { type HttpError, isTemporaryFailure } from "@/services/http/HttpError";
import type { Library } from "@/services/library/library";
import type { Device } from "@/services/seams";

import { createHostRests } from "./hostRests";
import { giveUp, postpone, retryDelay } from "./retries";

const AT_ONCE = 4;
const HOST_GAP_MS = 400;
const MOST_CRASHES = 2;
const LONGEST_SLEEP_MS = 60_000;
const UNTIL_ONLINE = { dueAt: null, lastFailure: "This device is offline." };

interface QueueParts extends Pick<Device, "online" | "phase"> {
  library: Library;
  /** Fetches and stores one item, and removes its job. */
  work: (job: FetchJob, signal: AbortSignal) => Promise<void>;
  /** Hears of anything but a failed request. A full disk is the likely cause. */
  onFault: (error: unknown) => void;
}

/** Tries every waiting save now. */
export function retryPending(library: Library): void {
  library.commit([], wakeJobs);
}

/** Works through the jobs in the database, as they appear, until the returned function stops it. */
export function startQueue({ library, online, phase, work, onFault }: QueueParts): () => void {
  const { db, now, commit } = library;
  const stopped = new AbortController();
  const running = new Set<FetchJob>();
  const hosts = createHostRests(now);
  let suspensions = 0;
  let alarm: ReturnType<typeof setTimeout> | undefined;

  function wakeIn(ms: number) {
    clearTimeout(alarm);
    if (!stopped.signal.aborted)
      alarm = setTimeout(guarded(startDueJobs), Math.min(ms, LONGEST_SLEEP_MS));
  }

  /** Even the queue's own notes fail on a full disk. It then tries again later. */
  const guarded = (step: () => void) => () => {
    try {
      step();
    } catch (error) {
      onFault(error);
      wakeIn(LONGEST_SLEEP_MS);
    }
  };

  /** A job that was running at a crash runs alone, so that a second crash names the culprit. */
  const mayJoin = (job: FetchJob) =>
    running.size === 0 || [job, ...running].every(({ crashes }) => crashes === 0);

  function startDueJobs() {
    while (running.size < AT_ONCE && phase.get() !== "background") {
      const [time, resting] = [now(), hosts.current()];
      const busy = { hosts: [...resting.keys()], itemIds: [...running].map((job) => job.itemId) };
      const job = nextDueJob(db, time, busy);
      if (!job) {
        const nextChance = Math.min(nextRetryAt(db, time) ?? Infinity, ...resting.values());
        if (nextChance < Infinity) wakeIn(nextChance - time);
        return;
      }
      if (!mayJoin(job)) return;
      start(job);
    }
  }

  function start(job: FetchJob) {
    if (job.crashes > MOST_CRASHES) return end(job, "Tuckaway closed each time it read this page.");
    commit([job.itemId], (tx) => updateJob(tx, job.itemId, { isRunning: true }));
    running.add(job);
    hosts.rest(job.host, HOST_GAP_MS);
    void attempt(job)
      .catch(onFault)
      .finally(() => {
        running.delete(job);
        wakeIn(0);
      });
  }

  async function attempt(job: FetchJob) {
    const suspensionsBefore = suspensions;
    try {
      await work(job, stopped.signal);
    } catch (error) {
      if (stopped.signal.aborted || suspensions > suspensionsBefore)
        return release(job, { dueAt: now() });
      if (isTemporaryFailure(error))
        return online.get() ? retryLater(job, error) : release(job, UNTIL_ONLINE);
      onFault(error);
      end(job, "This link couldn't be stored on the device.");
    }
  }

  /** Being suspended or offline spends no try. */
  function release(job: FetchJob, next: Partial<FetchJob>) {
    commit([job.itemId], (tx) => updateJob(tx, job.itemId, { ...next, isRunning: false }));
  }

  function retryLater(job: FetchJob, failure: HttpError) {
    if (failure.status === 429) hosts.rest(job.host, retryDelay(job, failure) ?? 0);
    commit([job.itemId], (tx, time) => postpone(tx, job, failure, time));
  }

  function end(job: FetchJob, reason: string) {
    commit([job.itemId], (tx) => giveUp(tx, job, reason));
  }

  /** The system may end a backgrounded app at any time, and that is no job's fault. */
  function followPhase() {
    const isRunning = phase.get() !== "background";
    if (!isRunning) suspensions += 1;
    const ids = [...running].map((job) => job.itemId);
    commit(ids, (tx) => ids.forEach((id) => updateJob(tx, id, { isRunning })));
  }

  const subscriptions = [
    library.changes.subscribe(() => wakeIn(0)),
    phase.subscribe(guarded(followPhase)),
    online.subscribe(guarded(() => online.get() && retryPending(library))),
  ];
  guarded(() => {
    recoverJobs(db);
    retryPending(library);
  })();

  return () => {
    stopped.abort();
    clearTimeout(alarm);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
