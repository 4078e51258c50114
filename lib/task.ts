/** The screen's hold on long work. */
export interface Task {
  signal: AbortSignal;
  /** `share` runs from 0 to 1. */
  report: (share: number) => void;
}

export function stopIfCancelled({ signal }: Pick<Task, "signal">): void {
  if (signal.aborted) throw new Error("The task was cancelled.");
}

/** A step that fills the stretch of the bar between `from` and `to`. */
export function stepOf({ signal, report }: Task, from: number, to: number): Task {
  return { signal, report: (share) => report(from + share * (to - from)) };
}

/** Gives a function to call with each amount of work done. It throws once the task is cancelled. */
export function countTowards(task: Task, total: number): (amount: number) => void {
  let done = 0;
  return (amount) => {
    stopIfCancelled(task);
    done += amount;
    task.report(done < total ? done / total : 1);
  };
}
