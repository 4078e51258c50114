import type { ReactNode } from "react";

import type { RouteProps } from "@/app/navigation/routes";
import { ItemList } from "@/components/cards/ItemList";
import { shelfLooks } from "@/components/feeds/feedLook";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useShelf } from "@/hooks/feeds/useShelf";
import { useShelfCount } from "@/hooks/feeds/useShelfCount";
import { formatItemCount } from "@/lib/format";
import { limits } from "@/lib/limits";

const keptNote = `Deleted items wait here for ${limits.deletedDays} days`;

const whenEmpty = {
  unread: { title: "All caught up", message: "New saves wait here until you have read them." },
  attention: {
    title: "All in order",
    message: "Saves that fail, or come through only in part, are listed here.",
  },
  deleted: { title: "Nothing deleted", message: `${keptNote}.` },
};

export function ShelfScreen({ route }: RouteProps<"Shelf">): ReactNode {
  const { shelf } = route.params;
  const { label, icon } = shelfLooks[shelf];
  const { pages, retryAll, purgeAll } = useShelf(shelf);
  const count = useShelfCount(shelf);

  const notes = {
    unread: undefined,
    attention: (
      <Banner icon="refresh" tone="muted" title="Sites often work on a later try">
        <Button isCompact look="plain" label="Retry all" onPress={retryAll} />
      </Banner>
    ),
    deleted: (
      <Banner icon="time-outline" tone="muted" title={keptNote}>
        <Button isCompact look="plain" label="Delete all" onPress={purgeAll} />
      </Banner>
    ),
  };
  return (
    <Screen header={<Header title={label} subtitle={formatItemCount(count)} />}>
      <ItemList
        pages={pages}
        header={count > 0 ? notes[shelf] : undefined}
        empty={<EmptyState icon={icon} {...whenEmpty[shelf]} />}
      />
    </Screen>
  );
}
