import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import type { Tone } from "./Text";

const control = "border border-edge bg-control";

/** The surface that goes under each tone of text or icon. */
export const surfaces: Record<Tone, string> = {
  title: control,
  body: control,
  muted: control,
  accent: "bg-accentTint",
  danger: "bg-dangerTint",
  warning: "bg-warningTint",
  success: "bg-successTint",
  onFill: "bg-shade",
};

export function IconTile({ icon, tone = "muted" }: { icon: IconName; tone?: Tone }): ReactNode {
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-2xl ${surfaces[tone]}`}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}
