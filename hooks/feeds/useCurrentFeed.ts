import { type Feed, findFeed } from "@/db/feeds";
import { useAppSelector } from "@/hooks/app/useAppSelector";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";
import { HOME_FEED_ID } from "@/lib/feed";

/** The chosen feed, or Home while that one is locked or gone. */
export function useCurrentFeed(): Feed {
  const feedId = useAppSelector((state) => state.view.feedId);
  return useLibraryRead(["list", "feed", feedId], (db, access) => {
    const chosen = findFeed(db, feedId);
    const isOpen = chosen && (!chosen.locked || access === "unlocked");
    const feed = isOpen ? chosen : findFeed(db, HOME_FEED_ID);
    if (!feed) throw new Error("The library has no Home feed.");
    return feed;
  });
}
