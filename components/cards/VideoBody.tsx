import type { ReactNode } from "react";

import { CountChips } from "@/components/item/CountChips";
import { MediaStrip } from "@/components/item/MediaStrip";
import { slidesOf } from "@/components/item/MediaTile";
import { SavedText } from "@/components/item/SavedText";

import type { CardBodyProps } from "./cardBody";

export function VideoBody({ item, feedId }: CardBodyProps): ReactNode {
  return (
    <>
      <SavedText text={item.title} variant="headline" numberOfLines={3} />
      <SavedText text={item.title ? null : item.text} tone="body" numberOfLines={3} />
      <MediaStrip itemId={item.id} feedId={feedId} media={slidesOf(item)} height={208} />
      <CountChips counts={item.counts} />
    </>
  );
}
