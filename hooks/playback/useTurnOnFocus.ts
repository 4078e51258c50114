import { useFocusEffect } from "@react-navigation/native";

import { type Turn, useTurn } from "./useTurn";

/** The turn of a screen that plays as soon as the user comes to it. */
export function useTurnOnFocus(): Turn {
  const turn = useTurn();
  useFocusEffect(turn.take);
  return turn;
}
