import type { ReactNode } from "react";
import { Text as Inline, View } from "react-native";

import { directionOf } from "@/components/item/itemLook";
import { SavedText } from "@/components/item/SavedText";
import { Picture } from "@/components/ui/Picture";
import { Text } from "@/components/ui/Text";
import type { ShownItem } from "@/db/shownItems";
import { useExcerpt } from "@/hooks/search/useExcerpt";

/** A search result: short enough that several fit the screen, with the matching words marked. */
export function ResultBody({ item, query }: { item: ShownItem; query: string }): ReactNode {
  const spans = useExcerpt(item.id, query);
  const excerpt = spans.map((span) => span.text).join("");
  const isTitle = excerpt === item.title;

  return (
    <View className="flex-row gap-3">
      <View className="flex-1 gap-1">
        {!isTitle && <SavedText text={item.title} variant="name" numberOfLines={2} />}
        <Text
          variant={isTitle ? "name" : "small"}
          tone="body"
          numberOfLines={4}
          style={directionOf(excerpt)}
        >
          {spans.map(({ text, isMatch }, index) => (
            <Inline key={index} className={isMatch ? "bg-accentTint font-black text-accent" : ""}>
              {text}
            </Inline>
          ))}
        </Text>
      </View>
      {item.thumbnailPath !== null && (
        <Picture source={item.thumbnailPath} className="h-[72px] w-[72px] rounded-2xl bg-inset" />
      )}
    </View>
  );
}
