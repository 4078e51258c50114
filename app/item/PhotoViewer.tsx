import type { ReactNode } from "react";

import type { RouteProps } from "@/app/navigation/routes";
import { MissingItem } from "@/components/item/MissingItem";
import { LocalPhotos } from "@/components/localFeeds/LocalPhotos";
import { ItemPhotos } from "@/components/photos/ItemPhotos";
import { useFeeds } from "@/hooks/feeds/useFeeds";

export function PhotoViewer({ route: { params } }: RouteProps<"Photos">): ReactNode {
  const feeds = useFeeds();
  if ("itemId" in params) return <ItemPhotos {...params} />;
  const feed = feeds.find(({ id }) => id === params.feedId);
  return feed ? <LocalPhotos feed={feed} startAt={params.startAt} /> : <MissingItem />;
}
