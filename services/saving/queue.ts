import { type FetchJob, recoverJobs, updateJob, wakeJobs } from "@/db/jobs";
import type { Library } from "@/services/library/library";

import { createAlarm } from "./alarm";
import { attempt, type AttemptParts } from "./attempt";
import { endJob } from "./endJob";
import { createTurns } from "./turns";

const AT_ONCE = 4;
const MOST_CRASHES = 2;

interface QueueParts extends Omit<AttemptParts, "turns" | "signal"> {
  /** Hears when the queue cannot keep its own notes. A full disk is the likely cause. */
  onFault: (error: unknown) => void;
}

/** Tries every waiting save now. */
export function retryPending(library: Library): void {
  library.commit([], wakeJobs);
}

/** Works through the jobs in the database, as they appear, until the returned function stops it. */
export function startQueue(parts: QueueParts): () => void {
  const { library, online, phase, onFault } = parts;
  const stopped = new AbortController();
  const running = new Map<string, FetchJob>();
  const turns = createTurns(library);
  const alarm = createAlarm(guarded(startNextJob), stopped.signal);

  function backOff(error: unknown) {
    onFault(error);
    alarm.hold();
  }

  function guarded(step: () => void) {
    return () => {
      try {
        step();
      } catch (error) {
        backOff(error);
      }
    };
  }

  /** A job that was running at a crash runs alone, so that a second crash names the culprit. */
  function mayJoin(job: FetchJob) {
    return running.size === 0 || [job, ...running.values()].every(({ crashes }) => crashes === 0);
  }

  /** Starting a job is a change to the library, so this is called again for the next. */
  function startNextJob() {
    if (running.size >= AT_ONCE || phase.get() === "background") return;
    const next = turns.next([...running.keys()]);
    if ("waitMs" in next) alarm.set(next.waitMs);
    else if (next.crashes > MOST_CRASHES)
      endJob(parts, next, "Tuckaway closed each time it read this page.");
    else if (mayJoin(next)) start(next);
  }

  function start(job: FetchJob) {
    const { itemId } = job;
    library.commit([itemId], (tx) => updateJob(tx, itemId, { isRunning: true }));
    running.set(itemId, job);
    turns.noteStart(job);
    void attempt({ ...parts, turns, signal: stopped.signal }, job)
      .catch(backOff)
      .finally(() => {
        running.delete(itemId);
        alarm.set(0);
      });
  }

  /** The system may end a backgrounded app at any time, and that is no job's fault. */
  function followPhase() {
    const isRunning = phase.get() !== "background";
    const ids = [...running.keys()];
    library.commit(ids, (tx) => ids.forEach((id) => updateJob(tx, id, { isRunning })));
  }

  const subscriptions = [
    library.changes.subscribe(() => alarm.set(0)),
    phase.subscribe(guarded(followPhase)),
    online.subscribe(guarded(() => online.get() && retryPending(library))),
  ];
  guarded(() => {
    recoverJobs(library.db);
    retryPending(library);
  })();

  return () => {
    stopped.abort();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
