import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Spinner } from "@/components/ui/Spinner";
import type { Feed } from "@/db/feeds";
import { useOpenFeedEditor } from "@/hooks/feeds/useOpenFeedEditor";
import type { LocalEntries } from "@/hooks/localFeeds/useLocalEntries";

interface Props {
  feed: Feed;
  state: LocalEntries["state"];
  /** The kinds of file that would show here. */
  wanted: string;
}

/** Says why a local feed shows nothing. */
export function NoEntries({ feed, state, wanted }: Props): ReactNode {
  const openEditor = useOpenFeedEditor();
  const source = `“${feed.localFolderName ?? feed.name}”`;

  if (state === "scanning") {
    return (
      <View className="pt-24">
        <Spinner label="Reading the folder" />
      </View>
    );
  }
  if (state === "unavailable") {
    return (
      <EmptyState
        icon="folder-open-outline"
        title="Folder unavailable, pick again"
        message={`${source} was moved or unplugged, or Tuckaway may no longer read it.`}
      >
        <Button label="Pick again" onPress={() => openEditor(feed)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="images-outline"
      title="Nothing here yet"
      message={`Put ${wanted} files in ${source} and they show here.`}
    />
  );
}
