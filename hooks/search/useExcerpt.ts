import { searchExcerpt } from "@/db/search";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";
import type { Span } from "@/lib/search/excerpt";

export function useExcerpt(itemId: string, query: string): Span[] {
  return useLibraryRead(["item", itemId, "excerpt", query], (db, access) =>
    searchExcerpt(db, access, itemId, query),
  );
}
