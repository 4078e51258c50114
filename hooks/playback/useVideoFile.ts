import { useEffect } from "react";

import { useWatched } from "@/hooks/app/useWatched";

import { setMuted } from "./playerCommands";
import { type FilePlayer, useFilePlayer } from "./useFilePlayer";
import { usePlayback } from "./usePlayback";
import type { Turn } from "./useTurn";

/** A looping video that follows the app's mute, and goes on where another player left it. */
export function useVideoFile(uri: string, turn: Turn): FilePlayer {
  const playback = usePlayback();
  const video = useFilePlayer(uri, {
    turn,
    loops: true,
    startSec: () => playback.placeIn(uri),
    onMove: (seconds) => playback.notePlace(uri, seconds),
  });

  const isMuted = useWatched(playback.isMuted);
  useEffect(() => setMuted(video.player, isMuted), [video.player, isMuted]);
  return video;
}
