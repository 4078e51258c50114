import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";

import { useContentPadding } from "@/hooks/ui/useContentPadding";

/** Leaves the last card clear of the tab pill and the floating button. */
const SPACE_BELOW = 160;

/** Centred at a readable width. */
const ROW = "w-full max-w-column self-center px-3 pb-2";

type ListOptions =
  "aria-label" | "refreshing" | "onRefresh" | "onEndReached" | "onEndReachedThreshold";

interface Props<Entry> extends Pick<FlashListProps<Entry>, ListOptions> {
  entries: readonly Entry[];
  keyOf: (entry: Entry) => string;
  /** A card is reused only for another of its type. */
  typeOf: (entry: Entry) => string;
  renderCard: (entry: Entry) => ReactNode;
  header?: ReactNode;
  empty: ReactNode;
}

/** A screen's scrolling column of cards. */
export function CardList<Entry extends object>({
  entries,
  keyOf,
  typeOf,
  renderCard,
  header,
  empty,
  ...options
}: Props<Entry>): ReactNode {
  const { paddingTop, paddingBottom } = useContentPadding(SPACE_BELOW);
  const list = useRef<FlashListRef<Entry | null>>(null);
  useScrollToTop(list);

  // The list holds its first visible row still when cards are added. With this as a row of its own,
  // a new card comes into view for a reader at the top, and moves nothing for one further down.
  const top = (
    <View style={{ paddingTop }}>
      {header && <View className={ROW}>{header}</View>}
      {entries.length === 0 && empty}
    </View>
  );
  return (
    <FlashList
      ref={list}
      data={[null, ...entries]}
      keyExtractor={(entry) => (entry ? keyOf(entry) : "top")}
      getItemType={(entry) => (entry ? typeOf(entry) : "top")}
      renderItem={({ item }) => (item ? <View className={ROW}>{renderCard(item)}</View> : top)}
      contentContainerStyle={{ paddingBottom }}
      progressViewOffset={paddingTop}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...options}
    />
  );
}
