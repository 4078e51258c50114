import { useEffect, useRef, useState } from "react";
import { useDebouncedCallback } from "use-debounce";

import type { ShownItem } from "@/db/shownItems";
import { useAttempt } from "@/hooks/app/useAttempt";
import { useServices } from "@/hooks/app/useServices";
import { markRead, saveProgress } from "@/services/library/items";

const SAVE_AFTER_MS = 800;
const NOT_SAVED = "Your place couldn't be saved";

export interface ReadingPlace {
  /** From 0 to 1. */
  progress: number;
  moveTo: (progress: number) => void;
  reachEnd: () => void;
}

/** Follows the reader down an article. The place is stored at each pause, and on leaving. */
export function useReadingPlace({ id, kind, progress: stored, readAt }: ShownItem): ReadingPlace {
  const { library, device } = useServices();
  const attempt = useAttempt();
  // An episode's stored place, and its mark as played, belong to its recording.
  const isEpisode = kind === "episode";
  const [progress, setProgress] = useState(isEpisode ? 0 : stored);
  // Only the first time counts, so that marking it unread at the end is not undone by a scroll.
  const hasReachedEnd = useRef(false);

  const save = useDebouncedCallback(
    (latest: number) => attempt(NOT_SAVED, () => saveProgress(library, id, latest)),
    SAVE_AFTER_MS,
  );
  useEffect(() => () => void save.flush(), [save]);
  useEffect(() => device.phase.subscribe(() => void save.flush()), [device, save]);

  return {
    progress,
    moveTo(latest) {
      setProgress(latest);
      if (!isEpisode) void save(latest);
    },
    reachEnd() {
      if (!isEpisode && !hasReachedEnd.current && readAt === null) {
        void attempt(NOT_SAVED, () => markRead(library, id, true));
      }
      hasReachedEnd.current = true;
    },
  };
}
