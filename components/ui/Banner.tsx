import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { surfaces } from "./IconTile";
import { Spinner } from "./Spinner";
import { Text, type Tone } from "./Text";

interface Props {
  icon: IconName | "spinner";
  tone: Tone;
  title: string;
  message?: string | null;
  /** A button at the far end, or below when large text leaves no room there. */
  children?: ReactNode;
}

/** A tinted strip that tells how something stands. */
export function Banner({ icon, tone, title, message, children }: Props): ReactNode {
  return (
    <View
      className={`flex-row flex-wrap items-center gap-x-3 rounded-2xl pl-4 pr-2 ${surfaces[tone]}`}
    >
      {icon === "spinner" ? <Spinner label={title} /> : <Icon name={icon} tone={tone} />}
      <View className="shrink grow basis-28 py-3">
        <Text variant="smallBold" tone={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="hint" tone="body">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View className="ml-auto">{children}</View> : null}
    </View>
  );
}
