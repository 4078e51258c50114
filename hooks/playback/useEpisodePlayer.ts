import { useEffect, useState } from "react";
import { useThrottledCallback } from "use-debounce";

import type { ShownItem } from "@/db/shownItems";
import { useAttempt } from "@/hooks/app/useAttempt";
import { useServices } from "@/hooks/app/useServices";
import { markRead, saveProgress } from "@/services/library/items";

import { setSpeed } from "./playerCommands";
import { type FilePlayer, useFilePlayer } from "./useFilePlayer";
import { useTurn } from "./useTurn";

const SAVE_EVERY_MS = 10_000;
const speeds = [1, 1.25, 1.5, 2, 0.75];

interface EpisodePlayer extends FilePlayer {
  speed: number;
  nextSpeed: () => void;
}

/** Plays an episode's kept audio from where it last stopped. */
export function useEpisodePlayer({ id, progress }: ShownItem, uri: string): EpisodePlayer {
  const { library } = useServices();
  const attempt = useAttempt();
  const [speed, setShownSpeed] = useState(1);

  const keepPlace = useThrottledCallback(
    (share: number) => attempt("Couldn't save your place", () => saveProgress(library, id, share)),
    SAVE_EVERY_MS,
  );
  const audio = useFilePlayer(uri, {
    turn: useTurn(),
    startSec: (durationSec) => (progress < 1 ? progress * durationSec : 0),
    onMove: (seconds, durationSec) => keepPlace(Math.min(seconds / durationSec, 1)),
    onEnd: () => attempt("Couldn't mark it as played", () => markRead(library, id, true)),
  });
  // Pausing and leaving both save the exact place.
  useEffect(() => () => void keepPlace.flush(), [keepPlace, audio.isPlaying]);

  function nextSpeed() {
    const next = speeds[speeds.indexOf(speed) + 1] ?? 1;
    setSpeed(audio.player, next);
    setShownSpeed(next);
  }

  return { ...audio, speed, nextSpeed };
}
