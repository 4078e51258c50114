import type { ReactNode } from "react";

import { localClip } from "@/components/video/clip";
import { NoVideos } from "@/components/video/NoVideos";
import { VideoPage } from "@/components/video/VideoPage";
import { type PagerFrame, VideoPager } from "@/components/video/VideoPager";
import type { Feed } from "@/db/feeds";
import { useLocalEntries } from "@/hooks/localFeeds/useLocalEntries";
import { useRescanOnOpen } from "@/hooks/localFeeds/useRescanOnOpen";
import type { LocalEntry } from "@/services/localFeeds/scan";

import { FileCaption } from "./FileCaption";
import { NoEntries } from "./NoEntries";

const keyOf = (video: LocalEntry) => video.uri;

export function LocalVideos({
  feed,
  startAt,
  ...frame
}: PagerFrame & { feed: Feed; startAt?: string }): ReactNode {
  const { state, entries, rescan } = useLocalEntries(feed);
  useRescanOnOpen(rescan);

  const videos = entries.filter(({ type }) => type === "video");
  if (videos.length === 0) {
    return (
      <NoVideos frame={frame}>
        <NoEntries feed={feed} state={state} wanted="MP4 or MOV" />
      </NoVideos>
    );
  }
  return (
    <VideoPager
      {...frame}
      videos={videos}
      keyOf={keyOf}
      startKey={startAt}
      renderPage={(video, page) => (
        <VideoPage {...page} clip={localClip(video.uri)} caption={<FileCaption entry={video} />} />
      )}
    />
  );
}
