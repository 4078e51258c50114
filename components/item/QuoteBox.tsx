import type { ReactNode } from "react";
import { View } from "react-native";

import { Recordings } from "@/components/episode/Recordings";
import { Avatar } from "@/components/ui/Avatar";
import { Text } from "@/components/ui/Text";
import type { QuotedItem } from "@/lib/item";

import { Byline } from "./Byline";
import { Folded } from "./Folded";
import { MediaStrip } from "./MediaStrip";
import { SavedText } from "./SavedText";

interface Props {
  itemId: string;
  quote: QuotedItem;
  /** On a detail screen the quote is whole, since the original may be gone. */
  isWhole?: boolean;
}

export function QuoteBox({ itemId, quote, isWhole }: Props): ReactNode {
  const name = quote.authorName ?? quote.authorHandle ?? "Quoted post";
  return (
    <View
      className={`gap-2 border border-edge bg-inset ${isWhole ? "rounded-3xl p-4" : "rounded-2xl p-3"}`}
    >
      <View className="flex-row items-center gap-2">
        <Avatar name={name} path={quote.authorAvatarPath} size={32} />
        <View className="flex-1">
          <Text variant="smallBold" numberOfLines={1}>
            {name}
          </Text>
          <Byline
            details={quote.authorHandle ? [`@${quote.authorHandle}`] : []}
            time={quote.postedAt}
          />
        </View>
      </View>
      <Folded warning={quote.contentWarning}>
        <SavedText
          text={quote.text}
          variant={isWhole ? "body" : "small"}
          tone="body"
          hasLiveLinks={isWhole}
          numberOfLines={isWhole ? undefined : 3}
        />
        <MediaStrip itemId={itemId} media={quote.media} look="quote" />
        {isWhole && <Recordings media={quote.media} />}
      </Folded>
    </View>
  );
}
