import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useFileUri } from "@/hooks/data/useFileUri";

/** A dim blur of a video's poster, which fills the room that the video's shape leaves. */
export function Backdrop({ posterPath }: { posterPath: string | null }): ReactNode {
  const uriOf = useFileUri();
  if (posterPath === null) return null;
  return (
    <Image
      source={{ uri: uriOf(posterPath) }}
      accessibilityLabel=""
      blurRadius={40}
      cachePolicy="memory"
      style={[StyleSheet.absoluteFill, { opacity: 0.35 }]}
    />
  );
}
