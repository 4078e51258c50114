import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";

/** The sign in the middle of a video that is not playing. */
export function PlayMark(): ReactNode {
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View className="h-14 w-14 items-center justify-center rounded-avatar border border-white/20 bg-shade pl-1">
        <Icon name="play" size={26} tone="onFill" />
      </View>
    </View>
  );
}
