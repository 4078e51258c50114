import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  tiles: { icon: IconName; label: string; onPress: () => void }[];
}

/** A few quick actions, side by side in a `Sheet`. */
export function SheetTiles({ tiles }: Props): ReactNode {
  return (
    <View className="flex-row gap-2">
      {tiles.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          label={label}
          haptic="medium"
          className="flex-1 items-center gap-1.5 rounded-row bg-accentTint px-2 py-4"
          onPress={onPress}
        >
          <Icon name={icon} size={24} tone="accent" />
          <Text variant="count" tone="accent" className="text-center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
