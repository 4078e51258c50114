import type { ShownItem } from "@/db/shownItems";

export interface CardBodyProps {
  item: ShownItem;
  feedId?: string;
}
