import type { ReactNode } from "react";

import { FeedTitle } from "@/components/feeds/FeedTitle";
import { LocalVideos } from "@/components/localFeeds/LocalVideos";
import { SavedVideos } from "@/components/video/SavedVideos";
import { useCurrentFeed } from "@/hooks/useCurrentFeed";
import { useTabPillSpace } from "@/hooks/useTabPillSpace";
import { useTurnOnFocus } from "@/hooks/useTurnOnFocus";

export function WatchTab(): ReactNode {
  const feed = useCurrentFeed();
  const turn = useTurnOnFocus();
  const pill = useTabPillSpace();
  const Videos = feed.localFolderBookmark ? LocalVideos : SavedVideos;
  return (
    <Videos
      key={feed.id}
      feed={feed}
      title={<FeedTitle feed={feed} />}
      turn={turn}
      spaceBelow={pill.top + 4}
    />
  );
}
