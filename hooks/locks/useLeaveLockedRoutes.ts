import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch } from "react-redux";

import type { Database } from "@/db/database";
import { findFeed } from "@/db/feeds";
import { canShow } from "@/db/shownItems";
import { useAppSelector } from "@/hooks/app/useAppSelector";
import { useFeedback } from "@/hooks/app/useFeedback";
import { useServices } from "@/hooks/app/useServices";
import { HOME_FEED_ID } from "@/lib/feed";
import { feedChosen } from "@/store/viewSlice";

function isLocked(db: Database, { itemId, feedId }: { itemId?: string; feedId?: string } = {}) {
  if (itemId !== undefined && !canShow(db, "locked", itemId)) return true;
  return feedId !== undefined && findFeed(db, feedId)?.locked === true;
}

/** At a relock, closes whatever showed locked content, and leaves the rest as it was. */
export function useLeaveLockedRoutes(
  navigator: NavigationContainerRef<ReactNavigation.RootParamList>,
): void {
  const { lock, library } = useServices();
  const { dismiss } = useFeedback();
  const dispatch = useDispatch();
  const feedId = useAppSelector((state) => state.view.feedId);

  useEffect(() => {
    function leaveLockedFeed() {
      if (isLocked(library.db, { feedId })) dispatch(feedChosen(HOME_FEED_ID));
    }

    function closeLockedRoutes() {
      const state = navigator.getRootState();
      if (!state) return;
      const routes = state.routes.filter((route) => !isLocked(library.db, route.params));
      if (routes.length < state.routes.length)
        navigator.resetRoot({ ...state, routes, index: routes.length - 1 });
    }

    if (lock.access.get() === "locked") leaveLockedFeed();
    return lock.access.subscribe((access) => {
      if (access === "unlocked") return;
      dismiss();
      leaveLockedFeed();
      closeLockedRoutes();
    });
  }, [dismiss, dispatch, feedId, library, lock, navigator]);
}
