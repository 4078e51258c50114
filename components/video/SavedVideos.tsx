import { type ReactNode, useState } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import type { Feed } from "@/db/feeds";
import type { VideoRef } from "@/db/videos";
import { useSavedVideos } from "@/hooks/playback/useSavedVideos";

import { NoVideos } from "./NoVideos";
import { SavedVideoPage } from "./SavedVideoPage";
import { type PagerFrame, VideoPager } from "./VideoPager";

const keyOf = ({ itemId, path }: VideoRef) => `${itemId} ${path}`;

interface Props extends PagerFrame {
  feed: Feed | undefined;
  start?: VideoRef;
}

export function SavedVideos({ feed, start, ...frame }: Props): ReactNode {
  const { videos, loadMore } = useSavedVideos(feed, start);
  // Kept here, since turning the phone can mount a page anew.
  const [unfoldedIds, setUnfoldedIds] = useState(start ? [start.itemId] : []);
  if (videos.length === 0) {
    return (
      <NoVideos frame={frame}>
        <EmptyState
          icon="play-outline"
          title="No videos yet"
          message="Save a video to this feed and it plays here. Swipe up for the next one."
        />
      </NoVideos>
    );
  }
  return (
    <VideoPager
      {...frame}
      videos={videos}
      keyOf={keyOf}
      startKey={start && keyOf(start)}
      loadMore={loadMore}
      renderPage={(video, state) => (
        <SavedVideoPage
          video={video}
          isUnfolded={unfoldedIds.includes(video.itemId)}
          onUnfold={() => setUnfoldedIds([...unfoldedIds, video.itemId])}
          {...state}
        />
      )}
    />
  );
}
