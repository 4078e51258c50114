import { useWindowDimensions } from "react-native";

/** A phone on its side, where a caption would hide much of the picture. */
export function useIsLow(): boolean {
  return useWindowDimensions().height < 480;
}
