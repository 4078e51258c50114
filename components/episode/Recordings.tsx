import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { CannotPlay } from "@/components/video/CannotPlay";
import { SeekBar } from "@/components/video/SeekBar";
import { useFileUri } from "@/hooks/data/useFileUri";
import { useFilePlayer } from "@/hooks/playback/useFilePlayer";
import { useTurn } from "@/hooks/playback/useTurn";
import type { Media } from "@/lib/item";

import { StayAwake } from "./StayAwake";

function Recording({ uri }: { uri: string }) {
  const audio = useFilePlayer(uri, { turn: useTurn() });
  return (
    <View className="flex-row items-center gap-2 rounded-3xl border border-edge bg-inset py-2 pl-2 pr-4">
      {audio.hasFailed ? (
        <CannotPlay reason="unreadable" originalUrl={null} />
      ) : (
        <>
          <StayAwake player={audio.player} />
          <IconButton
            tone="accent"
            icon={audio.isPlaying ? "pause" : "play"}
            label={audio.isPlaying ? "Pause audio" : "Play audio"}
            onPress={audio.toggle}
          />
          <SeekBar file={audio} />
        </>
      )}
    </View>
  );
}

/** A small player for each of a post's kept recordings. Without one it draws nothing. */
export function Recordings({ media }: { media: Media[] }): ReactNode {
  const uriOf = useFileUri();
  return media.map(
    ({ type, localPath }) =>
      type === "audio" &&
      localPath !== null && <Recording key={localPath} uri={uriOf(localPath)} />,
  );
}
