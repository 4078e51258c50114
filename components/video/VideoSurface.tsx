import { VideoView } from "expo-video";
import type { ReactNode } from "react";

import { Touchable } from "@/components/ui/Touchable";
import type { FilePlayer } from "@/hooks/playback/useFilePlayer";

import { PlayMark } from "./PlayMark";

/** The moving picture, which fills its parent. A tap pauses or plays it. */
export function VideoSurface({ video }: { video: FilePlayer }): ReactNode {
  const { player, isPlaying, durationSec, toggle } = video;
  return (
    <>
      <VideoView
        player={player}
        nativeControls={false}
        playsInline
        contentFit="contain"
        allowsVideoFrameAnalysis={false}
        // Android's default surface ignores rounded corners and lags behind a swipe.
        surfaceType="textureView"
        style={{ position: "absolute", width: "100%", height: "100%" }}
      />
      <Touchable
        label={isPlaying ? "Pause video" : "Resume video"}
        className="absolute inset-0"
        onPress={toggle}
      >
        {!isPlaying && durationSec > 0 && <PlayMark />}
      </Touchable>
    </>
  );
}
