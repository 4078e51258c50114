import { type ReactNode, useState } from "react";

import { CountChips } from "@/components/item/CountChips";
import { LinkBox } from "@/components/item/LinkBox";
import { MediaStrip } from "@/components/item/MediaStrip";
import { QuoteBox } from "@/components/item/QuoteBox";
import { RichText } from "@/components/item/RichText";
import { SavedText } from "@/components/item/SavedText";
import { slidesOf } from "@/components/item/slides";
import { Badge } from "@/components/ui/Badge";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

import type { CardBodyProps } from "./cardBody";

const MOST_LINKS = 2;
const CUT_LINES = 5;
const CUT_LENGTH = 300;

function CutText({ item }: Pick<CardBodyProps, "item">) {
  const { text } = item;
  const [isExpanded, setExpanded] = useState(false);
  const isLong =
    text !== null && (text.length > CUT_LENGTH || text.split("\n").length > CUT_LINES + 2);
  const isCut = isLong && !isExpanded;
  return (
    <>
      <RichText item={item} variant="body" numberOfLines={isCut ? CUT_LINES : undefined} />
      {isCut && (
        <Touchable
          label="Show more"
          className="-my-3 min-h-11 justify-center self-start"
          onPress={() => setExpanded(true)}
        >
          <Text variant="smallBold" tone="accent">
            Show more
          </Text>
        </Touchable>
      )}
    </>
  );
}

export function PostBody({ item, feedId }: CardBodyProps): ReactNode {
  const hasAudio = item.media.some(({ type, localPath }) => type === "audio" && localPath !== null);
  return (
    <>
      <SavedText text={item.title} variant="headline" numberOfLines={4} />
      <CutText item={item} />
      <MediaStrip itemId={item.id} feedId={feedId} media={slidesOf(item)} />
      {hasAudio && <Badge tone="accent" icon="headset-outline" label="Audio" />}
      {item.links?.slice(0, MOST_LINKS).map((link) => (
        <LinkBox key={link.url} link={link} />
      ))}
      {item.quotedItem && <QuoteBox itemId={item.id} quote={item.quotedItem} />}
      <CountChips counts={item.counts} />
    </>
  );
}
