import type { ReactNode } from "react";
import { View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { useLocalDetails } from "@/hooks/localFeeds/useLocalDetails";
import { formatBytes, formatDate } from "@/lib/format";
import type { LocalEntry } from "@/services/localFeeds/scan";

const looks = {
  image: { icon: "image-outline", name: "Photo" },
  video: { icon: "videocam-outline", name: "Video" },
} as const;

/** A file's name, date and size. It is as high before the details arrive as after. */
export function FileCaption({ entry }: { entry: LocalEntry }): ReactNode {
  const { modifiedAt, size } = useLocalDetails(entry) ?? {};
  const { icon, name } = looks[entry.type];
  const facts = [name, modifiedAt && formatDate(modifiedAt), size && formatBytes(size)];
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone="accent" />
      <View className="flex-1">
        <Text variant="name" numberOfLines={1} ellipsizeMode="middle">
          {entry.name}
        </Text>
        <Text variant="hint" tone="muted" numberOfLines={1}>
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </View>
    </View>
  );
}
