import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";

import { pause, play, seek, whenLoaded } from "./playerCommands";
import type { Turn } from "./useTurn";

interface Options {
  /** It starts when it gets the turn, and pauses when it loses it. */
  turn: Turn;
  loops?: boolean;
  startSec?: (durationSec: number) => number;
  /** Hears each position that is played or sought to. */
  onMove?: (seconds: number, durationSec: number) => void;
  onEnd?: () => void;
}

export interface FilePlayer {
  player: VideoPlayer;
  isPlaying: boolean;
  hasFailed: boolean;
  positionSec: number;
  /** Zero until the file has loaded. */
  durationSec: number;
  toggle: () => void;
  seekTo: (seconds: number) => void;
}

/** Plays one file on the device. Key the component by `uri`. */
export function useFilePlayer(
  uri: string,
  { turn, loops = false, startSec, onMove, onEnd }: Options,
): FilePlayer {
  const player = useVideoPlayer(uri, (created) => {
    created.loop = loops;
  });
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: false });
  const [state, setState] = useState<"loading" | "ready" | "failed">("loading");
  const [durationSec, setDurationSec] = useState(0);
  const [positionSec, setPositionSec] = useState(0);

  const onLoaded = useEffectEvent((canPlay: boolean) => {
    if (!canPlay) return setState("failed");
    const start = startSec?.(player.duration) ?? 0;
    if (start > 0) seek(player, start);
    setPositionSec(start);
    setDurationSec(player.duration);
    setState("ready");
  });
  useEffect(() => {
    let isMounted = true;
    void whenLoaded(player).then((canPlay) => isMounted && onLoaded(canPlay));
    return () => {
      isMounted = false;
    };
  }, [player]);

  // A layout effect, so that on unmounting it pauses the player before that is released.
  const mayPlay = turn.isHeld && state === "ready";
  useLayoutEffect(() => {
    if (!mayPlay) return;
    play(player);
    return () => pause(player);
  }, [mayPlay, player]);

  function moveTo(seconds: number) {
    setPositionSec(seconds);
    if (durationSec > 0) onMove?.(seconds, durationSec);
  }

  function seekTo(wanted: number) {
    const seconds = Math.min(Math.max(wanted, 0), durationSec);
    seek(player, seconds);
    moveTo(seconds);
  }

  function toggle() {
    if (!turn.isHeld) turn.take();
    else if (isPlaying) pause(player);
    else play(player);
  }

  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") setState("failed");
  });
  useEventListener(player, "timeUpdate", ({ currentTime }) => {
    if (isPlaying) moveTo(currentTime);
  });
  useEventListener(player, "playToEnd", () => {
    if (loops || state !== "ready") return;
    turn.giveUp();
    seekTo(0);
    onEnd?.();
  });

  const hasFailed = state === "failed";
  return { player, isPlaying, hasFailed, positionSec, durationSec, toggle, seekTo };
}
