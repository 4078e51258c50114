import type { ReactNode } from "react";
import { View } from "react-native";

import { ItemAvatar } from "@/components/item/ItemAvatar";
import { shortName, sourceDetails, sourceName } from "@/components/item/itemLook";
import { SavedText } from "@/components/item/SavedText";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ShownItem } from "@/db/shownItems";
import { useOpenItem } from "@/hooks/item/useOpenItem";

import type { Clip } from "./clip";
import { OriginalButton } from "./OriginalButton";

/** Whose video it is and what they said of it. The author leads to the whole post. */
export function ItemCaption({ item, clip }: { item: ShownItem; clip: Clip }): ReactNode {
  const open = useOpenItem();
  const name = sourceName(item);
  const details = sourceDetails(item).join(" · ");
  return (
    <View className="gap-2">
      <View className="-mr-3 flex-row items-center">
        <Touchable
          label={`Open ${shortName(item)}`}
          accessibilityHint={`From ${name}`}
          className="min-h-11 flex-1 flex-row items-center gap-3"
          onPress={() => open(item)}
        >
          <ItemAvatar item={item} size={40} />
          <View className="flex-1">
            <Text variant="name" numberOfLines={1}>
              {name}
            </Text>
            <SavedText text={details} variant="hint" tone="body" numberOfLines={1} />
          </View>
        </Touchable>
        {clip.plays === "online" && <OriginalButton clip={clip} />}
      </View>
      <SavedText text={item.title ?? item.text} numberOfLines={2} />
    </View>
  );
}
