import type { ReactNode } from "react";
import { Text, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";

const looks = {
  action: { surface: "bg-accentTint", tone: "accent", ink: "text-accent" },
  on: { surface: "bg-accentFill", tone: "onFill", ink: "text-onFill" },
  off: { surface: "bg-control border border-edge", tone: "muted", ink: "text-muted" },
} as const;

/** An icon, or a character where Ionicons has none. */
export interface ToolFace {
  icon?: IconName;
  glyph?: string;
  glyphClass?: string;
}

interface Props extends TouchableProps, ToolFace {
  /** Makes the button a toggle. */
  isOn?: boolean;
}

export function ToolButton({ icon, glyph, glyphClass, isOn, ...props }: Props): ReactNode {
  const isToggle = isOn !== undefined;
  const { surface, tone, ink } = isToggle ? looks[isOn ? "on" : "off"] : looks.action;
  return (
    <Touchable
      role={isToggle ? "checkbox" : "button"}
      aria-checked={isOn}
      className="h-11 w-11 p-0.5"
      {...props}
    >
      <View className={`flex-1 items-center justify-center rounded-xl ${surface}`}>
        {icon ? (
          <Icon name={icon} tone={tone} />
        ) : (
          <Text aria-hidden allowFontScaling={false} className={`${ink} ${glyphClass}`}>
            {glyph}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
