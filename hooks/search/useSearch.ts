import { type Search, searchPage } from "@/db/search";
import { type Pages, usePages } from "@/hooks/data/usePages";

export function useSearch(search: Search): Pages {
  return usePages(["search", search], (db, access, cursor) =>
    searchPage(db, access, search, cursor),
  );
}
