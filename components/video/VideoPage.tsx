import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { Picture } from "@/components/ui/Picture";
import { Touchable } from "@/components/ui/Touchable";
import { useIsLow } from "@/hooks/useIsLow";
import type { Turn } from "@/hooks/useTurn";
import { useVideoFile } from "@/hooks/useVideoFile";

import { CannotPlay } from "./CannotPlay";
import type { Clip, FileClip } from "./clip";
import { DARK_HEADER_HEIGHT } from "./DarkScreen";
import { MuteButton } from "./MuteButton";
import { OfficialPlayer } from "./OfficialPlayer";
import { PlayMark } from "./PlayMark";
import { SeekBar } from "./SeekBar";
import { Shade } from "./Shade";
import { VideoSurface } from "./VideoSurface";

/** What the pager tells each of its pages. */
export interface PageState {
  /** Held only by the page that shows. */
  turn: Turn;
  /** Whether a file may have a player. True for the page that shows and the one after it. */
  isLoaded: boolean;
  /** The user tapped this video or paged to it, so an official player may load. */
  isAsked: boolean;
  /** The room to leave for the tab pill or the home bar. */
  spaceBelow: number;
}

interface Props<Shown = Clip> extends PageState {
  clip: Shown;
  posterPath: string | null;
  caption: ReactNode;
}

function Footer({ spaceBelow, children }: { spaceBelow: number; children: ReactNode }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={{ paddingBottom: spaceBelow, paddingLeft: left, paddingRight: right }}>
      <View className="w-full max-w-column gap-1 self-center px-5">{children}</View>
    </View>
  );
}

function Poster({ path }: { path: string | null }) {
  return <Picture source={path} fit="contain" fallback={null} className="absolute inset-0" />;
}

function LoadedFile({ clip, turn, posterPath, caption, spaceBelow }: Props<FileClip>) {
  const video = useVideoFile(clip.uri, turn);
  const isLow = useIsLow();
  return (
    <>
      {video.hasFailed ? (
        <CannotPlay reason="unreadable" originalUrl={clip.originalUrl} />
      ) : (
        <>
          {video.durationSec === 0 && <Poster path={posterPath} />}
          <VideoSurface video={video} />
        </>
      )}
      <Shade edge="bottom">
        <Footer spaceBelow={spaceBelow}>
          {!(isLow && video.isPlaying) && caption}
          <View className="-mx-3 flex-row items-center gap-1">
            <IconButton
              isBare
              tone="onFill"
              icon={video.isPlaying ? "pause" : "play"}
              label={video.isPlaying ? "Pause" : "Play"}
              disabled={video.hasFailed}
              onPress={video.toggle}
            />
            <SeekBar file={video} />
            <MuteButton isBare />
          </View>
        </Footer>
      </Shade>
    </>
  );
}

function WithoutFile({ clip, turn, isAsked, posterPath }: Props) {
  if (clip.plays !== "online")
    return <CannotPlay reason="notKept" originalUrl={clip.originalUrl} />;
  if (turn.isHeld && isAsked) return <OfficialPlayer clip={clip} />;
  return (
    <Touchable label="Play" className="flex-1" onPress={turn.take}>
      <Poster path={posterPath} />
      <PlayMark />
    </Touchable>
  );
}

/** One video, filling the screen. */
export function VideoPage(props: Props): ReactNode {
  const { clip, isLoaded, posterPath, caption, spaceBelow } = props;
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isLow = useIsLow();
  if (clip.plays === "file") {
    return isLoaded ? <LoadedFile {...props} clip={clip} /> : <Poster path={posterPath} />;
  }
  // Nothing may cover an official player, and the room around it is where a swipe can start.
  return (
    <View className="flex-1 gap-2" style={{ paddingTop: top + DARK_HEADER_HEIGHT }}>
      <View className="flex-1 justify-center">
        <View className="max-h-full min-h-[200px] w-full" style={{ height: width * (9 / 16) }}>
          <WithoutFile {...props} />
        </View>
      </View>
      <Footer spaceBelow={spaceBelow + 8}>{!isLow && caption}</Footer>
    </View>
  );
}
