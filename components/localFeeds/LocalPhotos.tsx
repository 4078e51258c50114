import type { ReactNode } from "react";

import { MissingItem } from "@/components/item/MissingItem";
import { PhotoPager } from "@/components/photos/PhotoPager";
import type { Feed } from "@/db/feeds";
import { useLocalEntries } from "@/hooks/localFeeds/useLocalEntries";

export function LocalPhotos({ feed, startAt }: { feed: Feed; startAt: string }): ReactNode {
  const photos = useLocalEntries(feed)
    .entries.filter(({ type }) => type === "image")
    .map(({ uri, name }) => ({ uri, alt: name }));
  return photos.length > 0 ? <PhotoPager photos={photos} startUri={startAt} /> : <MissingItem />;
}
