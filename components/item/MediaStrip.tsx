import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useIsWide } from "@/hooks/useIsWide";

import { isViewable, type MediaOwner, MediaTile, type Slide } from "./MediaTile";
import { SlideFrame } from "./SlideFrame";

const GAP = 8;

interface Props extends MediaOwner {
  media: Slide[];
  height: number;
}

/** One slide spans the column. Several are squares that snap sideways. */
export function MediaStrip({ media, height: phoneHeight, ...owner }: Props): ReactNode {
  const height = useIsWide() ? phoneHeight * 1.5 : phoneHeight;
  const slides = media.filter(isViewable);
  const tiles = slides.map((slide, index) => (
    <View
      key={index}
      className={`overflow-hidden ${height < 200 ? "rounded-xl" : "rounded-3xl"}`}
      // An official player makes its tile higher.
      style={{ minHeight: height, width: slides.length > 1 ? height : undefined }}
    >
      <MediaTile slide={slide} {...owner} />
    </View>
  ));
  if (slides.length <= 1) return tiles;
  return (
    <SlideFrame>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={height + GAP}
        decelerationRate="fast"
        contentContainerStyle={{ gap: GAP }}
      >
        {tiles}
      </ScrollView>
    </SlideFrame>
  );
}
