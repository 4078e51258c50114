import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { useFeedback } from "@/hooks/app/useFeedback";
import { useServices } from "@/hooks/app/useServices";
import { Refusal } from "@/lib/Refusal";
import type { Task } from "@/lib/task";

export type TaskState<Result> =
  | { status: "idle" }
  | { status: "working"; share: number }
  | { status: "done"; result: Result }
  | { status: "failed"; message: string };

export interface TaskControl<Result> {
  state: TaskState<Result>;
  /** Stops the work, or clears its outcome. */
  reset: () => void;
}

/** Resolves null when the user backed out of a picker or prompt. */
type Work<Result> = (task: Task) => Promise<Result | null>;

async function outcomeOf<Result>(work: Work<Result>, task: Task): Promise<TaskState<Result>> {
  try {
    const result = await work(task);
    return result === null ? { status: "idle" } : { status: "done", result };
  } catch (error) {
    const message =
      error instanceof Refusal ? error.message : "A file couldn't be read or written. Try again.";
    return { status: "failed", message };
  }
}

/** Long work that belongs to a screen. Leaving the screen asks first, then stops it. */
export function useTask<Result>(): TaskControl<Result> & {
  run: (work: Work<Result>) => Promise<void>;
} {
  const navigation = useNavigation();
  const { lock } = useServices();
  const { ask } = useFeedback();
  const [state, setState] = useState<TaskState<Result>>({ status: "idle" });
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);

  // A result may count locked items, so a relock clears it.
  useEffect(
    () =>
      lock.access.subscribe(() =>
        setState((shown) => (shown.status === "done" ? { status: "idle" } : shown)),
      ),
    [lock],
  );

  usePreventRemove(state.status === "working", async ({ data: { action } }) => {
    const mayLeave = await ask({
      icon: "hand-left-outline",
      title: "Not finished yet",
      message: "Leaving this screen stops the work.",
      confirmLabel: "Stop and leave",
      isDestructive: true,
    });
    if (mayLeave) navigation.dispatch(action);
  });

  async function run(work: Work<Result>) {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;

    function report(share: number) {
      setState((shown) =>
        shown.status === "working" && share - shown.share >= 0.01 ? { ...shown, share } : shown,
      );
    }

    setState({ status: "working", share: 0 });
    const outcome = await outcomeOf(work, { signal, report });
    if (!signal.aborted) setState(outcome);
  }

  function reset() {
    running.current?.abort();
    setState({ status: "idle" });
  }

  return { state, run, reset };
}
