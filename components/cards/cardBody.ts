import type { ReactNode } from "react";

import type { ShownItem } from "@/db/shownItems";

export interface CardBodyProps {
  item: ShownItem;
  feedId?: string;
  /** A search result's matching words, which take the place of the card's usual text. */
  excerpt?: ReactNode;
}
