import { useIsFocused } from "@react-navigation/native";
import { type InfiniteData, useInfiniteQuery } from "@tanstack/react-query";

import type { Cursor } from "@/db/paging";
import { feedVideos, openingVideos, type VideoRef, type Videos } from "@/db/videos";
import { useServices } from "@/hooks/app/useServices";
import { useAccess } from "@/hooks/locks/useAccess";
import type { FeedView } from "@/lib/feed";

const toVideos = ({ pages }: InfiniteData<Videos>) => pages.flatMap((page) => page.videos);

/** A feed's videos, from its top or from `start` on. With no feed, only those of `start`'s post. */
export function useSavedVideos(
  feed: FeedView | undefined,
  start: VideoRef | undefined,
): { videos: VideoRef[]; loadMore: () => void } {
  const { db } = useServices().library;
  const access = useAccess();
  const isFocused = useIsFocused();

  function read(cursor: Cursor | null): Videos {
    if (start && !cursor) return openingVideos(db, access, feed, start);
    return feed ? feedVideos(db, access, feed, cursor) : { videos: [], next: null };
  }

  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ["list", "videos", feed, start, access],
    queryFn: ({ pageParam }: { pageParam: Cursor | null }) => read(pageParam),
    initialData: () => ({ pages: [read(null)], pageParams: [null] }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: toVideos,
    // Watch stays mounted behind the other tabs. It catches up when the user returns.
    enabled: isFocused,
  });
  return {
    videos: data,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
