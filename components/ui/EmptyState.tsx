import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

/** In a lower window the icon would push the words out of sight. */
const HEIGHT_FOR_ICON = 640;

interface Props {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  const hasIcon = useWindowDimensions().height >= HEIGHT_FOR_ICON;
  return (
    <View
      className={`w-full max-w-dialog items-center gap-7 self-center px-5 ${hasIcon && !children ? "pt-24" : "pt-8"}`}
    >
      {hasIcon && (
        <View className="h-24 w-24 items-center justify-center rounded-hero border border-edge bg-control">
          <Icon name={icon} size={42} tone="accent" />
        </View>
      )}
      <View className="max-w-64 gap-2">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
