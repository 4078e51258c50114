import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useContentPadding } from "@/hooks/useContentPadding";

/** Leaves the last card clear of the tab pill and the floating button. */
const SPACE_BELOW = 160;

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
  return (
    <FlashList
      renderItem={({ item }) => <ListRow>{renderCard(item)}</ListRow>}
      ListHeaderComponent={header && <ListRow>{header}</ListRow>}
      ListEmptyComponent={empty}
      contentContainerStyle={padding}
      // A new card scrolls into view at the top, and moves nothing under a reader further down.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 120 }}
      progressViewOffset={padding.paddingTop}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...list}
    />
  );
}
