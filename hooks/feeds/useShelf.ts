import { type Shelf, shelfPage } from "@/db/shelves";
import { useAttempt } from "@/hooks/app/useAttempt";
import { useFeedback } from "@/hooks/app/useFeedback";
import { useServices } from "@/hooks/app/useServices";
import { type Pages, usePages } from "@/hooks/data/usePages";
import { useAccess } from "@/hooks/locks/useAccess";
import { purgeItems } from "@/services/library/items";
import { forAllOnShelf } from "@/services/library/shelves";
import { refetchItems } from "@/services/saving/refetch";

export function useShelf(shelf: Shelf): {
  pages: Pages;
  retryAll: () => void;
  purgeAll: () => void;
} {
  const { library } = useServices();
  const { ask } = useFeedback();
  const access = useAccess();
  const attempt = useAttempt();

  async function purgeAll() {
    const isSure = await ask({
      icon: "trash-outline",
      title: "Delete all for good?",
      message: "These may be the only copies left. They can't be brought back.",
      confirmLabel: "Delete now",
      isDestructive: true,
    });
    if (isSure)
      await attempt("Couldn't delete them all", () =>
        forAllOnShelf(library, access, shelf, purgeItems),
      );
  }

  return {
    pages: usePages(["shelf", shelf], (db, access, cursor) => shelfPage(db, access, shelf, cursor)),
    retryAll: () =>
      attempt("Couldn't retry them all", () => forAllOnShelf(library, access, shelf, refetchItems)),
    purgeAll,
  };
}
