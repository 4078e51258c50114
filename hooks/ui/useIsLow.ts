import { useWindowDimensions } from "react-native";

/** A phone on its side. */
export function useIsLow(): boolean {
  return useWindowDimensions().height < 480;
}
