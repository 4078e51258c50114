import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { BAR_TEXT_SCALE } from "@/components/ui/Header";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Shelf } from "@/db/shelves";
import { useShelfCount } from "@/hooks/feeds/useShelfCount";
import { formatItemCount, formatListCount } from "@/lib/format";

import { shelfLooks } from "./feedLook";

export function ShelfTile({ shelf }: { shelf: Shelf }): ReactNode {
  const navigation = useNavigation();
  const count = useShelfCount(shelf);
  const { label, icon } = shelfLooks[shelf];
  return (
    <Touchable
      label={label}
      accessibilityHint={formatItemCount(count)}
      className="flex-1 gap-2 rounded-3xl border border-line bg-panel px-3.5 py-3"
      onPress={() => navigation.navigate("Shelf", { shelf })}
    >
      <View className="flex-row flex-wrap items-center justify-between">
        <Icon
          name={icon}
          size={22}
          tone={shelf === "attention" && count > 0 ? "warning" : "accent"}
        />
        <Text variant="headline" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {formatListCount(count)}
        </Text>
      </View>
      <Text variant="hint" tone="muted" className="-mr-1" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}
