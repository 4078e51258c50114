import { PlaybackContext } from "@/context/PlaybackContext";
import type { Playback } from "@/services/playback/playback";

import { useProvided } from "./useProvided";

export function usePlayback(): Playback {
  return useProvided(PlaybackContext);
}
