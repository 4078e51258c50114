import { useEffect, useState } from "react";

import { createPlayback, type Playback, stopWhenAway } from "@/services/playback/playback";
import type { Services } from "@/services/services";

export function useNewPlayback({ lock, device }: Services): Playback {
  const [playback] = useState(createPlayback);
  useEffect(() => stopWhenAway(playback, lock, device.phase), [playback, lock, device]);
  return playback;
}
