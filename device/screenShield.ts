import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { ScreenShield } from "@/services/seams";

const FULL_BLUR = 1;

export const screenShield: ScreenShield = {
  setRaised(raised) {
    if (Platform.OS === "ios") {
      return raised
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : disableAppSwitcherProtectionAsync();
    }
    // Android blanks the switcher only by blocking screenshots too.
    return raised ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
