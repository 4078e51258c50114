import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { RouteProps } from "@/app/navigation/routes";
import { MissingItem } from "@/components/item/MissingItem";
import { LocalVideos } from "@/components/localFeeds/LocalVideos";
import { CloseViewer } from "@/components/video/CloseViewer";
import { SavedVideos } from "@/components/video/SavedVideos";
import { useFeeds } from "@/hooks/feeds/useFeeds";
import { useTurnOnFocus } from "@/hooks/playback/useTurnOnFocus";

export function VideoViewer({ route: { params } }: RouteProps<"Videos">): ReactNode {
  const feed = useFeeds().find(({ id }) => id === params.feedId);
  const turn = useTurnOnFocus();
  const { bottom } = useSafeAreaInsets();
  const frame = { title: <CloseViewer />, turn, spaceBelow: bottom + 12 };

  if ("itemId" in params) {
    return (
      <SavedVideos feed={feed} start={{ itemId: params.itemId, path: params.path }} {...frame} />
    );
  }
  return feed ? <LocalVideos feed={feed} startAt={params.startAt} {...frame} /> : <MissingItem />;
}
