import { PlaybackContext } from "@/context/PlaybackContext";
import { useProvided } from "@/hooks/app/useProvided";
import type { Playback } from "@/services/playback/playback";

export function usePlayback(): Playback {
  return useProvided(PlaybackContext);
}
