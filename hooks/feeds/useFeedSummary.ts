import { countInFeed, coverPaths } from "@/db/feedPages";
import type { Feed } from "@/db/feeds";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";
import { formatItemCount } from "@/lib/format";

const MOST_COVERS = 3;

/** What is said of a feed from outside it. While it is locked, that is nothing. */
export function useFeedSummary(feed: Feed): { hint: string; covers: string[] } {
  return useLibraryRead(["tally", "summary", feed], (db, access) => {
    if (feed.locked && access === "locked") return { hint: "Locked", covers: [] };
    if (feed.localFolderBookmark) return { hint: feed.localFolderName ?? "Folder", covers: [] };
    return {
      hint: formatItemCount(countInFeed(db, access, feed.id)),
      covers: coverPaths(db, access, feed, MOST_COVERS),
    };
  });
}
