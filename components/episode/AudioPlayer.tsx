import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { CannotPlay } from "@/components/video/CannotPlay";
import { SeekBar } from "@/components/video/SeekBar";
import type { ShownItem } from "@/db/shownItems";
import { useItemActions } from "@/hooks/item/useItemActions";
import { useEpisodePlayer } from "@/hooks/playback/useEpisodePlayer";
import type { FilePlayer } from "@/hooks/playback/useFilePlayer";

import { StayAwake } from "./StayAwake";

function SkipButton({ audio, seconds }: { audio: FilePlayer; seconds: number }) {
  const isBack = seconds < 0;
  return (
    <Touchable
      label={`${isBack ? "Back" : "Forward"} ${Math.abs(seconds)} seconds`}
      className="min-h-12 w-11 items-center justify-center"
      onPress={() => audio.seekTo(audio.positionSec + seconds)}
    >
      <Icon name={isBack ? "play-back" : "play-forward"} size={22} tone="title" />
      <Text variant="count" tone="muted">{`${Math.abs(seconds)}s`}</Text>
    </Touchable>
  );
}

/** The controls of an episode whose audio is kept. */
export function AudioPlayer({ item, uri }: { item: ShownItem; uri: string }): ReactNode {
  const audio = useEpisodePlayer(item, uri);
  const { toggleRead } = useItemActions(item);
  const isPlayed = item.readAt !== null;
  if (audio.hasFailed) return <CannotPlay reason="unreadable" originalUrl={null} />;
  return (
    <View className="gap-1">
      <StayAwake player={audio.player} />
      <View className="flex-row">
        <SeekBar file={audio} />
      </View>
      <View className="w-full max-w-80 flex-row items-center justify-between self-center">
        <Touchable
          label={`Speed, now ${audio.speed}×`}
          className="min-h-11 w-12 items-center justify-center rounded-2xl bg-accentTint"
          onPress={audio.nextSpeed}
        >
          <Text variant="count" tone="accent">{`${audio.speed}×`}</Text>
        </Touchable>
        <SkipButton audio={audio} seconds={-15} />
        <Touchable
          label={audio.isPlaying ? "Pause" : "Play"}
          haptic="medium"
          className="h-16 w-16 items-center justify-center rounded-3xl bg-accentFill"
          onPress={audio.toggle}
        >
          <Icon name={audio.isPlaying ? "pause" : "play"} size={28} tone="onFill" />
        </Touchable>
        <SkipButton audio={audio} seconds={30} />
        <Touchable
          role="checkbox"
          label="Played"
          aria-checked={isPlayed}
          className="min-h-11 w-12 items-center justify-center rounded-2xl bg-accentTint"
          onPress={toggleRead}
        >
          <Icon name={isPlayed ? "checkmark-circle" : "checkmark-circle-outline"} tone="accent" />
        </Touchable>
      </View>
    </View>
  );
}
