import { useEffect } from "react";

import { canShow } from "@/db/shownItems";

import { useFeedback } from "./useFeedback";
import { useServices } from "./useServices";

/** An import on a full disk would otherwise raise the alert for every link. */
const STORAGE_ALERT_GAP_MS = 10 * 60_000;

/** Tells the user what happened to saves in the background. */
export function useNotices(): void {
  const { notices, library, lock } = useServices();
  const { ask, toast } = useFeedback();

  useEffect(() => {
    let alertedAt = -Infinity;

    function alertStorageFull() {
      if (library.now() - alertedAt < STORAGE_ALERT_GAP_MS) return;
      alertedAt = library.now();
      void ask({
        icon: "server-outline",
        title: "Storage is full",
        message:
          "Tuckaway is saving text only. Free some space, then re-fetch to get the photos and videos.",
      });
    }

    return notices.subscribe((notice) => {
      if (notice.type === "storageFull") return alertStorageFull();
      if (!canShow(library.db, lock.access.get(), notice.itemId)) return;
      toast(
        notice.type === "copyKept"
          ? { message: `${notice.reason} Your copy is unchanged.` }
          : { message: "Your copy is up to date.", outcome: "success" },
      );
    });
  }, [ask, library, lock, notices, toast]);
}
