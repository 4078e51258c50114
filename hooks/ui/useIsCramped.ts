import { useWindowDimensions } from "react-native";

/** Few words fit on a line, because the phone is small or its text is large. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}
