import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { FeedGrid } from "@/components/feeds/FeedGrid";
import { FeedOrder } from "@/components/feeds/FeedOrder";
import { ShelfTile } from "@/components/feeds/ShelfTile";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useFeeds } from "@/hooks/feeds/useFeeds";
import { useOpenFeedEditor } from "@/hooks/feeds/useOpenFeedEditor";

export function LibraryTab(): ReactNode {
  const feeds = useFeeds();
  const ownFeeds = feeds.filter((feed) => !feed.isHome);
  const openEditor = useOpenFeedEditor();
  const [isReordering, setReordering] = useState(false);

  const buttons = (
    <>
      {ownFeeds.length > 1 && (
        <IconButton
          icon="swap-vertical"
          label="Reorder feeds"
          onPress={() => setReordering(true)}
        />
      )}
      <IconButton icon="add" tone="accent" label="New feed" onPress={() => openEditor()} />
    </>
  );
  const header = (
    <Header isRoot title="Library">
      {isReordering ? (
        <Button isCompact label="Done" onPress={() => setReordering(false)} />
      ) : (
        buttons
      )}
    </Header>
  );
  return (
    <ScrollScreen header={header} className="gap-8 px-5 pb-24 pt-3">
      <View className="flex-row gap-2">
        <ShelfTile shelf="unread" />
        <ShelfTile shelf="attention" />
        <ShelfTile shelf="deleted" />
      </View>
      {isReordering ? <FeedOrder feeds={ownFeeds} /> : <FeedGrid feeds={feeds} />}
    </ScrollScreen>
  );
}
