import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Picture } from "@/components/ui/Picture";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Feed } from "@/db/feeds";
import { useFeedSummary } from "@/hooks/feeds/useFeedSummary";
import { useOpenFeed } from "@/hooks/feeds/useOpenFeed";
import { useOpenFeedEditor } from "@/hooks/feeds/useOpenFeedEditor";

import { feedIcon } from "./feedLook";

/** A feed in the Library: a collage of its newest pictures over its name and count. */
export function FeedCover({ feed }: { feed: Feed }): ReactNode {
  const open = useOpenFeed();
  const edit = useOpenFeedEditor();
  const { hint, covers } = useFeedSummary(feed);
  const [first = null, ...others] = covers;

  return (
    <View className="grow rounded-group border border-line bg-panel">
      <Touchable
        label={feed.name}
        accessibilityHint={hint}
        className="grow p-2"
        onPress={() => open(feed, "Feed")}
      >
        <View className="aspect-[1.3] w-full flex-row gap-0.5 overflow-hidden rounded-3xl">
          <Picture
            source={first}
            fallback={<Icon name={feedIcon(feed)} size={36} tone="accent" />}
            className="flex-[2] bg-accentTint"
          />
          {others.length > 0 && (
            <View className="flex-1 gap-0.5">
              {others.map((path) => (
                <Picture key={path} source={path} className="flex-1" />
              ))}
            </View>
          )}
        </View>
        <Text variant="label" numberOfLines={2} className="mx-2 mb-auto mt-2.5 text-left">
          {feed.name}
        </Text>
        <Text variant="hint" tone="muted" numberOfLines={2} className="my-1.5 ml-2 mr-8">
          {hint}
        </Text>
      </Touchable>
      <IconButton
        isBare
        icon="options-outline"
        label={`Edit ${feed.name}`}
        className="absolute bottom-0 right-1.5"
        onPress={() => edit(feed)}
      />
    </View>
  );
}
