import { takesItems } from "@/lib/feed";

import { useCurrentFeed } from "./useCurrentFeed";

/** Where a new save or post goes unless the user says otherwise: the current feed. */
export function useDefaultFeedIds(): string[] {
  const feed = useCurrentFeed();
  return takesItems(feed) ? [feed.id] : [];
}
