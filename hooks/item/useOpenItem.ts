import { useNavigation } from "@react-navigation/native";

import type { ShownItem } from "@/db/shownItems";
import { useAttempt } from "@/hooks/app/useAttempt";
import { useServices } from "@/hooks/app/useServices";
import { markRead } from "@/services/library/items";

/** Opens an item's own screen. Articles and episodes count as read at their end, the rest at once. */
export function useOpenItem(): (item: ShownItem) => void {
  const navigation = useNavigation();
  const { library } = useServices();
  const attempt = useAttempt();

  return ({ id: itemId, kind, status, wordCount, readAt }) => {
    if (kind === "episode") return navigation.navigate("Episode", { itemId });
    if (wordCount !== null) return navigation.navigate("Reader", { itemId });

    navigation.navigate(kind === "profile" ? "Profile" : "Post", { itemId });
    const hasContent = status === "saved" || status === "partial";
    if (hasContent && readAt === null)
      void attempt("Couldn't mark it as read", () => markRead(library, itemId, true));
  };
}
