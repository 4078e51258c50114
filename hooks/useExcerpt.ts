import { searchExcerpt } from "@/db/search";
import type { Span } from "@/lib/search/excerpt";

import { useLibraryRead } from "./useLibraryRead";

export function useExcerpt(itemId: string, query: string): Span[] {
  return useLibraryRead(["item", itemId, "excerpt", query], (db, access) =>
    searchExcerpt(db, access, itemId, query),
  );
}
