import { Dimensions } from "react-native";

/** Sets the system's text size to twice the usual, until the next phone is created. */
export function doubleTextSize(): void {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 2 } });
}
