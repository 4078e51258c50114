import { readSettings, type Settings } from "@/db/settings";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";

export function useSettings(): Settings {
  return useLibraryRead(["list", "settings"], readSettings);
}
