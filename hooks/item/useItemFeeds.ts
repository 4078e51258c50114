import { feedIdsOf } from "@/db/memberships";
import { canShow } from "@/db/shownItems";
import { useAttempt } from "@/hooks/app/useAttempt";
import { useFeedback } from "@/hooks/app/useFeedback";
import { useServices } from "@/hooks/app/useServices";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";
import { useFeeds } from "@/hooks/feeds/useFeeds";
import { moveToFeeds } from "@/services/library/items";

interface ItemFeeds {
  feedIds: string[];
  /** Asks if the item would leave its last locked feed. */
  mayMoveTo: (feedIds: string[]) => Promise<boolean>;
  /** Resolves true once it has moved. */
  moveTo: (feedIds: string[]) => Promise<boolean>;
}

export function useItemFeeds(itemId: string): ItemFeeds {
  const { library } = useServices();
  const { ask } = useFeedback();
  const attempt = useAttempt();
  const feeds = useFeeds();
  const feedIds = useLibraryRead(["item", itemId, "feeds"], (db, access) =>
    canShow(db, access, itemId) ? feedIdsOf(db, itemId) : [],
  );

  const hasLock = (ids: string[]) => feeds.some((feed) => feed.locked && ids.includes(feed.id));
  const confirmUnlocking = () =>
    ask({
      icon: "lock-open-outline",
      title: "Take it out of the lock?",
      message: "It will be in no locked feed, so anyone using this device can see it.",
      confirmLabel: "Take it out",
    });

  const mayMoveTo = async (chosen: string[]) =>
    !hasLock(feedIds) || hasLock(chosen) || confirmUnlocking();

  async function moveTo(chosen: string[]) {
    if (!(await mayMoveTo(chosen))) return false;
    return attempt("Couldn't move it", () => moveToFeeds(library, itemId, chosen));
  }

  return { feedIds, mayMoveTo, moveTo };
}
