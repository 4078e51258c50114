import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { RouteProps } from "@/app/navigation/routes";
import { MissingItem } from "@/components/item/MissingItem";
import { ArticlePage } from "@/components/reader/ArticlePage";
import { ArticleVideos } from "@/components/reader/ArticleVideos";
import { OriginalPage } from "@/components/reader/OriginalPage";
import { ProgressLine } from "@/components/reader/ProgressLine";
import { ReaderBar, type ReaderTab } from "@/components/reader/ReaderBar";
import { ReaderNotice } from "@/components/reader/ReaderNotice";
import { ReaderThemed } from "@/components/reader/ReaderThemed";
import type { ShownItem } from "@/db/shownItems";
import { useItem } from "@/hooks/item/useItem";
import { useReadingPlace } from "@/hooks/reader/useReadingPlace";

export function Reader({ route }: RouteProps<"Reader">): ReactNode {
  const item = useItem(route.params.itemId);
  if (!item) return <MissingItem />;
  return (
    <ReaderThemed>
      <OpenArticle key={item.id} item={item} />
    </ReaderThemed>
  );
}

function OpenArticle({ item }: { item: ShownItem }) {
  const { top, left, right } = useSafeAreaInsets();
  const [tab, setTab] = useState<ReaderTab>("Reader");
  const place = useReadingPlace(item);
  const isReading = tab === "Reader";

  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <ReaderBar itemId={item.id} tab={tab} onChooseTab={setTab} />
      <ProgressLine progress={isReading ? place.progress : 0} />
      <ReaderNotice item={item} />
      <View className="flex-1">
        {/* The article stays loaded under the other tab, so that it keeps its place. */}
        <View className="flex-1" aria-hidden={!isReading}>
          <ArticlePage item={item} place={place} />
          <ArticleVideos item={item} />
        </View>
        {!isReading && (
          <View className="absolute inset-0">
            <OriginalPage item={item} />
          </View>
        )}
      </View>
    </View>
  );
}
