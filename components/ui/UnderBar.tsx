import { BlurTargetView } from "expo-blur";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";

import { BlurTargetContext } from "@/context/ChromeContext";

/** Content with a frosted bar that floats over it. The bar places itself. */
export function UnderBar({ bar, children }: { bar: ReactNode; children: ReactNode }): ReactNode {
  const content = useRef<View>(null);
  return (
    <View className="flex-1 bg-page">
      <BlurTargetView ref={content} style={{ flex: 1 }}>
        {children}
      </BlurTargetView>
      {/* Last, because a blur view looks for its target once, as it mounts. */}
      <BlurTargetContext value={content}>{bar}</BlurTargetContext>
    </View>
  );
}
