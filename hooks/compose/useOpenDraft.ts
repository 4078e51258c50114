import { useEffect, useState } from "react";

import type { Draft } from "@/db/drafts";
import { useServices } from "@/hooks/app/useServices";
import { useDefaultFeedIds } from "@/hooks/feeds/useDefaultFeedIds";
import { dropIdleDrafts, openDraft } from "@/services/ownPosts/drafts";

/** The draft that the composer starts from, and a way to start over once that one is discarded. */
export function useOpenDraft(itemId: string | null): [Draft | null, () => void] {
  const { library, lock } = useServices();
  const feedIds = useDefaultFeedIds();
  const open = () => openDraft(library, lock.access.get(), { itemId, feedIds });
  const [draft, setDraft] = useState(open);

  useEffect(() => {
    // It runs on arriving too, for what a kill or a full disk kept it from on leaving.
    const tidy = () => void dropIdleDrafts(library).catch(() => {});
    tidy();
    return tidy;
  }, [library]);

  return [draft, () => setDraft(open())];
}
