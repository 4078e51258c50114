import type { ShownItem } from "@/db/shownItems";
import { useAttempt } from "@/hooks/app/useAttempt";
import { useFeedback } from "@/hooks/app/useFeedback";
import { useServices } from "@/hooks/app/useServices";
import { deleteItem, markRead, purgeItems, undeleteItem } from "@/services/library/items";
import { refetchItems } from "@/services/saving/refetch";

type ItemActions = Record<
  "refetch" | "toggleRead" | "remove" | "restore" | "purge",
  () => Promise<boolean>
>;

/** Each action tells the user how it went, and resolves true if it was done. */
export function useItemActions({ id, readAt }: ShownItem): ItemActions {
  const { library } = useServices();
  const { ask, toast } = useFeedback();
  const attempt = useAttempt();

  const restore = () =>
    attempt("Couldn't restore it", () => {
      undeleteItem(library, id);
      toast({ message: "Restored", outcome: "success" });
    });

  const remove = () =>
    attempt("Couldn't delete it", () => {
      deleteItem(library, id);
      toast({
        message: "Deleted",
        outcome: "success",
        action: { label: "Undo", onPress: restore },
      });
    });

  const toggleRead = () =>
    attempt("Couldn't change that", () => {
      const isNowRead = readAt === null;
      markRead(library, id, isNowRead);
      toast({ message: isNowRead ? "Marked as read" : "Marked as unread", outcome: "success" });
    });

  async function purge() {
    const isSure = await ask({
      icon: "trash-outline",
      title: "Delete for good?",
      message: "This may be the only copy left. It can't be brought back.",
      confirmLabel: "Delete now",
      isDestructive: true,
    });
    return isSure && attempt("Couldn't delete it", () => purgeItems(library, [id]));
  }

  return {
    refetch: () => attempt("Couldn't start the re-fetch", () => refetchItems(library, [id])),
    toggleRead,
    remove,
    restore,
    purge,
  };
}
