import type { ReactNode } from "react";

import { ItemList } from "@/components/cards/ItemList";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { feel } from "@/components/ui/haptics";
import type { Feed } from "@/db/feeds";
import { useFeedItems } from "@/hooks/feeds/useFeedItems";
import { formatItemCount } from "@/lib/format";

import { HowToSave } from "./HowToSave";

const NOTHING_SAVED = "Nothing saved yet — share a link to the app or tap +";

function Empty({ feed, isFiltered }: { feed: Feed; isFiltered: boolean }) {
  if (isFiltered) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="Nothing of these kinds"
        message="Edit the feed to change which kinds it shows."
      />
    );
  }
  if (!feed.isHome)
    return <EmptyState icon="bookmark-outline" title="An empty feed" message={NOTHING_SAVED} />;
  return (
    <EmptyState icon="file-tray-outline" title="Tuck it away" message={NOTHING_SAVED}>
      <HowToSave />
    </EmptyState>
  );
}

/** A feed of saved items, as opposed to a local folder's. */
export function SavedFeed({ feed }: { feed: Feed }): ReactNode {
  const { pages, filteredCount, showsFiltered, toggleFiltered, retry } = useFeedItems(feed);

  const filterNote = (
    <Banner
      icon="funnel-outline"
      tone="muted"
      title={`This feed's filter hides ${formatItemCount(filteredCount)}`}
    >
      <Button
        isCompact
        look="plain"
        label={showsFiltered ? "Hide" : "Show"}
        onPress={toggleFiltered}
      />
    </Banner>
  );
  return (
    <ItemList
      pages={pages}
      feedId={feed.id}
      header={filteredCount > 0 ? filterNote : undefined}
      empty={<Empty feed={feed} isFiltered={filteredCount > 0} />}
      onRefresh={() => {
        feel("light");
        retry();
      }}
    />
  );
}
