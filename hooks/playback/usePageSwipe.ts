import { useState } from "react";
import type { CarouselPanGesture, CarouselProps } from "react-native-reanimated-carousel";
import { scheduleOnRN } from "react-native-worklets";

export type Orientation = "horizontal" | "vertical";

type Swipe = Pick<CarouselProps<unknown>, "onConfigurePanGesture" | "snapMode" | "snapMomentum">;

/** Only one finger moving along the pager turns it. Scrolling, seeking and pinching pass through. */
const directions = {
  horizontal: (pan: CarouselPanGesture) => pan.maxPointers(1).activeOffsetX([-10, 10]),
  vertical: (pan: CarouselPanGesture) =>
    pan.maxPointers(1).activeOffsetY([-10, 10]).enableTrackpadTwoFingerGesture(true),
};

/**
 * How a pager follows a finger or a pointer. The carousel's "page" mode turns only on a flick, and
 * a mouse stops before it lets go. So a drag past half a page snaps to the nearest page instead.
 */
export function usePageSwipe(orientation: Orientation, pageLength: number): Swipe {
  const [isPastHalf, setPastHalf] = useState(false);
  return {
    snapMode: isPastHalf ? "nearest" : "page",
    snapMomentum: 0,
    onConfigurePanGesture: (pan) =>
      directions[orientation](pan).onUpdate(({ translationX, translationY }) => {
        "worklet";
        const dragged = orientation === "vertical" ? translationY : translationX;
        scheduleOnRN(setPastHalf, Math.abs(dragged) > pageLength / 2);
      }),
  };
}
