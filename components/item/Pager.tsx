import { type ReactNode, type Ref, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Easing } from "react-native-reanimated";
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselProps,
  type CarouselRef,
} from "react-native-reanimated-carousel";

export interface PageSize {
  width: number;
  height: number;
}

/** Only one finger moving along the pager turns it. Scrolling, seeking and pinching pass through. */
const swipes = {
  horizontal: (pan: CarouselPanGesture) => pan.maxPointers(1).activeOffsetX([-10, 10]),
  vertical: (pan: CarouselPanGesture) => pan.maxPointers(1).activeOffsetY([-10, 10]),
};

const animation = { type: "timing", duration: 280, easing: Easing.out(Easing.cubic) } as const;

interface Props<Entry> extends Pick<
  CarouselProps<Entry>,
  "data" | "keyExtractor" | "scrollEnabled"
> {
  ref: Ref<CarouselRef>;
  orientation: keyof typeof swipes;
  index: number;
  onTurn: (index: number) => void;
  renderPage: (entry: Entry, index: number, size: PageSize) => ReactNode;
}

/** Fills its parent with one page at a time. Only that page and its two neighbours are mounted. */
export function Pager<Entry>({ index, onTurn, renderPage, ...carousel }: Props<Entry>): ReactNode {
  const windowSize = useWindowDimensions();
  const [measured, setMeasured] = useState<PageSize>();
  const { width, height } = measured ?? windowSize;

  return (
    <View
      className="absolute inset-0 overflow-hidden"
      // A screen that is hidden measures as empty.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setMeasured(layout)}
    >
      <Carousel
        {...carousel}
        defaultIndex={index}
        renderWindowSize={2}
        animation={animation}
        // Left to measure for itself, it keeps a page's first breadth after a rotation.
        style={{ width, height }}
        onConfigurePanGesture={swipes[carousel.orientation]}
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
