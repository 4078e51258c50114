import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import { Carousel, type CarouselRef } from "react-native-reanimated-carousel";

import { MediaTile, type Slide } from "./MediaTile";
import { SlideButtons } from "./SlideButtons";

/** The first slide's shape, but never a sliver or a tower. */
function aspectOf({ width, height, type }: Slide): number {
  const usual = type === "video" ? 1.4 : 1;
  return Math.min(1.4, Math.max(0.8, width && height ? width / height : usual));
}

/** An item's photos and videos on its own screen, swiped one at a time. */
export function Gallery({ itemId, slides }: { itemId: string; slides: Slide[] }): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(0);
  const [first] = slides;
  if (!first) return null;

  return (
    <View>
      <View
        className="w-full overflow-hidden rounded-group bg-inset"
        style={{ aspectRatio: aspectOf(first) }}
      >
        {slides.length === 1 ? (
          <MediaTile itemId={itemId} slide={first} />
        ) : (
          <Carousel
            ref={carousel}
            data={slides}
            loop={false}
            renderWindowSize={3}
            style={{ flex: 1 }}
            // Only a sideways drag turns the slide, so the page still scrolls over it.
            onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10])}
            onSnapToItem={setIndex}
            renderItem={({ item }) => <MediaTile itemId={itemId} slide={item} />}
          />
        )}
      </View>
      <SlideButtons carousel={carousel} index={index} count={slides.length} tone="muted" />
    </View>
  );
}
