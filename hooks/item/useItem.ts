import { showItem, type ShownItem } from "@/db/shownItems";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";

/** Null when the item is gone or locked. */
export function useItem(id: string): ShownItem | null {
  return useLibraryRead(["item", id], (db, access) => showItem(db, access, id));
}
