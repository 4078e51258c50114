import { type Feed, listFeeds } from "@/db/feeds";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";

/** Home first, then the user's feeds in their order. */
export function useFeeds(): Feed[] {
  return useLibraryRead(["list", "feeds"], listFeeds);
}
