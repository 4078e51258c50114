import { type VideoPlayer, VideoView } from "expo-video";
import type { ReactNode } from "react";

/** Android lets the screen sleep, which would stop the sound, unless its player has a view. */
export function StayAwake({ player }: { player: VideoPlayer }): ReactNode {
  return (
    <VideoView
      aria-hidden
      player={player}
      nativeControls={false}
      surfaceType="textureView"
      style={{ position: "absolute", width: 1, height: 1, opacity: 0 }}
    />
  );
}
