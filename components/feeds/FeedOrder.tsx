import type { ReactNode } from "react";
import { View } from "react-native";

import { Group } from "@/components/ui/Group";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import type { Feed } from "@/db/feeds";
import { useMoveFeed } from "@/hooks/feeds/useMoveFeed";

import { feedIcon } from "./feedLook";

/** The user's feeds, each with buttons that move it. */
export function FeedOrder({ feeds }: { feeds: Feed[] }): ReactNode {
  const move = useMoveFeed();
  return (
    <Group caption="Order of feeds" note="Home always comes first.">
      {feeds.map((feed, index) => (
        <View key={feed.id} className="flex-row items-center gap-1 py-3 pl-5 pr-4">
          <IconTile icon={feedIcon(feed)} tone="accent" />
          <Text variant="label" numberOfLines={2} className="flex-1 px-3 text-left">
            {feed.name}
          </Text>
          <IconButton
            icon="arrow-up"
            label={`Move ${feed.name} up`}
            disabled={index === 0}
            onPress={() => move(feed.id, -1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${feed.name} down`}
            disabled={index === feeds.length - 1}
            onPress={() => move(feed.id, 1)}
          />
        </View>
      ))}
    </Group>
  );
}
