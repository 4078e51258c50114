import { type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { useVideoFile } from "@/hooks/playback/useVideoFile";
import { useIsLow } from "@/hooks/ui/useIsLow";

import { CannotPlay } from "./CannotPlay";
import type { FileClip } from "./clip";
import { PageFooter } from "./PageFooter";
import type { PageProps } from "./pageState";
import { Poster } from "./Poster";
import { Shade } from "./Shade";
import { VideoControls } from "./VideoControls";
import { VideoSurface } from "./VideoSurface";

const CONTROLS_STAY_MS = 3000;

/** A kept video that reaches every edge, with its caption and controls over it. */
export function FilePage(props: PageProps<FileClip>): ReactNode {
  const { clip, turn, caption, spaceBelow, showsControls, setShowsControls } = props;
  const video = useVideoFile(clip.uri, turn);
  const isLow = useIsLow();

  // On a phone held sideways the controls hide much of the picture, so they leave until a pause.
  useEffect(() => {
    if (!isLow || !video.isPlaying) return;
    const timer = setTimeout(() => setShowsControls(false), CONTROLS_STAY_MS);
    return () => {
      clearTimeout(timer);
      setShowsControls(true);
    };
  }, [isLow, video.isPlaying, setShowsControls]);

  return (
    <>
      {video.hasFailed ? (
        <CannotPlay reason="unreadable" originalUrl={clip.originalUrl} />
      ) : (
        <>
          {video.durationSec === 0 && <Poster path={clip.posterPath} />}
          <VideoSurface video={video} />
        </>
      )}
      {showsControls && (
        <Shade edge="bottom">
          <PageFooter spaceBelow={spaceBelow}>
            {!isLow && caption}
            {video.hasFailed ? <View className="h-2" /> : <VideoControls video={video} />}
          </PageFooter>
        </Shade>
      )}
    </>
  );
}
