import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { StatusBanner } from "@/components/item/StatusBanner";
import { IconButton } from "@/components/ui/IconButton";
import type { ShownItem } from "@/db/shownItems";

/** Says what this copy lacks. It can be put away, since it takes room from the article. */
export function ReaderNotice({ item }: { item: ShownItem }): ReactNode {
  const [isDismissed, setDismissed] = useState(false);
  const isWhole = item.status === "saved" && item.activity === null && !item.hasFilesElsewhere;
  if (isWhole || isDismissed) return null;

  return (
    <View className="w-full max-w-column flex-row items-center self-center py-2 pl-4 pr-2">
      <View className="flex-1">
        <StatusBanner item={item} />
      </View>
      <IconButton isBare icon="close" label="Dismiss" onPress={() => setDismissed(true)} />
    </View>
  );
}
