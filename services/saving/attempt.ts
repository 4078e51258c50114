import { type FetchJob, parkImports, putFollowUp, updateJob } from "@/db/jobs";
import { currentIdOf } from "@/db/sync/tombstones";
import { type HttpError, isTemporaryFailure } from "@/services/http/HttpError";
import type { Device } from "@/services/seams";
import { hasRoom, STORAGE_FULL } from "@/services/storage/space";

import { endJob, type Reporter } from "./endJob";
import { FIRST_RETRY_MS, retryDelay } from "./retries";
import type { Turns } from "./turns";

/** With `missedFiles` the job has ended too, but some files may still come at another try. */
export type Outcome = "done" | "missedFiles";

/** Fetches and stores one item, and removes its job. */
export type Work = (job: FetchJob, signal: AbortSignal) => Promise<Outcome>;

export interface AttemptParts extends Reporter, Pick<Device, "online" | "phase"> {
  work: Work;
  turns: Turns;
  signal: AbortSignal;
}

/** Notes whether the app was suspended, or the network came or went. */
function watchForInterruption({ phase, online }: AttemptParts) {
  let hasHappened = false;
  const subscriptions = [
    phase.subscribe((current) => (hasHappened ||= current === "background")),
    online.subscribe(() => (hasHappened = true)),
  ];
  return {
    hasHappened: () => hasHappened,
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}

function release({ library }: AttemptParts, { itemId }: FetchJob, next: Partial<FetchJob>) {
  library.commit([itemId], (tx) => updateJob(tx, itemId, { ...next, isRunning: false }));
}

function waitUntilOnline(parts: AttemptParts, job: FetchJob) {
  parkImports(parts.library.db);
  release(parts, job, { dueAt: null, lastFailure: "This device is offline." });
}

function spendTry(parts: AttemptParts, job: FetchJob, failure: HttpError) {
  parts.turns.noteFailure(job, failure);
  const delay = retryDelay(job, failure);
  const hasCopy = job.fallbackStatus === "saved" || job.isFollowUp;
  if (delay === null && hasCopy) return endJob(parts, job, failure.message);

  const dueAt = delay === null ? null : parts.library.now() + delay;
  release(parts, job, { dueAt, failures: job.failures + 1, lastFailure: failure.message });
}

async function blameLinkOrDisk(parts: AttemptParts, job: FetchJob) {
  if (await hasRoom(parts.library.files)) {
    return endJob(parts, job, "This link couldn't be stored on the device.");
  }
  parts.notify({ type: "storageFull" });
  release(parts, job, { dueAt: null, lastFailure: STORAGE_FULL });
}

/** Missed files get one more try. */
function followUp({ library, online }: AttemptParts, job: FetchJob, wasInterrupted: boolean) {
  if (job.isFollowUp && online.get() && !wasInterrupted) return;
  const itemId = currentIdOf(library.db, job.itemId);
  library.commit([itemId], (tx, now) =>
    putFollowUp(tx, job, itemId, online.get() ? now + FIRST_RETRY_MS : null),
  );
}

/** Runs a job once, and notes what comes next for it. Being suspended or offline spends no try. */
export async function attempt(parts: AttemptParts, job: FetchJob): Promise<void> {
  const { library, online, work, signal } = parts;
  const interruption = watchForInterruption(parts);
  try {
    const outcome = await work(job, signal);
    if (outcome === "missedFiles") followUp(parts, job, interruption.hasHappened());
  } catch (error) {
    if (isTemporaryFailure(error) && !online.get()) return waitUntilOnline(parts, job);
    if (signal.aborted || interruption.hasHappened())
      return release(parts, job, { dueAt: library.now() });
    if (isTemporaryFailure(error)) return spendTry(parts, job, error);
    await blameLinkOrDisk(parts, job);
  } finally {
    interruption.stop();
  }
}
