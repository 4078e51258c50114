import { useNavigation } from "@react-navigation/native";

import type { Feed } from "@/db/feeds";
import { useUnlock } from "@/hooks/locks/useUnlock";

/** Opens the editor over the tabs, for a new feed if none is given. A locked one needs an unlock. */
export function useOpenFeedEditor(): (feed?: Feed) => Promise<void> {
  const navigation = useNavigation();
  const unlock = useUnlock();

  return async (feed) => {
    if (feed?.locked && !(await unlock(`Edit ${feed.name}`))) return;
    navigation.navigate("Tabs", undefined, { pop: true });
    navigation.navigate("FeedEditor", { feedId: feed?.id });
  };
}
