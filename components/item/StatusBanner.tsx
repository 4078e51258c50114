import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import type { ShownItem } from "@/db/shownItems";
import { useItemActions } from "@/hooks/item/useItemActions";

/** Says what is still missing from an item, and why. For a whole one it draws nothing. */
export function StatusBanner({ item }: { item: ShownItem }): ReactNode {
  const { refetch } = useItemActions(item);
  const retry = <IconButton isBare icon="refresh" label="Retry" tone="body" onPress={refetch} />;

  if (item.activity === "fetching") return <Banner icon="spinner" tone="accent" title="Saving…" />;
  if (item.activity === "waiting" || item.status === "pending") {
    return (
      <Banner icon="time-outline" tone="muted" title="Waiting to save" message={item.lastFailure}>
        {retry}
      </Banner>
    );
  }
  if (item.status === "partial") {
    return (
      <Banner
        icon="warning-outline"
        tone="warning"
        title="Some content couldn't be saved"
        message={item.error}
      >
        {retry}
      </Banner>
    );
  }
  if (item.status === "failed") {
    return (
      <Banner
        icon="alert-circle-outline"
        tone="danger"
        title="Couldn't be saved"
        message={item.error}
      >
        {retry}
      </Banner>
    );
  }
  return (
    item.hasFilesElsewhere && (
      <Banner icon="phone-portrait-outline" tone="muted" title="Media is on another device" />
    )
  );
}
