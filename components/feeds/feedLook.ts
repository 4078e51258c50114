import type { IconName } from "@/components/ui/Icon";
import type { Feed } from "@/db/feeds";
import type { Shelf } from "@/db/shelves";

export function feedIcon(feed: Feed): IconName {
  if (feed.isHome) return "file-tray-full-outline";
  if (feed.locked) return "lock-closed";
  if (feed.localFolderBookmark) return "folder-open-outline";
  return feed.hiddenFromHome ? "eye-off-outline" : "bookmark-outline";
}

export const shelfLooks: Record<Shelf, { label: string; icon: IconName }> = {
  unread: { label: "Unread", icon: "glasses-outline" },
  attention: { label: "Needs attention", icon: "warning-outline" },
  deleted: { label: "Recently deleted", icon: "trash-outline" },
};
