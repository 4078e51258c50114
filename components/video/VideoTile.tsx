import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { shortName } from "@/components/item/itemLook";
import type { MediaOwner } from "@/components/item/MediaTile";
import type { Slide } from "@/components/item/slides";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Picture } from "@/components/ui/Picture";
import { useOpenLink } from "@/hooks/app/useOpenLink";
import { useFileUri } from "@/hooks/data/useFileUri";
import { useItem } from "@/hooks/item/useItem";
import { formatDuration } from "@/lib/format";

import { type Clip, clipOf } from "./clip";
import { PlayableTile } from "./PlayableTile";

const whereabouts = {
  file: { icon: "checkmark-circle", label: "On device" },
  online: { icon: "globe-outline", label: "Plays online" },
  nowhere: { icon: "videocam-off-outline", label: "Cover only" },
} as const;

function Cover({ video: { posterPath, durationSec }, clip }: { video: Slide; clip: Clip }) {
  return (
    <>
      <Picture source={posterPath} fallback={null} className="flex-1 bg-accentTint" />
      <View className="absolute inset-x-3 bottom-3 flex-row flex-wrap-reverse justify-between gap-1">
        <Badge {...whereabouts[clip.plays]} />
        {durationSec ? <Badge label={formatDuration(durationSec)} /> : null}
      </View>
    </>
  );
}

/** A saved video in a card or gallery. It fills its parent. */
export function VideoTile({ video, itemId, feedId }: MediaOwner & { video: Slide }): ReactNode {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const uriOf = useFileUri();
  const item = useItem(itemId);
  if (!item) return null;

  const clip = clipOf(item, video, uriOf);
  const cover = <Cover video={video} clip={clip} />;
  if (clip.plays === "nowhere") {
    const { originalUrl } = clip;
    return (
      <View className="flex-1">
        {cover}
        {originalUrl !== null && (
          <View className="absolute inset-0 items-center justify-center p-2">
            <Button
              isCompact
              look="solid"
              label="Open original"
              onPress={() => openLink(originalUrl)}
            />
          </View>
        )}
      </View>
    );
  }
  return (
    <PlayableTile
      name={video.alt ?? shortName(item)}
      hint={whereabouts[clip.plays].label}
      clip={clip}
      onExpand={() => navigation.navigate("Videos", { itemId, feedId, path: video.localPath })}
    >
      {cover}
    </PlayableTile>
  );
}
