import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { useIsWide } from "@/hooks/ui/useIsWide";

import { isViewable, type MediaOwner, MediaTile, type Slide } from "./MediaTile";
import { SlideFrame } from "./SlideFrame";

const GAP = 8;
/** A card's margins and avatar, and a glimpse of the next slide. */
const BESIDE_A_SLIDE = 150;

interface Props extends MediaOwner {
  media: Slide[];
  height: number;
}

/** One slide spans the column. Several are squares that snap sideways. */
export function MediaStrip({ media, height: phoneHeight, ...owner }: Props): ReactNode {
  const height = useIsWide() ? phoneHeight * 1.5 : phoneHeight;
  const side = Math.min(height, useWindowDimensions().width - BESIDE_A_SLIDE);
  const slides = media.filter(isViewable);
  const tiles = slides.map((slide, index) => (
    <View
      key={index}
      className={`overflow-hidden ${height < 200 ? "rounded-xl" : "rounded-3xl"}`}
      // An official player makes its tile higher.
      style={slides.length > 1 ? { minHeight: side, width: side } : { minHeight: height }}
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
        snapToInterval={side + GAP}
        decelerationRate="fast"
        contentContainerStyle={{ gap: GAP }}
      >
        {tiles}
      </ScrollView>
    </SlideFrame>
  );
}
