import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export function PageFooter({
  spaceBelow,
  children,
}: {
  spaceBelow: number;
  children: ReactNode;
}): ReactNode {
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={{ paddingBottom: spaceBelow, paddingLeft: left, paddingRight: right }}>
      <View className="w-full max-w-column gap-1 self-center px-5">{children}</View>
    </View>
  );
}
