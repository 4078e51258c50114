import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
  icon: IconName;
  /** With it the chip is a checkbox, and without it a button. */
  isChosen?: boolean;
}

export function Chip({ icon, isChosen, ...props }: Props): ReactNode {
  const tone = isChosen ? "accent" : "muted";
  const surface = isChosen ? "border-accent bg-accentTint" : "border-edge bg-control";
  return (
    <Touchable
      role={isChosen === undefined ? "button" : "checkbox"}
      aria-checked={isChosen}
      className="min-h-11 max-w-full justify-center py-1"
      {...props}
    >
      <View className={`flex-row items-center gap-1.5 rounded-xl border px-3 py-[7px] ${surface}`}>
        <Icon name={isChosen ? "checkmark" : icon} size={16} tone={tone} />
        <Text variant="smallBold" tone={tone} numberOfLines={1} className="shrink">
          {props.label}
        </Text>
      </View>
    </Touchable>
  );
}
