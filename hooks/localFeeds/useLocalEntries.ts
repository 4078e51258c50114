import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import type { Feed } from "@/db/feeds";
import { useServices } from "@/hooks/app/useServices";
import { useAccess } from "@/hooks/locks/useAccess";
import { type LocalEntry, scanSource } from "@/services/localFeeds/scan";

export interface LocalEntries {
  state: "scanning" | "unavailable" | "ready";
  entries: LocalEntry[];
  rescan: () => Promise<unknown>;
}

/** A local feed's files. They are held only in memory, and only while a screen shows them. */
export function useLocalEntries({ localFolderBookmark, sortDir, locked }: Feed): LocalEntries {
  const { localSources } = useServices().device;
  const access = useAccess();
  const bookmark = locked && access === "locked" ? null : localFolderBookmark;

  async function scan() {
    const entries = bookmark === null ? null : await scanSource(localSources, bookmark);
    return entries && sortDir === "desc" ? entries.reverse() : entries;
  }

  const { data, refetch } = useQuery({ queryKey: ["local", bookmark, sortDir], queryFn: scan });
  const rescan = useCallback(() => refetch({ cancelRefetch: false }), [refetch]);
  if (data) return { state: "ready", entries: data, rescan };
  return { state: data === null ? "unavailable" : "scanning", entries: [], rescan };
}
