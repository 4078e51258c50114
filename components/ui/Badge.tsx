import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { surfaces } from "./IconTile";
import { Text, type Tone } from "./Text";

interface Props {
  label: string;
  icon?: IconName;
  /** "onFill" is for a badge over a picture. */
  tone?: Tone;
}

export function Badge({ label, icon, tone = "onFill" }: Props): ReactNode {
  return (
    <View
      className={`shrink flex-row items-center gap-1 self-start rounded-lg px-2 py-1 ${surfaces[tone]}`}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
