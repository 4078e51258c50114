import { type ReactNode, useState } from "react";

import { CardList } from "@/components/cards/CardList";
import { feel } from "@/components/ui/haptics";
import { Text } from "@/components/ui/Text";
import type { Feed } from "@/db/feeds";
import { useLocalEntries } from "@/hooks/localFeeds/useLocalEntries";
import { useRescanOnOpen } from "@/hooks/localFeeds/useRescanOnOpen";
import { pluralize } from "@/lib/format";

import { LocalCard } from "./LocalCard";
import { NoEntries } from "./NoEntries";

/** A folder or photo album, scrolled as a feed. */
export function LocalFeed({ feed }: { feed: Feed }): ReactNode {
  const { state, entries, rescan } = useLocalEntries(feed);
  const [isPulled, setPulled] = useState(false);
  useRescanOnOpen(rescan);

  async function onPull() {
    feel("light");
    setPulled(true);
    await rescan();
    setPulled(false);
  }

  const summary = (
    <Text variant="caption" tone="muted" numberOfLines={1} className="px-3 pb-1">
      {`${pluralize(entries.length, "item")} in ${feed.localFolderName ?? feed.name}`}
    </Text>
  );
  return (
    <CardList
      aria-label="Photos and videos"
      entries={entries}
      keyOf={(entry) => entry.uri}
      typeOf={(entry) => entry.type}
      renderCard={(entry) => <LocalCard entry={entry} feedId={feed.id} />}
      header={entries.length > 0 ? summary : undefined}
      empty={<NoEntries feed={feed} state={state} wanted="JPG, PNG, HEIC, MP4 or MOV" />}
      refreshing={isPulled}
      onRefresh={onPull}
    />
  );
}
