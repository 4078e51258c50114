import { useWindowDimensions } from "react-native";

/** A tablet or desktop window. A phone on its side is wide, but too low for the sidebar. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 740 && height >= 480;
}
