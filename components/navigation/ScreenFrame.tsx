import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, use, useEffect, useRef } from "react";
import { View } from "react-native";

import { IsCoveredContext } from "@/context/ChromeContext";

const DOUBLE_TAP_MS = 250;

/** Surrounds every screen, tab and sheet. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const isCovered = use(IsCoveredContext) || !isFocused;
  const cameToFrontAt = useRef(0);

  useEffect(() => {
    if (isFocused) cameToFrontAt.current = performance.now();
  }, [isFocused]);

  return (
    <View
      className="flex-1"
      collapsable={false}
      // Keeps VoiceOver out of a screen under a sheet. The navigator does that only on Android.
      aria-hidden={!isFocused}
      // The second half of a double tap must not press whatever has just come under the finger.
      onStartShouldSetResponderCapture={() =>
        performance.now() - cameToFrontAt.current < DOUBLE_TAP_MS
      }
    >
      <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
    </View>
  );
}
