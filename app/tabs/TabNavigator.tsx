import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { TabRoutes } from "@/app/navigation/routes";
import { ScreenFrame } from "@/components/navigation/ScreenFrame";
import { Sidebar } from "@/components/navigation/Sidebar";
import { TabPill } from "@/components/navigation/TabPill";
import type { TabBarProps } from "@/components/navigation/tabs";
import { UnderBar } from "@/components/ui/UnderBar";
import { useIsWide } from "@/hooks/ui/useIsWide";

import { FeedTab } from "./FeedTab";
import { LibraryTab } from "./LibraryTab";
import { WatchTab } from "./WatchTab";

const Tabs = createBottomTabNavigator<TabRoutes>();

/** The tabs stay at one place in the tree at any width, so resizing keeps the user's place. */
function TabFrame({ children, ...bar }: TabBarProps & { children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <View className="flex-1 flex-row">
      {isWide && <Sidebar {...bar} />}
      <UnderBar bar={!isWide && <TabPill {...bar} />}>{children}</UnderBar>
    </View>
  );
}

type TabNavigation = Pick<BottomTabBarProps["navigation"], "getState" | "emit" | "navigate">;

function pressTab(navigation: TabNavigation, name: keyof TabRoutes) {
  const target = navigation.getState().routes.find((route) => route.name === name)?.key;
  // On this event, a tab that is already showing scrolls to its top.
  navigation.emit({ type: "tabPress", target, canPreventDefault: true });
  navigation.navigate(name);
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      tabBar={() => null}
      layout={({ state, navigation, children }) => (
        <TabFrame
          current={state.routes[state.index]?.name}
          onChoose={(name) => pressTab(navigation, name)}
        >
          {children}
        </TabFrame>
      )}
    >
      <Tabs.Screen name="Feed" component={FeedTab} />
      <Tabs.Screen name="Watch" component={WatchTab} />
      <Tabs.Screen name="Library" component={LibraryTab} />
    </Tabs.Navigator>
  );
}
