import { useState } from "react";

import { countHiddenByKinds, feedPage } from "@/db/feedPages";
import { useAttempt } from "@/hooks/app/useAttempt";
import { useServices } from "@/hooks/app/useServices";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";
import { type Pages, usePages } from "@/hooks/data/usePages";
import type { FeedView } from "@/lib/feed";
import { itemKinds } from "@/lib/item";
import { retryPending } from "@/services/saving/queue";

interface FeedItems {
  pages: Pages;
  /** How many items the feed's kinds leave out. */
  filteredCount: number;
  showsFiltered: boolean;
  toggleFiltered: () => void;
  retry: () => void;
}

export function useFeedItems(feed: FeedView): FeedItems {
  const { library } = useServices();
  const attempt = useAttempt();
  const [showsFiltered, setShowsFiltered] = useState(false);

  const { id, sortField, sortDir } = feed;
  const view = { id, sortField, sortDir, kinds: showsFiltered ? itemKinds : feed.kinds };
  return {
    pages: usePages(["feed items", view], (db, access, cursor) =>
      feedPage(db, access, view, cursor),
    ),
    filteredCount: useLibraryRead(["tally", "filtered", id, feed.kinds], (db, access) =>
      countHiddenByKinds(db, access, feed),
    ),
    showsFiltered,
    toggleFiltered: () => setShowsFiltered(!showsFiltered),
    retry: () => void attempt("Couldn't retry", () => retryPending(library)),
  };
}
