import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HeaderHeightContext } from "@/context/ChromeContext";

const GAP = 12;

/** The padding that keeps scrolling content clear of the floating header and the home bar. */
export function useContentPadding(below = 32): { paddingTop: number; paddingBottom: number } {
  const { bottom } = useSafeAreaInsets();
  return { paddingTop: use(HeaderHeightContext) + GAP, paddingBottom: bottom + below };
}
