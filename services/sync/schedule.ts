import type { Depth } from "./syncOnce";

interface Schedule {
  /** Asks for a run, now or after a delay. Requests that wait together become one run. */
  request(depth: Depth, delayMs: number): void;
  /** Stops the run in progress, and drops every request. */
  cancel(): void;
}

/** Runs `run`, which must not reject, when asked and never twice at once. */
export function createSchedule(
  run: (depth: Depth, signal: AbortSignal) => Promise<void>,
): Schedule {
  const timers = new Map<Depth, ReturnType<typeof setTimeout>>();
  const due = new Set<Depth>();
  let running: AbortController | null = null;

  async function runWhileDue() {
    while (!running && due.size > 0) {
      const depth = due.has("full") ? "full" : "quick";
      due.clear();
      running = new AbortController();
      await run(depth, running.signal);
      running = null;
    }
  }

  function makeDue(depth: Depth) {
    clearTimeout(timers.get(depth));
    timers.delete(depth);
    due.add(depth);
    void runWhileDue();
  }

  return {
    request(depth, delayMs) {
      if (delayMs === 0) makeDue(depth);
      else if (!timers.has(depth))
        timers.set(
          depth,
          setTimeout(() => makeDue(depth), delayMs),
        );
    },
    cancel() {
      timers.forEach((timer) => clearTimeout(timer));
      timers.clear();
      due.clear();
      running?.abort();
    },
  };
}
