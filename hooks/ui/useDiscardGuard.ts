import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useFeedback } from "@/hooks/app/useFeedback";

/** Asks before the user leaves a form with changes. The returned function leaves without asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { ask } = useFeedback();
  const [isDone, setDone] = useState(false);

  usePreventRemove(hasChanges && !isDone, async ({ data: { action } }) => {
    const isRelock = action.type === "RESET";
    const mayLeave =
      isRelock ||
      (await ask({
        icon: "create-outline",
        title: "Discard changes?",
        message: "They haven't been saved yet.",
        confirmLabel: "Discard",
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(action);
  });

  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  return () => setDone(true);
}
