import type { ReactNode } from "react";

import { Icon, type IconName } from "./Icon";
import { Text, type Tone } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const looks = {
  primary: { surface: "bg-accentFill", tone: "onFill" },
  danger: { surface: "bg-dangerFill", tone: "onFill" },
  solid: { surface: "bg-solid", tone: "onFill" },
  secondary: { surface: "border border-edge bg-control", tone: "title" },
  tinted: { surface: "bg-accentTint", tone: "accent" },
  plain: { surface: "", tone: "accent" },
  quiet: { surface: "", tone: "muted" },
} satisfies Record<string, { surface: string; tone: Tone }>;

interface Props extends TouchableProps {
  look?: keyof typeof looks;
  icon?: IconName;
  isCompact?: boolean;
}

export function Button({
  look = "primary",
  icon,
  isCompact,
  className = "",
  ...props
}: Props): ReactNode {
  const { surface, tone } = looks[look];
  const size = isCompact ? "min-h-11 px-4" : "min-h-14 px-6";
  return (
    <Touchable
      haptic="medium"
      className={`flex-row items-center justify-center gap-2 rounded-2xl py-2 ${size} ${surface} ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="button" tone={tone} className="shrink text-center">
        {props.label}
      </Text>
    </Touchable>
  );
}
