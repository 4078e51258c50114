import { useQuery } from "@tanstack/react-query";

import type { Database } from "@/db/database";
import type { Access } from "@/db/visibility";
import { useServices } from "@/hooks/app/useServices";
import { useAccess } from "@/hooks/locks/useAccess";

/**
 * An "item" read runs again when that item changes, and a "list" read after any change. A "tally"
 * costs more, so it follows a burst of changes less closely.
 */
type ReadKey =
  readonly ["item", id: string, ...unknown[]] | readonly ["list" | "tally", ...unknown[]];

/** Reads during the first render, so there is nothing to wait for, and stays current after it. */
export function useLibraryRead<Result extends NonNullable<unknown> | null>(
  key: ReadKey,
  read: (db: Database, access: Access) => Result,
): Result {
  const { db } = useServices().library;
  const access = useAccess();
  const readNow = () => ({ result: read(db, access) });
  return useQuery({ queryKey: [...key, access], queryFn: readNow, initialData: readNow }).data
    .result;
}
