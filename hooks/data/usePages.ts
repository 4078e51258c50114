import { type InfiniteData, useInfiniteQuery } from "@tanstack/react-query";

import type { Database } from "@/db/database";
import type { Cursor, ItemRef, Page } from "@/db/paging";
import type { Access } from "@/db/visibility";
import { useServices } from "@/hooks/app/useServices";
import { useAccess } from "@/hooks/locks/useAccess";

export interface Pages {
  refs: ItemRef[];
  loadMore: () => void;
}

const toRefs = ({ pages }: InfiniteData<Page>) => pages.flatMap((page) => page.refs);

/** A paged list of items that stays current. */
export function usePages(
  key: readonly unknown[],
  read: (db: Database, access: Access, cursor: Cursor | null) => Page,
): Pages {
  const { db } = useServices().library;
  const access = useAccess();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ["list", ...key, access],
    queryFn: ({ pageParam }: { pageParam: Cursor | null }) => read(db, access, pageParam),
    initialData: () => ({ pages: [read(db, access, null)], pageParams: [null] }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: toRefs,
  });
  return {
    refs: data,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
