import { BlurView } from "expo-blur";
import { type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { BlurTargetContext } from "@/context/ChromeContext";
import { useAppearance } from "@/hooks/ui/useAppearance";

/** Frosted glass that fills its parent, behind the parent's other children. */
export function Frost(): ReactNode {
  const { scheme } = useAppearance();
  const target = use(BlurTargetContext);
  return (
    <View className="pointer-events-none absolute inset-0">
      <BlurView
        intensity={85}
        tint={scheme}
        blurTarget={target}
        blurMethod={target ? "dimezisBlurViewSdk31Plus" : "none"}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 bg-bar" />
    </View>
  );
}
