import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { RouteProps } from "@/app/navigation/routes";
import { sourceName } from "@/components/item/itemLook";
import { Sheet } from "@/components/ui/Sheet";
import { SheetRow } from "@/components/ui/SheetRow";
import { SheetTiles } from "@/components/ui/SheetTiles";
import type { ShownItem } from "@/db/shownItems";
import { useHandoff } from "@/hooks/app/useHandoff";
import { useOpenLink } from "@/hooks/app/useOpenLink";
import { useCloseItem } from "@/hooks/item/useCloseItem";
import { useItem } from "@/hooks/item/useItem";
import { useItemActions } from "@/hooks/item/useItemActions";
import { useItemFeeds } from "@/hooks/item/useItemFeeds";

/** Wraps an action so that it closes the menu first. */
function useClosing() {
  const navigation = useNavigation();
  return (action: () => unknown) => () => {
    navigation.goBack();
    action();
  };
}

/** iOS lays its browser or share sheet on the menu, so closing the menu first would close that too. */
function useClosingAfter() {
  const navigation = useNavigation();
  return (action: () => Promise<unknown>) => async () => {
    await action();
    if (navigation.isFocused()) navigation.goBack();
  };
}

function LinkTiles({ url }: { url: string }) {
  const closing = useClosing();
  const closingAfter = useClosingAfter();
  const openLink = useOpenLink();
  const { shareLink, copyLink } = useHandoff();
  return (
    <SheetTiles
      tiles={[
        {
          icon: "open-outline",
          label: "Open original",
          onPress: closingAfter(() => openLink(url)),
        },
        { icon: "share-outline", label: "Share link", onPress: closingAfter(() => shareLink(url)) },
        { icon: "copy-outline", label: "Copy link", onPress: closing(() => copyLink(url)) },
      ]}
    />
  );
}

function ItemRows({ item, feedId }: { item: ShownItem; feedId?: string }) {
  const navigation = useNavigation();
  const closing = useClosing();
  const closeItem = useCloseItem(item.id);
  const { refetch, toggleRead, remove } = useItemActions(item);
  const { feedIds, moveTo } = useItemFeeds(item.id);
  const goTo = (route: "MoveItem" | "Compose") =>
    navigation.dispatch(StackActions.replace(route, { itemId: item.id }));
  const otherFeeds = feedIds.filter((id) => id !== feedId);

  return (
    <>
      {item.kind === "ownPost" && (
        <SheetRow icon="create-outline" label="Edit" onPress={() => goTo("Compose")} />
      )}
      <SheetRow icon="albums-outline" label="Move to feeds" onPress={() => goTo("MoveItem")} />
      {otherFeeds.length < feedIds.length && (
        <SheetRow
          icon="remove-circle-outline"
          label="Remove from this feed"
          onPress={closing(() => moveTo(otherFeeds))}
        />
      )}
      <SheetRow
        icon="checkmark-done-outline"
        label={item.readAt === null ? "Mark as read" : "Mark as unread"}
        onPress={closing(toggleRead)}
      />
      {item.sourceUrl !== null && (
        <SheetRow icon="refresh" label="Re-fetch" onPress={closing(refetch)} />
      )}
      <SheetRow
        icon="trash-outline"
        tone="danger"
        label="Delete"
        onPress={async () => (await remove()) && closeItem()}
      />
    </>
  );
}

function DeletedItemRows({ item }: { item: ShownItem }) {
  const closing = useClosing();
  const closeItem = useCloseItem(item.id);
  const { restore, purge } = useItemActions(item);
  return (
    <>
      <SheetRow icon="arrow-undo-outline" label="Restore" onPress={closing(restore)} />
      <SheetRow
        icon="trash-outline"
        tone="danger"
        label="Delete now"
        onPress={async () => (await purge()) && closeItem()}
      />
    </>
  );
}

export function ItemMenu({ route }: RouteProps<"ItemMenu">): ReactNode {
  const item = useItem(route.params.itemId);
  if (!item) return <Sheet title="This item is no longer here">{null}</Sheet>;
  return (
    <Sheet title={sourceName(item)}>
      {item.sourceUrl !== null && <LinkTiles url={item.sourceUrl} />}
      {item.deletedAt === null ? (
        <ItemRows item={item} feedId={route.params.feedId} />
      ) : (
        <DeletedItemRows item={item} />
      )}
    </Sheet>
  );
}
