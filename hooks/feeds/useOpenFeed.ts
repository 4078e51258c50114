import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";

import type { Feed } from "@/db/feeds";
import { useUnlock } from "@/hooks/locks/useUnlock";
import { HOME_FEED_ID } from "@/lib/feed";
import { feedChosen } from "@/store/viewSlice";

type OpenFeed = (feed: Feed, tab?: "Feed" | "Watch") => Promise<void>;

/** Shows a feed, in the given tab or the current one. A refused unlock leads to Home. */
export function useOpenFeed(): OpenFeed {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const unlock = useUnlock();

  return async (feed, tab) => {
    const mayOpen = !feed.locked || (await unlock(`Open ${feed.name}`));
    dispatch(feedChosen(mayOpen ? feed.id : HOME_FEED_ID));
    navigation.navigate("Tabs", tab && { screen: tab }, { pop: true });
  };
}
