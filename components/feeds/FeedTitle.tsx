import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { BAR_TEXT_SCALE } from "@/components/ui/Header";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Feed } from "@/db/feeds";

/** The current feed's name, which opens the switcher. */
export function FeedTitle({ feed }: { feed: Feed }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      label={`Switch feed, now ${feed.name}`}
      className="min-h-11 flex-1 flex-row items-center gap-1.5 px-0.5"
      onPress={() => navigation.navigate("FeedSwitcher")}
    >
      {feed.locked && <Icon name="lock-open" size={18} tone="accent" />}
      <Text
        variant="screenTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="shrink pr-0.5"
      >
        {feed.name}
      </Text>
      <Icon name="chevron-down" size={18} tone="accent" />
    </Touchable>
  );
}
