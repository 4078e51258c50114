import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

const fade = ["#000000B3", "#0000008C", "#00000000"] as const;

/** Lays controls along one edge of a picture, and darkens it there so that they can be read. */
export function Shade({
  edge,
  children,
  ...props
}: ViewProps & { edge: "top" | "bottom" }): ReactNode {
  const isTop = edge === "top";
  return (
    <View
      pointerEvents="box-none"
      className={`absolute inset-x-0 ${isTop ? "top-0 pb-6" : "bottom-0 pt-6"}`}
    >
      <LinearGradient
        pointerEvents="none"
        colors={fade}
        locations={[0, 0.6, 1]}
        start={{ x: 0, y: isTop ? 0 : 1 }}
        end={{ x: 0, y: isTop ? 1 : 0 }}
        style={StyleSheet.absoluteFill}
      />
      <View pointerEvents="box-none" {...props}>
        {children}
      </View>
    </View>
  );
}
