import type { ReactNode } from "react";
import { View } from "react-native";

import { feedIcon } from "@/components/feeds/feedLook";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { SheetButtons } from "@/components/ui/SheetButtons";
import { SheetRow } from "@/components/ui/SheetRow";
import type { Feed } from "@/db/feeds";
import { useServices } from "@/hooks/app/useServices";
import { useCurrentFeed } from "@/hooks/feeds/useCurrentFeed";
import { useFeeds } from "@/hooks/feeds/useFeeds";
import { useFeedSummary } from "@/hooks/feeds/useFeedSummary";
import { useOpenFeed } from "@/hooks/feeds/useOpenFeed";
import { useOpenFeedEditor } from "@/hooks/feeds/useOpenFeedEditor";
import { useAccess } from "@/hooks/locks/useAccess";

function FeedChoice({ feed, isCurrent }: { feed: Feed; isCurrent: boolean }) {
  const { hint } = useFeedSummary(feed);
  const open = useOpenFeed();
  const edit = useOpenFeedEditor();
  return (
    <View className="flex-row items-center rounded-row bg-inset pr-2">
      <View className="flex-1">
        <SheetRow
          icon={feedIcon(feed)}
          label={feed.name}
          hint={hint}
          tone={isCurrent ? "accent" : "body"}
          aria-selected={isCurrent}
          trailing={isCurrent && <Icon name="checkmark-circle" size={22} tone="accent" />}
          onPress={() => open(feed)}
        />
      </View>
      <IconButton
        isBare
        icon="options-outline"
        label={`Edit ${feed.name}`}
        onPress={() => edit(feed)}
      />
    </View>
  );
}

export function FeedSwitcher(): ReactNode {
  const feeds = useFeeds();
  const current = useCurrentFeed();
  const openEditor = useOpenFeedEditor();
  const isUnlocked = useAccess() === "unlocked";
  const { lock } = useServices();
  return (
    <Sheet
      title="Your feeds"
      footer={<SheetButtons label="New feed" onPress={() => openEditor()} />}
    >
      {isUnlocked && (
        <SheetRow icon="lock-closed-outline" tone="accent" label="Lock now" onPress={lock.relock} />
      )}
      {feeds.map((feed) => (
        <FeedChoice key={feed.id} feed={feed} isCurrent={feed.id === current.id} />
      ))}
    </Sheet>
  );
}
