import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Picture } from "@/components/ui/Picture";
import { Touchable } from "@/components/ui/Touchable";
import { localClip } from "@/components/video/clip";
import { PlayableTile } from "@/components/video/PlayableTile";
import { useVideoStill } from "@/hooks/localFeeds/useVideoStill";
import type { LocalEntry } from "@/services/localFeeds/scan";

import { FileCaption } from "./FileCaption";

interface Props {
  entry: LocalEntry;
  feedId: string;
}

function LocalPhoto({ entry: { uri, name }, feedId }: Props) {
  const navigation = useNavigation();
  return (
    <Touchable
      label={`Photo: ${name}`}
      className="flex-1"
      onPress={() => navigation.navigate("Photos", { feedId, startAt: uri })}
    >
      <Picture source={{ uri }} className="flex-1 bg-inset" />
    </Touchable>
  );
}

function LocalVideo({ entry: { uri, name }, feedId }: Props) {
  const navigation = useNavigation();
  const still = useVideoStill(uri);
  return (
    <PlayableTile
      name={name}
      clip={localClip(uri)}
      onExpand={() => navigation.navigate("Videos", { feedId, startAt: uri })}
    >
      <View className="flex-1 bg-accentTint">
        {still && <Image source={still} transition={200} style={{ flex: 1 }} />}
      </View>
    </PlayableTile>
  );
}

/** A file in a local feed. It has no menu, since the file is only ever read. */
export function LocalCard({ entry, feedId }: Props): ReactNode {
  const Media = entry.type === "video" ? LocalVideo : LocalPhoto;
  return (
    <View role="article" className="gap-3 rounded-3xl border border-line bg-card p-3">
      <FileCaption entry={entry} />
      <View className="aspect-[1.25] w-full overflow-hidden rounded-2xl">
        {/* The list reuses cards. The key keeps one file's playback from the next. */}
        <Media key={entry.uri} entry={entry} feedId={feedId} />
      </View>
    </View>
  );
}
