import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/** Dark enough behind the controls for white text over a white picture. It fades out beyond them. */
const colors = ["#000000BF", "#00000099", "#00000033", "#00000000"] as const;
const locations = [0, 0.55, 0.82, 1] as const;

/** Lays controls along one edge of a picture, and darkens it there so that they can be read. */
export function Shade({ edge, ...props }: ViewProps & { edge: "top" | "bottom" }): ReactNode {
  const isTop = edge === "top";
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0" style={{ [edge]: 0 }}>
      <LinearGradient
        pointerEvents="none"
        colors={colors}
        locations={locations}
        start={{ x: 0, y: isTop ? 0 : 1 }}
        end={{ x: 0, y: isTop ? 1 : 0 }}
        style={{ position: "absolute", [edge]: 0, width: "100%", height: "160%" }}
      />
      <View pointerEvents="box-none" {...props} />
    </View>
  );
}
