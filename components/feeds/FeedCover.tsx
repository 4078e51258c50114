import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Picture } from "@/components/ui/Picture";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Feed } from "@/db/feeds";
import { useFeedSummary } from "@/hooks/feeds/useFeedSummary";

import { feedIcon } from "./feedLook";

interface Props {
  feed: Feed;
  onOpen: () => void;
  /** Buttons beside the name. */
  children: ReactNode;
}

/** A feed in the Library: a collage of its newest pictures over its name and count. */
export function FeedCover({ feed, onOpen, children }: Props): ReactNode {
  const { hint, covers } = useFeedSummary(feed);
  const [first = null, ...others] = covers;

  return (
    <View className="rounded-group border border-line bg-panel p-2">
      <Touchable
        label={feed.name}
        accessibilityHint={hint}
        className="aspect-[1.3] w-full flex-row gap-0.5 overflow-hidden rounded-3xl"
        onPress={onOpen}
      >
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
      </Touchable>
      <View className="min-h-14 flex-row items-center pl-2.5 pt-1">
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {feed.name}
          </Text>
          <Text variant="hint" tone="muted" numberOfLines={1}>
            {hint}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}
