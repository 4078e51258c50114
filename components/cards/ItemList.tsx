import type { ReactElement, ReactNode } from "react";

import type { Pages } from "@/hooks/data/usePages";

import { CardList } from "./CardList";
import { type CardContext, ItemCard } from "./ItemCard";

interface Props extends CardContext {
  pages: Pages;
  header?: ReactElement;
  empty: ReactElement;
  onRefresh?: () => void;
}

export function ItemList({ pages, feedId, query, ...list }: Props): ReactNode {
  return (
    <CardList
      aria-label="Saved items"
      entries={pages.refs}
      keyOf={(ref) => ref.id}
      typeOf={(ref) => ref.kind}
      renderCard={(ref) => <ItemCard itemId={ref.id} feedId={feedId} query={query} />}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={2}
      // Each card shows its own progress, so the list's spinner has nothing to wait for.
      refreshing={false}
      {...list}
    />
  );
}
