import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Section } from "@/components/ui/Section";
import type { Feed } from "@/db/feeds";

import { FeedCover } from "./FeedCover";

/** Large text has fewer columns, so that a name's words stay whole. */
function useCellWidth() {
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  if (room >= 560) return "w-1/3";
  return room >= 240 ? "w-1/2" : "w-full";
}

export function FeedGrid({ feeds }: { feeds: Feed[] }): ReactNode {
  const cellWidth = useCellWidth();
  return (
    <Section caption="Feeds">
      <View className="-m-1.5 flex-row flex-wrap">
        {feeds.map((feed) => (
          <View key={feed.id} className={`p-1.5 ${cellWidth}`}>
            <FeedCover feed={feed} />
          </View>
        ))}
      </View>
    </Section>
  );
}
