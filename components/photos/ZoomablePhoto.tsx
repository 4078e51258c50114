import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import type { PageSize } from "@/components/item/Pager";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useZoom, type ZoomControl } from "@/hooks/ui/useZoom";

export interface Photo {
  uri: string;
  alt: string | null;
}

function Unreadable() {
  return (
    <View className="flex-1 items-center justify-center gap-2.5">
      <Icon name="image-outline" size={28} />
      <Text variant="smallBold">{"This photo can't be shown"}</Text>
    </View>
  );
}

export function ZoomablePhoto({
  photo,
  frame,
  ...zoom
}: ZoomControl & { photo: Photo; frame: PageSize }): ReactNode {
  const [size, setSize] = useState<PageSize>();
  const [isBroken, setBroken] = useState(false);
  const { gesture, style } = useZoom(frame, size ?? frame, zoom);
  if (isBroken) return <Unreadable />;

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={photo.alt ?? "Photo"} className="flex-1">
        <Animated.View pointerEvents="none" style={[{ flex: 1 }, style]}>
          <Image
            source={{ uri: photo.uri }}
            accessibilityLabel=""
            contentFit="contain"
            // A disk cache would keep copies of locked, deleted and local pictures.
            cachePolicy="memory"
            // Every pixel is decoded only for the photo that is zoomed.
            allowDownscaling={!zoom.isZoomed}
            style={{ flex: 1 }}
            onLoad={({ source: { width, height } }) => setSize({ width, height })}
            onError={() => setBroken(true)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
