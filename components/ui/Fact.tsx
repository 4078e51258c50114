import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text, type Tone } from "./Text";

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  /** Replaces the padding that it has as a row of a `Group`. */
  className?: string;
}

/** Looks like a `Row`, but only tells. */
export function Fact({
  icon,
  tone = "muted",
  title,
  detail,
  className = "px-5 py-4",
}: Props): ReactNode {
  return (
    <View accessible className={`flex-row gap-4 ${className}`}>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}
