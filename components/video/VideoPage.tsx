import { type ReactNode, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Picture } from "@/components/ui/Picture";
import { Touchable } from "@/components/ui/Touchable";
import type { Turn } from "@/hooks/playback/useTurn";
import { useVideoFile } from "@/hooks/playback/useVideoFile";
import { useIsLow } from "@/hooks/ui/useIsLow";

import { Backdrop } from "./Backdrop";
import { CannotPlay } from "./CannotPlay";
import type { Clip, FileClip } from "./clip";
import { DARK_HEADER_HEIGHT } from "./DarkScreen";
import { OfficialPlayer } from "./OfficialPlayer";
import { PlayMark } from "./PlayMark";
import { Shade } from "./Shade";
import { VideoControls } from "./VideoControls";
import { VideoSurface } from "./VideoSurface";

const CONTROLS_STAY_MS = 3000;

/** What the pager tells each of its pages. */
export interface PageState {
  /** Held only by the page that shows. */
  turn: Turn;
  /** Whether a file may have a player. True for the page that shows and the one after it. */
  isLoaded: boolean;
  /** The user tapped this video or paged to it, so an official player may load. */
  isAsked: boolean;
  showsControls: boolean;
  setShowsControls: (showsControls: boolean) => void;
  /** The room to leave for the tab pill or the home bar. */
  spaceBelow: number;
}

interface Props<Shown = Clip> extends PageState {
  clip: Shown;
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

function LoadedFile(props: Props<FileClip>) {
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
          <Footer spaceBelow={spaceBelow}>
            {!isLow && caption}
            <VideoControls video={video} />
          </Footer>
        </Shade>
      )}
    </>
  );
}

function WithoutFile({ clip, turn, isAsked }: Props) {
  if (clip.plays !== "online")
    return <CannotPlay reason="notKept" originalUrl={clip.originalUrl} />;
  if (turn.isHeld && isAsked) return <OfficialPlayer clip={clip} />;
  return (
    <Touchable label="Play" className="flex-1" onPress={turn.take}>
      <Poster path={clip.posterPath} />
      <PlayMark />
    </Touchable>
  );
}

/** Nothing may cover an official player, and the room around it is where a swipe can start. */
function FramedPage(props: Props) {
  const { top, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isLow = useIsLow();
  return (
    <View className="flex-1 gap-3" style={{ paddingTop: top + DARK_HEADER_HEIGHT }}>
      <View className="flex-1 justify-center" style={{ paddingLeft: left, paddingRight: right }}>
        <View className="min-h-[200px] shrink" style={{ height: width * (9 / 16) }}>
          <WithoutFile {...props} />
        </View>
      </View>
      <Footer spaceBelow={props.spaceBelow + 12}>{!isLow && props.caption}</Footer>
    </View>
  );
}

/** One video, filling the screen. */
export function VideoPage(props: Props): ReactNode {
  const { clip, isLoaded } = props;
  return (
    <>
      <Backdrop posterPath={clip.posterPath} />
      {clip.plays !== "file" && <FramedPage {...props} />}
      {clip.plays === "file" &&
        (isLoaded ? <LoadedFile {...props} clip={clip} /> : <Poster path={clip.posterPath} />)}
    </>
  );
}
