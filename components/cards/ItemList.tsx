import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useContentPadding } from "@/hooks/useContentPadding";
import type { Pages } from "@/hooks/usePages";

import { type CardContext, ItemCard } from "./ItemCard";

/** Leaves the last card clear of the tab pill and the floating button. */
const SPACE_BELOW = 160;

/** One row of a list, centred at a readable width. */
export function ListRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="w-full max-w-column self-center px-3 pb-2">{children}</View>;
}

interface Props extends CardContext {
  pages: Pages;
  header?: ReactElement;
  empty: ReactElement;
  onRefresh?: () => void;
}

export function ItemList({ pages, header, empty, onRefresh, feedId, query }: Props): ReactNode {
  const padding = useContentPadding(SPACE_BELOW);
  return (
    <FlashList
      aria-label="Saved items"
      data={pages.refs}
      keyExtractor={(ref) => ref.id}
      getItemType={(ref) => ref.kind}
      renderItem={({ item }) => (
        <ListRow>
          <ItemCard itemId={item.id} feedId={feedId} query={query} />
        </ListRow>
      )}
      ListHeaderComponent={header && <ListRow>{header}</ListRow>}
      ListEmptyComponent={empty}
      contentContainerStyle={padding}
      // A new save scrolls into view at the top, and moves nothing under a reader further down.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 120 }}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={2}
      // Each card shows its own progress, so the list's spinner has nothing to wait for.
      refreshing={false}
      onRefresh={onRefresh}
      progressViewOffset={padding.paddingTop}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
