import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { type ReactNode, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { Composer } from "@/app/compose/Composer";
import { FeedEditor } from "@/app/feed/FeedEditor";
import { FeedSwitcher } from "@/app/feed/FeedSwitcher";
import { ShelfScreen } from "@/app/feed/ShelfScreen";
import { EpisodeDetail } from "@/app/item/EpisodeDetail";
import { ItemMenu } from "@/app/item/ItemMenu";
import { MoveItem } from "@/app/item/MoveItem";
import { PhotoViewer } from "@/app/item/PhotoViewer";
import { PostDetail } from "@/app/item/PostDetail";
import { ProfileDetail } from "@/app/item/ProfileDetail";
import { VideoViewer } from "@/app/item/VideoViewer";
import { Reader } from "@/app/reader/Reader";
import { ReaderOptionsSheet } from "@/app/reader/ReaderOptionsSheet";
import { AddLink } from "@/app/save/AddLink";
import { SearchScreen } from "@/app/search/SearchScreen";
import { SettingsStack } from "@/app/settings/SettingsStack";
import { TabNavigator } from "@/app/tabs/TabNavigator";
import { ScreenFrame } from "@/components/navigation/ScreenFrame";
import { useIncomingShares } from "@/hooks/app/useIncomingShares";
import { useNotices } from "@/hooks/app/useNotices";
import { useLeaveLockedRoutes } from "@/hooks/locks/useLeaveLockedRoutes";
import { useAppearance } from "@/hooks/ui/useAppearance";

import type { RootRoutes } from "./routes";

const Stack = createNativeStackNavigator<RootRoutes>();

/** Contained, so that on iOS our toasts, dialogs and privacy cover still draw above a sheet. */
const sheet: NativeStackNavigationOptions = {
  presentation: "containedTransparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
};

export function RootNavigator(): ReactNode {
  const { scheme, palette } = useAppearance();
  const animation = useReducedMotion() ? "fade" : "slide_from_right";
  const navigator = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);

  useIncomingShares(navigator, isReady);
  useLeaveLockedRoutes(navigator);
  useNotices();

  const colors = { ...DefaultTheme.colors, background: palette.page };
  return (
    <NavigationContainer
      ref={navigator}
      theme={{ ...DefaultTheme, dark: scheme === "dark", colors }}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        // From iOS 26 a swipe anywhere goes back, and would contend with galleries and seek bars.
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Settings" component={SettingsStack} />
        <Stack.Screen name="Shelf" component={ShelfScreen} />
        <Stack.Screen name="FeedEditor" component={FeedEditor} />
        <Stack.Screen name="Reader" component={Reader} />
        <Stack.Screen name="Post" component={PostDetail} />
        <Stack.Screen name="Profile" component={ProfileDetail} />
        <Stack.Screen name="Episode" component={EpisodeDetail} />

        <Stack.Group screenOptions={{ animation: "fade" }}>
          <Stack.Screen name="Compose" component={Composer} />
          <Stack.Screen name="Photos" component={PhotoViewer} />
          <Stack.Screen name="Videos" component={VideoViewer} />
        </Stack.Group>

        <Stack.Group screenOptions={sheet}>
          <Stack.Screen name="AddLink" component={AddLink} />
          <Stack.Screen name="FeedSwitcher" component={FeedSwitcher} />
          <Stack.Screen name="ItemMenu" component={ItemMenu} />
          <Stack.Screen name="MoveItem" component={MoveItem} />
          <Stack.Screen name="ReaderOptions" component={ReaderOptionsSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
