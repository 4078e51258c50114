import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { WebFrame } from "@/components/ui/WebFrame";
import type { ShownItem } from "@/db/shownItems";
import { useOpenLink } from "@/hooks/app/useOpenLink";
import { useSnapshotPath } from "@/hooks/reader/useSnapshotPath";
import { formatDate } from "@/lib/format";

import { BottomBar } from "./BottomBar";

/** The "Original page" tab: the snapshot, with a way to the page as it is today. */
export function OriginalPage({ item }: { item: ShownItem }): ReactNode {
  const openLink = useOpenLink();
  const path = useSnapshotPath(item.id);
  const [brokenPath, setBrokenPath] = useState<string | null>(null);
  const { sourceUrl, savedAt, hasFilesElsewhere } = item;

  const openOriginal = sourceUrl !== null && (
    <Button
      isCompact
      look="tinted"
      icon="open-outline"
      label="Open original"
      onPress={() => openLink(sourceUrl)}
    />
  );

  if (!path || path === brokenPath) {
    const message = hasFilesElsewhere
      ? "It is on another device. Turn on Sync media on both, or choose Re-fetch from the menu."
      : "The article is in the Reader tab. To try for the whole page, choose Re-fetch from the menu.";
    return (
      <ScrollView className="bg-page" contentContainerClassName="py-12">
        <EmptyState icon="globe-outline" title="No copy of the page" message={message}>
          {openOriginal}
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <>
      {/* A page that sets no background counts on a white one, whatever the Reader's theme. */}
      <View className="flex-1 bg-white">
        <WebFrame
          label="Saved page"
          source={{ path }}
          runsScripts={false}
          onOpenLink={openLink}
          onError={() => setBrokenPath(path)}
        />
      </View>
      <BottomBar note={`Saved ${formatDate(savedAt)}`}>{openOriginal}</BottomBar>
    </>
  );
}
