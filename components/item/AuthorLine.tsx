import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { ShownItem } from "@/db/shownItems";

import { ItemAvatar } from "./ItemAvatar";
import { sourceDetails, sourceName } from "./itemLook";

export function AuthorLine({ item }: { item: ShownItem }): ReactNode {
  const [detail] = sourceDetails(item);
  return (
    <View className="flex-row items-center gap-4">
      <ItemAvatar item={item} size={56} />
      <View className="flex-1 items-start">
        <Text variant="headline" numberOfLines={3} className="max-w-full">
          {sourceName(item)}
        </Text>
        {detail !== undefined && (
          <Text variant="smallBold" tone="accent" numberOfLines={2} className="max-w-full">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}
