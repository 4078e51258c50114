import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { CannotPlay } from "@/components/video/CannotPlay";
import { clipAt, type OnlineClip } from "@/components/video/clip";
import { OfficialPlayer } from "@/components/video/OfficialPlayer";
import type { ShownItem } from "@/db/shownItems";
import { useFileUri } from "@/hooks/data/useFileUri";
import { useTurn } from "@/hooks/playback/useTurn";

import { AudioPlayer } from "./AudioPlayer";

function OnlineEpisode({ clip }: { clip: OnlineClip }) {
  const turn = useTurn();
  if (!turn.isHeld) return <Button icon="play" label="Play online" onPress={turn.take} />;
  return (
    <View className="h-44 overflow-hidden rounded-xl">
      {/* The screen has its own "Open original". */}
      <OfficialPlayer clip={{ ...clip, originalUrl: null }} />
    </View>
  );
}

/** Plays the kept recording, or else offers the platform's own player. */
export function EpisodePlayer({ item }: { item: ShownItem }): ReactNode {
  const uriOf = useFileUri();
  const recording = item.media.find(({ type }) => type === "audio" || type === "video");
  const clip = clipAt(item, recording?.localPath ?? null, uriOf);

  if (clip.plays === "file") return <AudioPlayer key={clip.uri} item={item} uri={clip.uri} />;
  if (clip.plays === "online") return <OnlineEpisode clip={clip} />;
  return item.status !== "pending" && <CannotPlay reason="notKept" originalUrl={null} />;
}
