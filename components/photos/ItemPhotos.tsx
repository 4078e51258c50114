import type { ReactNode } from "react";

import { MissingItem } from "@/components/item/MissingItem";
import { slidesOf } from "@/components/item/slides";
import type { ShownItem } from "@/db/shownItems";
import { useFileUri } from "@/hooks/data/useFileUri";
import { useItem } from "@/hooks/item/useItem";

import { PhotoPager } from "./PhotoPager";

/**
 * The alt text of each photo beside the tapped one, by path. A post's and its quote's stay apart,
 * since the quote may have a content warning of its own.
 */
function photosAround(item: ShownItem, path: string): Map<string, string | null> {
  const slides = [slidesOf(item), item.quotedItem?.media ?? []].find((group) =>
    group.some(({ localPath }) => localPath === path),
  );
  const photos = new Map<string, string | null>();
  for (const { type, localPath, alt } of slides ?? slidesOf(item)) {
    if (type === "image" && localPath) photos.set(localPath, alt);
  }
  return photos;
}

export function ItemPhotos({ itemId, startAt }: { itemId: string; startAt: string }): ReactNode {
  const item = useItem(itemId);
  const uriOf = useFileUri();
  const found = item ? [...photosAround(item, startAt)] : [];
  if (found.length === 0) return <MissingItem />;

  const photos = found.map(([path, alt]) => ({ uri: uriOf(path), alt }));
  return <PhotoPager photos={photos} startUri={uriOf(startAt)} />;
}
