import { type ReactNode, type Ref, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { Carousel, type CarouselProps, type CarouselRef } from "react-native-reanimated-carousel";

import { type Orientation, usePageSwipe } from "@/hooks/playback/usePageSwipe";

export interface PageSize {
  width: number;
  height: number;
}

const animation = { type: "timing", duration: 280, easing: Easing.out(Easing.cubic) } as const;

interface Props<Entry> extends Pick<
  CarouselProps<Entry>,
  "data" | "keyExtractor" | "scrollEnabled"
> {
  ref: Ref<CarouselRef>;
  orientation: Orientation;
  index: number;
  onTurn: (index: number) => void;
  renderPage: (entry: Entry, index: number, size: PageSize) => ReactNode;
}

/** Fills its parent with one page at a time. Only that page and its two neighbours are mounted. */
export function Pager<Entry>({ index, onTurn, renderPage, ...carousel }: Props<Entry>): ReactNode {
  const windowSize = useWindowDimensions();
  const [measured, setMeasured] = useState<PageSize>();
  const { width, height } = measured ?? windowSize;
  const swipe = usePageSwipe(
    carousel.orientation,
    carousel.orientation === "vertical" ? height : width,
  );

  return (
    <View
      className="absolute inset-0 overflow-hidden"
      // A screen that is hidden measures as empty.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setMeasured(layout)}
    >
      <Carousel
        {...carousel}
        {...swipe}
        defaultIndex={index}
        renderWindowSize={2}
        animation={animation}
        // Left to measure for itself, it keeps a page's first breadth after a rotation.
        style={{ width, height }}
        onSnapToItem={onTurn}
        renderItem={(page) => (
          <View className="flex-1 overflow-hidden">
            {renderPage(page.item, page.index, { width, height })}
          </View>
        )}
      />
    </View>
  );
}
