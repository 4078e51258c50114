import { type NavigationContainerRef, StackActions } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "./useServices";

/** Opens a form for each share. Shares wait in the device until the navigator is ready. */
export function useIncomingShares(
  navigator: NavigationContainerRef<ReactNavigation.RootParamList>,
  isReady: boolean,
): void {
  const { incomingShares } = useServices().device;

  useEffect(() => {
    if (!isReady) return;
    // Pushed, so that a second share stacks on the first form and does not replace it.
    return incomingShares.subscribe((sharedText) =>
      navigator.dispatch(StackActions.push("AddLink", { sharedText })),
    );
  }, [incomingShares, isReady, navigator]);
}
