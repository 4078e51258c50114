import type { ReactNode, RefObject } from "react";
import { View } from "react-native";
import type { CarouselRef } from "react-native-reanimated-carousel";

import { IconButton } from "@/components/ui/IconButton";
import { Text, type Tone } from "@/components/ui/Text";

interface Props {
  carousel: RefObject<CarouselRef | null>;
  index: number;
  count: number;
  tone: Tone;
}

/** Says which slide shows, and does what a swipe does, for a pointer or a screen reader. */
export function SlideButtons({ carousel, index, count, tone }: Props): ReactNode {
  if (count < 2) return null;
  return (
    <View className="flex-row items-center justify-center">
      <IconButton
        isBare
        icon="chevron-back"
        label="Previous"
        tone={tone}
        disabled={index === 0}
        onPress={() => carousel.current?.prev()}
      />
      <Text
        accessibilityLiveRegion="polite"
        variant="button"
        tone={tone}
      >{`${index + 1} of ${count}`}</Text>
      <IconButton
        isBare
        icon="chevron-forward"
        label="Next"
        tone={tone}
        disabled={index === count - 1}
        onPress={() => carousel.current?.next()}
      />
    </View>
  );
}
