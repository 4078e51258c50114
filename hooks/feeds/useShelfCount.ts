import { countOnShelf, type Shelf } from "@/db/shelves";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";

export function useShelfCount(shelf: Shelf): number {
  return useLibraryRead(["tally", "shelf count", shelf], (db, access) =>
    countOnShelf(db, access, shelf),
  );
}
