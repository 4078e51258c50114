import type { ReactNode } from "react";

import { CountChips } from "@/components/item/CountChips";
import { MediaStrip } from "@/components/item/MediaStrip";
import { SavedText } from "@/components/item/SavedText";
import { slidesOf } from "@/components/item/slides";

import type { CardBodyProps } from "./cardBody";

export function VideoBody({ item, feedId }: CardBodyProps): ReactNode {
  return (
    <>
      <SavedText text={item.title} variant="headline" numberOfLines={3} />
      <SavedText text={item.title ? null : item.text} tone="body" numberOfLines={3} />
      <MediaStrip itemId={item.id} feedId={feedId} media={slidesOf(item)} />
      <CountChips counts={item.counts} />
    </>
  );
}
