import type { ItemKind } from "./item";

/** The same on every device, so that Home's sort and kinds sync. */
export const HOME_FEED_ID = "home";

export const sortFields = ["savedAt", "postedAt"] as const;
type SortField = (typeof sortFields)[number];

export const sortDirs = ["desc", "asc"] as const;
export type SortDir = (typeof sortDirs)[number];

/** Which of a feed's items are listed, and in what order. */
export interface FeedView {
  id: string;
  kinds: readonly ItemKind[];
  sortField: SortField;
  sortDir: SortDir;
}

/** Home is a view and a local feed is a folder, so nothing can be put in either. */
export function takesItems(feed: { isHome: boolean; localFolderBookmark: string | null }): boolean {
  return !feed.isHome && feed.localFolderBookmark === null;
}
