import { type ReactNode, useRef } from "react";
import { Pressable, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import type { Turn } from "@/hooks/playback/useTurn";
import { useVideoFile } from "@/hooks/playback/useVideoFile";
import { useOutOfSight } from "@/hooks/ui/useOutOfSight";

import { Backdrop } from "./Backdrop";
import { CannotPlay } from "./CannotPlay";
import type { FileClip, OnlineClip } from "./clip";
import { Dark } from "./Dark";
import { MuteButton } from "./MuteButton";
import { OfficialPlayer } from "./OfficialPlayer";
import { OriginalButton } from "./OriginalButton";
import { SeekBar } from "./SeekBar";
import { Shade } from "./Shade";
import { VideoSurface } from "./VideoSurface";

const fullScreen = { icon: "expand", label: "Full screen", tone: "onFill" } as const;

interface Props<Playable> {
  clip: Playable;
  turn: Turn;
  onExpand: () => void;
}

function FromFile({ clip, turn, onExpand }: Props<FileClip>) {
  const video = useVideoFile(clip.uri, turn);
  if (video.hasFailed) return <CannotPlay reason="unreadable" originalUrl={clip.originalUrl} />;
  return (
    <>
      <Backdrop posterPath={clip.posterPath} />
      <VideoSurface video={video} />
      <View className="absolute right-2 top-2 flex-row">
        <MuteButton />
        <IconButton {...fullScreen} onPress={onExpand} />
      </View>
      <Shade edge="bottom" className="flex-row pl-4 pr-5">
        <SeekBar isCompact file={video} />
      </Shade>
    </>
  );
}

/** Our buttons stay beneath an official player, since its terms forbid covering it. */
function Online({ clip, onExpand }: Omit<Props<OnlineClip>, "turn">) {
  return (
    <>
      <OfficialPlayer clip={clip} />
      <View className="flex-row items-center bg-control pl-4 pr-1">
        <Text variant="caption" tone="body" numberOfLines={1} className="flex-1">
          {clip.platform}
        </Text>
        <OriginalButton clip={clip} />
        <IconButton isBare {...fullScreen} onPress={onExpand} />
      </View>
    </>
  );
}

/** A video playing in its tile. It is mounted only while the tile has the turn. */
export function InlinePlayer({ clip, turn, onExpand }: Props<FileClip | OnlineClip>): ReactNode {
  const box = useRef<View>(null);
  useOutOfSight(box, turn.giveUp);
  return (
    // Takes the touches that the card around it would otherwise open on.
    <Pressable
      ref={box}
      accessible={false}
      tabIndex={-1}
      // YouTube's player needs 200 points of height, and our buttons 44.
      className={`flex-1 ${clip.plays === "online" ? "min-h-[244px]" : ""}`}
    >
      <Dark>
        {clip.plays === "file" ? (
          <FromFile key={clip.uri} clip={clip} turn={turn} onExpand={onExpand} />
        ) : (
          <Online clip={clip} onExpand={onExpand} />
        )}
      </Dark>
    </Pressable>
  );
}
