import type { ReactNode } from "react";

import { FeedTitle } from "@/components/feeds/FeedTitle";
import { LocalVideos } from "@/components/localFeeds/LocalVideos";
import { SavedVideos } from "@/components/video/SavedVideos";
import { useCurrentFeed } from "@/hooks/feeds/useCurrentFeed";
import { useTurnOnFocus } from "@/hooks/playback/useTurnOnFocus";
import { useTabPillSpace } from "@/hooks/ui/useTabPillSpace";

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
