import { type ImportProgress, listImports } from "@/db/imports";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";

export function useImports(): ImportProgress[] {
  return useLibraryRead(["list", "imports"], listImports);
}
