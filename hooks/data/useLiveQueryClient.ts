import { QueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useThrottledCallback } from "use-debounce";

import type { Library } from "@/services/library/library";

/** An import commits many times a second. Lists need not follow each one. */
const LIST_REFRESH_MS = 200;
const TALLY_REFRESH_MS = 1500;

function createClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Reads are local and quick. Nothing is kept once off screen, so nothing stale can show.
      queries: {
        networkMode: "always",
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        throwOnError: true,
      },
    },
  });
}

/** The cache behind every read, refreshed by the library's changes. */
export function useLiveQueryClient({ changes }: Library): QueryClient {
  const [client] = useState(createClient);
  const refreshLists = useThrottledCallback(
    () => client.invalidateQueries({ queryKey: ["list"] }),
    LIST_REFRESH_MS,
  );
  const refreshTallies = useThrottledCallback(
    () => client.invalidateQueries({ queryKey: ["tally"] }),
    TALLY_REFRESH_MS,
  );

  useEffect(
    () =>
      changes.subscribe((touched) => {
        if (touched === "everything") return void client.invalidateQueries();
        const ids = new Set<unknown>(touched);
        void client.invalidateQueries({
          queryKey: ["item"],
          predicate: ({ queryKey }) => ids.has(queryKey[1]),
        });
        void refreshLists();
        void refreshTallies();
      }),
    [changes, client, refreshLists, refreshTallies],
  );
  return client;
}
