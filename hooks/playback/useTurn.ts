import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useId, useSyncExternalStore } from "react";

import { useServices } from "@/hooks/app/useServices";

import { usePlayback } from "./usePlayback";

export interface Turn {
  isHeld: boolean;
  take: () => void;
  giveUp: () => void;
}

/** The right to play, which one player in the app holds at a time. Leaving the screen ends it. */
export function useTurn(): Turn {
  const { holder } = usePlayback();
  const { phase } = useServices().device;
  const navigation = useNavigation();
  const id = useId();
  const isHeld = useSyncExternalStore(holder.subscribe, () => holder.get() === id);

  const take = useCallback(() => {
    // A swipe can come to rest after the user has left.
    if (navigation.isFocused() && phase.get() !== "background") holder.set(id);
  }, [holder, id, navigation, phase]);
  const giveUp = useCallback(() => {
    if (holder.get() === id) holder.set(null);
  }, [holder, id]);

  useFocusEffect(useCallback(() => giveUp, [giveUp]));
  return { isHeld, take, giveUp };
}
