import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsWide } from "./useIsWide";

const PILL_HEIGHT = 64;

/** How far the tab pill's two edges are from the window's bottom. A wide window has no pill. */
export function useTabPillSpace(): { bottom: number; top: number } {
  const bottom = Math.max(useSafeAreaInsets().bottom, 20);
  return { bottom, top: useIsWide() ? bottom : bottom + PILL_HEIGHT };
}
