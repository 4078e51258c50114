import { showArticle } from "@/db/shownItems";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";

/** Null when the item has no snapshot on this device. */
export function useSnapshotPath(itemId: string): string | null {
  return useLibraryRead(
    ["item", itemId, "snapshot"],
    (db, access) => showArticle(db, access, itemId)?.snapshotHtmlPath ?? null,
  );
}
