import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { formatCount } from "@/lib/format";
import type { Counts } from "@/lib/item";

const chips = [
  { name: "replies", icon: "chatbubble-outline" },
  { name: "reposts", icon: "repeat-outline" },
  { name: "likes", icon: "heart-outline" },
  { name: "views", icon: "eye-outline" },
] as const;

/** The counts as they stood at the save. Unknown ones are left out. */
export function CountChips({
  counts,
  isLarge,
}: {
  counts: Counts | null;
  isLarge?: boolean;
}): ReactNode {
  const known = chips.flatMap((chip) => {
    const count = counts?.[chip.name];
    return count === undefined ? [] : { ...chip, count };
  });
  if (known.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {known.map(({ name, icon, count }) => (
        <View
          key={name}
          accessible
          role="img"
          aria-label={`${count} ${name}`}
          className={`flex-row items-center gap-1.5 bg-inset ${isLarge ? "rounded-2xl px-3 py-2" : "rounded-xl px-2 py-1.5"}`}
        >
          <Icon name={icon} size={isLarge ? 22 : 16} />
          <Text variant="count" tone="muted">
            {formatCount(count)}
          </Text>
        </View>
      ))}
    </View>
  );
}
