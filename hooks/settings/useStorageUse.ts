import { largestItemIds, type StorageShare, storageShares } from "@/db/storageUse";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";

export function useStorageUse(): { shares: StorageShare[]; largestIds: string[] } {
  return useLibraryRead(["tally", "storage"], (db, access) => ({
    shares: storageShares(db, access),
    largestIds: largestItemIds(db, access),
  }));
}
