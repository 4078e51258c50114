import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { PixelSize } from "@/services/seams";

const STEP_SCALE = 2.5;
const MOST_SCALE = 6;
/** A pinch that ends below this springs back to the whole picture. */
const LEAST_SCALE = 1.1;

export interface ZoomControl {
  isZoomed: boolean;
  onZoom: (isZoomed: boolean) => void;
  onTap: () => void;
}

/** Keeps the picture's edge from coming away from the frame's. */
function held(offset: number, pictureLength: number, frameLength: number): number {
  "worklet";
  const slack = Math.max(0, (pictureLength - frameLength) / 2);
  return clamp(offset, -slack, slack);
}

/** Pinch, double-tap and pan for a picture that is fitted into the middle of a frame. */
export function useZoom(
  { width, height }: PixelSize,
  picture: PixelSize,
  { isZoomed, onZoom, onTap }: ZoomControl,
): { gesture: ComposedGesture; style: AnimatedStyle<ViewStyle> } {
  const fit = Math.min(width / picture.width, height / picture.height);
  const fitted = { width: picture.width * fit, height: picture.height * fit };
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offset.set(withTiming({ x: 0, y: 0 }));
    } else if (scale.get() < LEAST_SCALE) scale.set(withTiming(STEP_SCALE));
  }, [isZoomed, scale, offset]);

  function inFrame({ x, y }: { x: number; y: number }, times: number) {
    "worklet";
    return { x: held(x, fitted.width * times, width), y: held(y, fitted.height * times, height) };
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      const next = clamp(scale.get() * scaleChange, 1, MOST_SCALE);
      const growth = next / scale.get();
      // What lies between the fingers stays there.
      const focus = { x: focalX - width / 2, y: focalY - height / 2 };
      const { x, y } = inFrame(offset.get(), scale.get());
      offset.set({ x: focus.x + (x - focus.x) * growth, y: focus.y + (y - focus.y) * growth });
      scale.set(next);
    })
    .onEnd(() => {
      "worklet";
      const staysZoomed = scale.get() >= LEAST_SCALE;
      if (!staysZoomed) scale.set(withTiming(1));
      scheduleOnRN(onZoom, staysZoomed);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      "worklet";
      const { x, y } = inFrame(offset.get(), scale.get());
      offset.set({ x: x + changeX, y: y + changeY });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      "worklet";
      const pull = 1 - STEP_SCALE;
      if (!isZoomed)
        offset.set(withTiming({ x: (x - width / 2) * pull, y: (y - height / 2) * pull }));
      scheduleOnRN(onZoom, !isZoomed);
    });

  const tap = Gesture.Tap()
    .maxDistance(8)
    .onStart(() => {
      "worklet";
      scheduleOnRN(onTap);
    });

  const style = useAnimatedStyle<ViewStyle>(() => {
    const { x, y } = inFrame(offset.get(), scale.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });
  const taps = Gesture.Exclusive(doubleTap, tap);
  return { gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), taps), style };
}
