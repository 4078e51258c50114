import { useWindowDimensions } from "react-native";

/** The system's text size is one of its accessibility sizes. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > 1.4;
}
