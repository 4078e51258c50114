import { BlurView } from "expo-blur";
import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

/** Dims what is behind a sheet or dialog. Screen readers use the Cancel button instead. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      className="absolute inset-0 bg-scrim"
      onPress={() => onPress()}
    >
      <BlurView intensity={20} tint="dark" style={StyleSheet.absoluteFill} />
    </Pressable>
  );
}
