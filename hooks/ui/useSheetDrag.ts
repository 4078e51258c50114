import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const RISE = 48;
const CLOSING_DISTANCE = 100;
const CLOSING_SPEED = 800;

/** A sheet rises as it opens, follows a finger down, and closes if pulled far or fast enough. */
export function useSheetDrag(close: () => void): {
  drag: PanGesture;
  style: AnimatedStyle<ViewStyle>;
} {
  const drop = useSharedValue(RISE);
  useEffect(() => drop.set(withTiming(0, { duration: 200 })), [drop]);

  const drag = Gesture.Pan()
    .onChange(({ translationY }) => {
      "worklet";
      drop.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      "worklet";
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED) scheduleOnRN(close);
      else drop.set(withTiming(0));
    });
  return {
    drag,
    style: useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: drop.get() }] })),
  };
}
