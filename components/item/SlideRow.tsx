import { type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { IconButton } from "@/components/ui/IconButton";

import { SlideFrame } from "./SlideFrame";

const GAP = 8;

/** Slides of one width that snap sideways, with an arrow wherever there are more. */
export function SlideRow({ side, children }: { side: number; children: ReactNode[] }): ReactNode {
  const row = useRef<ScrollView>(null);
  const [offset, setOffset] = useState(0);
  const [shownWidth, setShownWidth] = useState(Infinity);
  const animated = !useReducedMotion();
  const step = side + GAP;
  const lastOffset = children.length * step - GAP - shownWidth;
  const slideBy = (distance: number) => row.current?.scrollTo({ x: offset + distance, animated });

  return (
    <SlideFrame onLayout={({ nativeEvent }) => setShownWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={step}
        decelerationRate="fast"
        contentContainerStyle={{ gap: GAP }}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
      >
        {children}
      </ScrollView>
      <View pointerEvents="box-none" className="absolute inset-0 flex-row items-center px-1">
        {offset > GAP && (
          <IconButton
            icon="chevron-back"
            tone="onFill"
            label="Slide back"
            onPress={() => slideBy(-step)}
          />
        )}
        {offset < lastOffset - GAP && (
          <IconButton
            icon="chevron-forward"
            tone="onFill"
            label="Slide forward"
            className="ml-auto"
            onPress={() => slideBy(step)}
          />
        )}
      </View>
    </SlideFrame>
  );
}
