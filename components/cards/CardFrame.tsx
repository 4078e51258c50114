import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Byline } from "@/components/item/Byline";
import { ItemAvatar } from "@/components/item/ItemAvatar";
import { shortName, sourceDetails, sourceName } from "@/components/item/itemLook";
import { feel } from "@/components/ui/haptics";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ShownItem } from "@/db/shownItems";
import { useIsCramped } from "@/hooks/ui/useIsCramped";

interface Props {
  item: ShownItem;
  onOpen: () => void;
  onMenu: () => void;
  children: ReactNode;
}

/** What every card has: the source's avatar and name, a menu, and a column for the content. */
export function CardFrame({ item, onOpen, onMenu, children }: Props): ReactNode {
  const name = sourceName(item);
  const isCramped = useIsCramped();

  function onLongPress() {
    feel("medium");
    onMenu();
  }

  // The whole card takes taps, but were it one accessible button, screen readers could not reach
  // the controls inside it. They open the item by its name instead.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      role="article"
      className="rounded-3xl border border-line bg-card p-3 active:opacity-90"
      onPress={() => onOpen()}
      onLongPress={onLongPress}
    >
      <View className="flex-row">
        <ItemAvatar item={item} size={48} />
        <Touchable
          label={`Open ${shortName(item)}`}
          accessibilityHint={`From ${name}`}
          className="ml-3 min-h-11 flex-1 items-start justify-center"
          onPress={onOpen}
          onLongPress={onLongPress}
        >
          <Text variant="name" numberOfLines={1} className="max-w-full">
            {name}
          </Text>
          <View className="self-stretch">
            <Byline details={sourceDetails(item)} time={item.postedAt ?? item.savedAt} />
          </View>
        </Touchable>
        <IconButton
          isBare
          icon="ellipsis-horizontal"
          label={`More for ${shortName(item)}`}
          className="-mr-1"
          onPress={onMenu}
        />
      </View>
      <View className={`gap-2.5 pb-1 ${isCramped ? "pt-2.5" : "pl-[60px] pt-0.5"}`}>
        {children}
      </View>
    </Pressable>
  );
}
