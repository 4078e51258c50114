import type { Task } from "@/lib/task";

/** A task that nobody watches or cancels. */
export const unwatched: Task = { signal: new AbortController().signal, report() {} };

/** A task that the user cancels once its bar has passed `share`. */
export function cancelledAt(share: number): Task {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    report(reached) {
      if (reached > share) controller.abort();
    },
  };
}
