import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { useFeeds } from "@/hooks/useFeeds";
import { takesItems } from "@/lib/feed";
import { toggled } from "@/lib/toggled";

import { feedIcon } from "./feedLook";

interface Props {
  /** None means Home alone. */
  feedIds: readonly string[];
  onChange: (feedIds: string[]) => void;
}

export function FeedPicker({ feedIds, onChange }: Props): ReactNode {
  const feeds = useFeeds().filter(takesItems);
  return (
    <View role="group" aria-label="Feeds" className="flex-row flex-wrap gap-x-2">
      <Chip
        label="Home only"
        icon="file-tray-full-outline"
        isChosen={feedIds.length === 0}
        onPress={() => onChange([])}
      />
      {feeds.map((feed) => (
        <Chip
          key={feed.id}
          label={feed.name}
          icon={feedIcon(feed)}
          isChosen={feedIds.includes(feed.id)}
          onPress={() => onChange(toggled(feedIds, feed.id))}
        />
      ))}
    </View>
  );
}
