import type { ReactNode } from "react";

import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import type { Tone } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
  icon: IconName;
  tone?: Tone;
  /** The icon alone, with no tile under it. */
  isBare?: boolean;
}

export function IconButton({ icon, tone, isBare, className = "", ...props }: Props): ReactNode {
  return (
    <Touchable className={`h-11 w-11 items-center justify-center ${className}`} {...props}>
      {isBare ? <Icon name={icon} tone={tone} /> : <IconTile icon={icon} tone={tone} />}
    </Touchable>
  );
}
