import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useAppPhase } from "@/hooks/app/useAppPhase";

/** Files change behind our back, so each return to the screen or to the app looks again. */
export function useRescanOnOpen(rescan: () => unknown): void {
  const isFocused = useIsFocused();
  const isInFront = useAppPhase() !== "background";
  useEffect(() => {
    if (isFocused && isInFront) rescan();
  }, [isFocused, isInFront, rescan]);
}
