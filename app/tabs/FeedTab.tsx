import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { FeedTitle } from "@/components/feeds/FeedTitle";
import { SavedFeed } from "@/components/feeds/SavedFeed";
import { LocalFeed } from "@/components/localFeeds/LocalFeed";
import { ComposeButton } from "@/components/navigation/ComposeButton";
import { HeaderRow } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useCurrentFeed } from "@/hooks/feeds/useCurrentFeed";

export function FeedTab(): ReactNode {
  const { navigate } = useNavigation();
  const feed = useCurrentFeed();

  const header = (
    <HeaderRow>
      <FeedTitle feed={feed} />
      <IconButton icon="search" label="Search" onPress={() => navigate("Search")} />
      <IconButton
        icon="add"
        tone="accent"
        haptic="medium"
        label="Add a link"
        onPress={() => navigate("AddLink", {})}
      />
      <IconButton icon="settings-outline" label="Settings" onPress={() => navigate("Settings")} />
    </HeaderRow>
  );
  return (
    <Screen header={header}>
      {feed.localFolderBookmark ? (
        <LocalFeed key={feed.id} feed={feed} />
      ) : (
        <>
          <SavedFeed key={feed.id} feed={feed} />
          <ComposeButton />
        </>
      )}
    </Screen>
  );
}
