import { useNavigation } from "@react-navigation/native";
import { type ComponentType, memo } from "react";

import { Folded } from "@/components/item/Folded";
import { StatusBanner } from "@/components/item/StatusBanner";
import { Text } from "@/components/ui/Text";
import { useItem } from "@/hooks/item/useItem";
import { useOpenItem } from "@/hooks/item/useOpenItem";
import type { ItemKind } from "@/lib/item";

import type { CardBodyProps } from "./cardBody";
import { CardFrame } from "./CardFrame";
import { EpisodeBody } from "./EpisodeBody";
import { PageBody } from "./PageBody";
import { PostBody } from "./PostBody";
import { ProfileBody } from "./ProfileBody";
import { ResultBody } from "./ResultBody";
import { VideoBody } from "./VideoBody";

const bodies: Record<ItemKind, ComponentType<CardBodyProps>> = {
  post: PostBody,
  ownPost: PostBody,
  video: VideoBody,
  article: PageBody,
  link: PageBody,
  episode: EpisodeBody,
  profile: ProfileBody,
};

/** All that there is of a save that has given nothing yet. */
function LinkOnlyBody({ item }: CardBodyProps) {
  return (
    <Text variant="small" tone="body" numberOfLines={2}>
      {item.sourceUrl}
    </Text>
  );
}

export interface CardContext {
  /** The feed that the card is shown in. */
  feedId?: string;
  /** The search that found it. */
  query?: string;
}

/** Reads its own item and is memoised, so that a change to one item redraws one card. */
export const ItemCard = memo(function ItemCard({
  itemId,
  feedId,
  query,
}: CardContext & { itemId: string }) {
  const navigation = useNavigation();
  const open = useOpenItem();
  const item = useItem(itemId);
  if (!item) return null;

  const isLinkOnly =
    (item.status === "pending" || item.status === "failed") &&
    !(item.title ?? item.text ?? item.thumbnailPath);
  const Body = isLinkOnly ? LinkOnlyBody : bodies[item.kind];
  return (
    <CardFrame
      item={item}
      onOpen={() => open(item)}
      onMenu={() => navigation.navigate("ItemMenu", { itemId, feedId })}
    >
      {/* The list reuses cards. The key keeps one item's unfolding or playback from the next. */}
      <Folded key={itemId} warning={item.contentWarning}>
        {query ? <ResultBody item={item} query={query} /> : <Body item={item} feedId={feedId} />}
      </Folded>
      <StatusBanner item={item} />
    </CardFrame>
  );
});
