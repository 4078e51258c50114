import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";

import { useContentPadding } from "@/hooks/useContentPadding";

/** Leaves the last card clear of the tab pill and the floating button. */
const SPACE_BELOW = 160;
const NEAR_TOP = 120;

/** One row of a list, centred at a readable width. */
function ListRow({ children }: { children: ReactNode }) {
  return <View className="w-full max-w-column self-center px-3 pb-2">{children}</View>;
}

interface Props<Entry> extends Omit<FlashListProps<Entry>, "renderItem"> {
  renderCard: (entry: Entry) => ReactNode;
  header?: ReactElement;
  empty: ReactElement;
}

/** A screen's scrolling column of cards. */
export function CardList<Entry>({ renderCard, header, empty, ...list }: Props<Entry>): ReactNode {
  const padding = useContentPadding(SPACE_BELOW);
  const cards = useRef<FlashListRef<Entry>>(null);
  const scrolled = useRef(0);

  // The list holds still when a card is added above. A reader at the top wants to see that card.
  const first = list.data?.[0];
  const firstKey = first && list.keyExtractor?.(first, 0);
  useEffect(() => {
    if (scrolled.current < NEAR_TOP) cards.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstKey]);

  return (
    <FlashList
      ref={cards}
      renderItem={({ item }) => <ListRow>{renderCard(item)}</ListRow>}
      ListHeaderComponent={header && <ListRow>{header}</ListRow>}
      ListEmptyComponent={empty}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: NEAR_TOP }}
      onScroll={({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.y;
      }}
      progressViewOffset={padding.paddingTop}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...list}
    />
  );
}
