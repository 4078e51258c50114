import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { BAR_TEXT_SCALE } from "@/components/ui/Header";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Feed } from "@/db/feeds";
import { useIsCramped } from "@/hooks/ui/useIsCramped";
import { useIsWide } from "@/hooks/ui/useIsWide";

/** The current feed's name, which opens the switcher. On a phone, a long one is set smaller. */
export function FeedTitle({ feed }: { feed: Feed }): ReactNode {
  const navigation = useNavigation();
  const lettersThatFit = useIsCramped() ? 6 : 11;
  const isSmall = !useIsWide() && feed.name.length > lettersThatFit;
  return (
    <Touchable
      label={`Switch feed, now ${feed.name}`}
      className="min-h-11 flex-1 flex-row items-center gap-1.5 px-0.5"
      onPress={() => navigation.navigate("FeedSwitcher")}
    >
      {feed.locked && <Icon name="lock-open" size={18} tone="accent" />}
      <Text
        variant={isSmall ? "name" : "screenTitle"}
        numberOfLines={isSmall ? 2 : 1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="shrink pr-0.5 uppercase"
      >
        {feed.name}
      </Text>
      <Icon name="chevron-down" size={18} tone="accent" />
    </Touchable>
  );
}
