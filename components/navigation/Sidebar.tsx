import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { feedIcon } from "@/components/feeds/feedLook";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { useCurrentFeed } from "@/hooks/feeds/useCurrentFeed";
import { useFeeds } from "@/hooks/feeds/useFeeds";
import { useOpenFeed } from "@/hooks/feeds/useOpenFeed";

import { type TabBarProps, tabs } from "./tabs";

function Entry({
  icon,
  isCurrent = false,
  ...props
}: TouchableProps & { icon: IconName; isCurrent?: boolean }) {
  return (
    <Touchable
      aria-selected={isCurrent}
      className={`min-h-12 flex-row items-center gap-3 rounded-2xl px-4 ${isCurrent ? "bg-accentTint" : "bg-card"}`}
      {...props}
    >
      <Icon name={icon} tone={isCurrent ? "accent" : "muted"} />
      <Text
        variant="label"
        tone={isCurrent ? "accent" : "body"}
        numberOfLines={1}
        className="flex-1 text-left"
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

/** Takes the tab pill's place in a wide window, and lists the feeds as well. */
export function Sidebar({ current, onChoose }: TabBarProps): ReactNode {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const feeds = useFeeds();
  const currentFeed = useCurrentFeed();
  const openFeed = useOpenFeed();

  return (
    <View role="navigation" aria-label="Sidebar" className="w-64 border-r border-line bg-card">
      <ScrollView contentContainerStyle={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="gap-7 px-4 py-5">
          <Text variant="screenTitle" className="px-2" maxFontSizeMultiplier={1}>
            Tuckaway
          </Text>
          <View role="tablist" className="gap-1">
            {tabs.map(({ name, icon }) => (
              <Entry
                key={name}
                role="tab"
                label={name}
                icon={name === current ? icon : `${icon}-outline`}
                isCurrent={name === current}
                onPress={() => onChoose(name)}
              />
            ))}
          </View>
          <Section caption="Feeds">
            <View className="gap-1">
              {feeds.map((feed) => (
                <Entry
                  key={feed.id}
                  label={feed.name}
                  icon={feedIcon(feed)}
                  isCurrent={feed.id === currentFeed.id}
                  onPress={() => openFeed(feed, current === "Watch" ? "Watch" : "Feed")}
                />
              ))}
              <Entry
                label="New feed"
                icon="add"
                onPress={() => navigation.navigate("FeedEditor", {})}
              />
            </View>
          </Section>
        </View>
      </ScrollView>
    </View>
  );
}
