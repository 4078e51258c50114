import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useFileUri } from "@/hooks/data/useFileUri";

import { Icon } from "./Icon";

interface Props extends ViewProps {
  /** A kept file's path, or the address of a file in a local feed. Never a remote address. */
  source: string | { uri: string } | null;
  /** Without it, the picture is decoration. */
  alt?: string | null;
  fit?: "cover" | "contain";
  /** Shown when there is no picture, or it cannot be read. */
  fallback?: ReactNode;
}

/** A picture that fills the box that its class or style gives it. */
export function Picture({
  source,
  alt,
  fit = "cover",
  fallback = <Icon name="image-outline" size={28} />,
  className = "",
  ...box
}: Props): ReactNode {
  const uriOf = useFileUri();
  const [brokenUri, setBrokenUri] = useState<string>();
  const uri = typeof source === "string" ? uriOf(source) : source?.uri;

  return (
    <View className={`items-center justify-center overflow-hidden ${className}`} {...box}>
      {uri && uri !== brokenUri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessible={Boolean(alt)}
          accessibilityLabel={alt ?? ""}
          contentFit={fit}
          // A disk cache would keep copies of locked and deleted pictures.
          cachePolicy="memory"
          transition={200}
          style={StyleSheet.absoluteFill}
          onError={() => setBrokenUri(uri)}
        />
      ) : (
        fallback
      )}
    </View>
  );
}
