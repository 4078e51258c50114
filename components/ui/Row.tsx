import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text, type Tone } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface RowProps extends TouchableProps {
  icon: IconName;
  hint?: string;
  tone?: Tone;
  /** What ends the row. By default it is a chevron. */
  trailing?: ReactNode;
}

/** One tappable line of a `Group`. */
export function Row({
  icon,
  hint,
  tone = "accent",
  trailing = <Icon name="chevron-forward" size={18} />,
  className = "px-5 py-4",
  ...props
}: RowProps): ReactNode {
  return (
    <Touchable
      accessibilityHint={hint}
      className={`flex-row items-center gap-4 ${className}`}
      {...props}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="label" tone={tone === "danger" ? "danger" : "title"} className="text-left">
          {props.label}
        </Text>
        {hint !== undefined && (
          <Text variant="hint" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}
