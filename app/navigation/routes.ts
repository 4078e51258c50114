import type { NavigatorScreenParams, RouteProp } from "@react-navigation/native";

import type { Shelf } from "@/db/shelves";
import type { VideoRef } from "@/db/videos";

export type TabRoutes = {
  Feed: undefined;
  Watch: undefined;
  Library: undefined;
};

/** Params carry ids. A relock closes every route whose `itemId` or `feedId` is locked. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: undefined;
  Settings: undefined;
  Shelf: { shelf: Shelf };
  FeedEditor: { feedId?: string };
  /** `itemId` is the post to edit. The composer sets `feedId` while it is aimed at a locked feed. */
  Compose: { itemId?: string; feedId?: string };

  Reader: { itemId: string };
  Post: { itemId: string };
  Profile: { itemId: string };
  Episode: { itemId: string };
  /** `startAt` is the path of one of an item's photos, or the address of one in a local feed. */
  Photos: ({ itemId: string } | { feedId: string }) & { startAt: string };
  /** Starts at an item's video or a local file, and goes on through the feed if one is given. */
  Videos: (VideoRef & { feedId?: string }) | { feedId: string; startAt: string };

  AddLink: { sharedText?: string };
  FeedSwitcher: undefined;
  ItemMenu: { itemId: string; feedId?: string };
  MoveItem: { itemId: string };
  ReaderOptions: undefined;
};

export interface RouteProps<Name extends keyof RootRoutes> {
  route: RouteProp<RootRoutes, Name>;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
