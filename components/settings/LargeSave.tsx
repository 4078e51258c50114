import type { ReactNode } from "react";
import { View } from "react-native";

import { kindLooks, shortName, sourceName } from "@/components/item/itemLook";
import { Icon } from "@/components/ui/Icon";
import { Picture } from "@/components/ui/Picture";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useItem } from "@/hooks/item/useItem";
import { useOpenItem } from "@/hooks/item/useOpenItem";
import { useRemoveMedia } from "@/hooks/settings/useRemoveMedia";
import { useIsTextLarge } from "@/hooks/ui/useIsTextLarge";
import { formatBytes } from "@/lib/format";

export function LargeSave({ id }: { id: string }): ReactNode {
  const item = useItem(id);
  const openItem = useOpenItem();
  const removeMedia = useRemoveMedia();
  const isTextLarge = useIsTextLarge();
  if (!item) return null;

  const name = shortName(item);
  const hasRemovableMedia = item.kind !== "ownPost" && item.mediaMode === "full";
  return (
    <View className={`pr-4 ${isTextLarge ? "" : "flex-row items-center gap-2"}`}>
      <Touchable
        label={name}
        className={`flex-row items-center gap-4 py-3 pl-5 ${isTextLarge ? "" : "flex-1"}`}
        onPress={() => openItem(item)}
      >
        <Picture
          source={item.contentWarning ? null : item.thumbnailPath}
          fallback={<Icon name={kindLooks[item.kind].icon} tone="accent" />}
          className="h-12 w-12 rounded-2xl bg-accentTint"
        />
        <View className="flex-1">
          <Text variant="smallBold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="hint" tone="muted" numberOfLines={1}>
            {formatBytes(item.bytes)} · {sourceName(item)}
          </Text>
        </View>
      </Touchable>
      {hasRemovableMedia && (
        <Touchable
          label={`Remove media from ${name}`}
          className={`min-h-11 justify-center rounded-2xl bg-accentTint px-3 ${isTextLarge ? "mb-4 ml-5" : ""}`}
          onPress={() => removeMedia(id)}
        >
          <Text variant="count" tone="accent" className="text-center">
            {isTextLarge ? "Remove media" : "Remove\nmedia"}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
