import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { useWatched } from "@/hooks/app/useWatched";
import { usePlayback } from "@/hooks/playback/usePlayback";

/** Mutes every video, until it is pressed again. */
export function MuteButton({ isBare }: { isBare?: boolean }): ReactNode {
  const playback = usePlayback();
  const isMuted = useWatched(playback.isMuted);
  return (
    <IconButton
      isBare={isBare}
      tone="onFill"
      icon={isMuted ? "volume-mute" : "volume-high"}
      label={isMuted ? "Unmute" : "Mute"}
      onPress={() => playback.isMuted.set(!isMuted)}
    />
  );
}
