import { useEffect } from "react";
import { KeyboardController } from "react-native-keyboard-controller";

/** Puts the keyboard away on mounting. React Native's `Keyboard.dismiss` misses the post editor. */
export function useDismissKeyboard(): void {
  useEffect(() => void KeyboardController.dismiss(), []);
}
