import { type ReactNode, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import type { CarouselRef } from "react-native-reanimated-carousel";

import { useCurrentFeed } from "@/hooks/feeds/useCurrentFeed";

import { MediaTile } from "./MediaTile";
import { Pager } from "./Pager";
import { SlideButtons } from "./SlideButtons";
import { SlideFrame } from "./SlideFrame";
import { aspectOf, type Slide } from "./slides";

/** An item's photos and videos on its own screen, swiped one at a time. */
export function Gallery({ itemId, slides }: { itemId: string; slides: Slide[] }): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(0);
  const feedId = useCurrentFeed().id;
  const highest = useWindowDimensions().height * 0.7;
  const [first] = slides;
  if (!first) return null;

  const aspectRatio = aspectOf(first, 0.8, 1.4);
  return (
    <View className="w-full self-center" style={{ maxWidth: highest * aspectRatio }}>
      <SlideFrame
        // Without a greatest width, a phone widens the frame to keep its shape at the least height.
        className={`w-full max-w-full overflow-hidden rounded-group bg-inset ${first.embedHtml ? "min-h-[244px]" : ""}`}
        style={{ aspectRatio }}
      >
        {slides.length === 1 ? (
          <MediaTile itemId={itemId} feedId={feedId} slide={first} />
        ) : (
          <Pager
            ref={carousel}
            orientation="horizontal"
            data={slides}
            index={index}
            onTurn={setIndex}
            renderPage={(slide) => <MediaTile itemId={itemId} feedId={feedId} slide={slide} />}
          />
        )}
      </SlideFrame>
      <SlideButtons carousel={carousel} index={index} count={slides.length} tone="muted" />
    </View>
  );
}
