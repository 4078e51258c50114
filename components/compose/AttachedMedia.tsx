import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Picture } from "@/components/ui/Picture";
import { Spinner } from "@/components/ui/Spinner";
import { formatDuration } from "@/lib/format";
import type { Media } from "@/lib/item";

import { RemoveBadge } from "./RemoveBadge";

const TILE = "h-20 w-20 rounded-lg border border-edge bg-control";

function Tile({ asset: { type, localPath, posterPath, durationSec } }: { asset: Media }) {
  if (type === "image") return <Picture source={localPath} className={TILE} />;
  return (
    <View>
      <Picture source={posterPath} fallback={null} className={TILE} />
      <View className="absolute inset-x-1 bottom-1">
        <Badge icon="play" label={durationSec ? formatDuration(durationSec) : "Video"} />
      </View>
    </View>
  );
}

interface Props {
  media: Media[];
  isAttaching: boolean;
  onRemove: (asset: Media) => void;
}

export function AttachedMedia({ media, isAttaching, onRemove }: Props): ReactNode {
  if (media.length === 0 && !isAttaching) return null;
  return (
    <View className="-mr-2 flex-row flex-wrap items-end">
      {media.map((asset, index) => (
        <RemoveBadge
          key={asset.localPath}
          label={`Remove ${asset.type === "video" ? "video" : "photo"} ${index + 1}`}
          onPress={() => onRemove(asset)}
        >
          <Tile asset={asset} />
        </RemoveBadge>
      ))}
      {isAttaching && (
        <View className={`mt-2 items-center justify-center ${TILE}`}>
          <Spinner label="Attaching" />
        </View>
      )}
    </View>
  );
}
