import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import type { FilePlayer } from "@/hooks/playback/useFilePlayer";

import { MuteButton } from "./MuteButton";
import { SeekBar } from "./SeekBar";

export function VideoControls({ video }: { video: FilePlayer }): ReactNode {
  return (
    <View className="-mx-3 flex-row items-center gap-1">
      <IconButton
        isBare
        tone="onFill"
        icon={video.isPlaying ? "pause" : "play"}
        label={video.isPlaying ? "Pause" : "Play"}
        onPress={video.toggle}
      />
      <SeekBar file={video} />
      <MuteButton isBare />
    </View>
  );
}
