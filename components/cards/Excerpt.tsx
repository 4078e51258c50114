import type { ReactNode } from "react";
import { Text as Inline } from "react-native";

import { directionOf } from "@/components/item/itemLook";
import { Text } from "@/components/ui/Text";
import { useExcerpt } from "@/hooks/useExcerpt";

/** The part of an item that a search matched, with the matching words marked. */
export function Excerpt({ itemId, query }: { itemId: string; query: string }): ReactNode {
  const spans = useExcerpt(itemId, query);
  return (
    <Text
      tone="body"
      numberOfLines={4}
      style={directionOf(spans.map((span) => span.text).join(""))}
    >
      {spans.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Inline key={index} className="bg-accentTint font-black text-accent">
            {text}
          </Inline>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
