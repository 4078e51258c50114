import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useFeeds } from "@/hooks/feeds/useFeeds";
import { useUnlock } from "@/hooks/locks/useUnlock";

import type { DraftForm } from "./useDraft";

/** Aims the draft at feeds. A locked one makes the draft secret, so it takes an unlock. */
export function useDraftFeeds({ draft, change }: DraftForm): (feedIds: string[]) => void {
  const navigation = useNavigation();
  const feeds = useFeeds();
  const unlock = useUnlock();
  const lockedAmong = (ids: string[]) => feeds.find((feed) => feed.locked && ids.includes(feed.id));
  const feedId = lockedAmong(draft.feedIds)?.id;

  // A relock closes the routes that name a locked feed.
  useEffect(() => navigation.dispatch(CommonActions.setParams({ feedId })), [feedId, navigation]);

  return async (feedIds) => {
    const locked = lockedAmong(feedIds);
    if (!locked || (await unlock(`Write in ${locked.name}`))) change({ feedIds });
  };
}
