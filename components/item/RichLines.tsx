import type { ReactNode } from "react";
import { Text as Inline, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useOpenLink } from "@/hooks/app/useOpenLink";
import { type ShownLine, useRichLines } from "@/hooks/item/useRichLines";
import type { Mark, Span } from "@/services/ownPosts/richLines";

import { directionOf } from "./itemLook";

const markClasses: Record<Mark, string> = {
  bold: "font-extrabold",
  italic: "italic",
  underline: "underline",
  strike: "line-through",
};

const headingVariants = { body: "headline", lead: "display" } as const;

export interface RichLook {
  variant: keyof typeof headingVariants;
  selectable?: boolean;
  numberOfLines?: number;
}

function Words({ span: { text, marks, link } }: { span: Span }) {
  const openLink = useOpenLink();
  const classes = marks.map((mark) => markClasses[mark]).join(" ");
  if (!link) return <Inline className={classes}>{text}</Inline>;
  return (
    <Inline
      role="link"
      className={`text-accent underline ${classes}`}
      onPress={() => openLink(link)}
    >
      {text}
    </Inline>
  );
}

function Line({ line, variant, selectable }: RichLook & { line: ShownLine }) {
  const { text, spans, rows, marker, isHeading, isQuoted } = line;
  const direction = directionOf(text);
  return (
    <View className={`min-h-3 gap-2 ${direction ? "flex-row-reverse" : "flex-row"}`}>
      {isQuoted && <View className="mx-0.5 w-[3px] bg-accent" />}
      {marker !== undefined && (
        <Text variant={variant} tone="accent" className="min-w-5 py-0.5 text-center">
          {marker}
        </Text>
      )}
      {text !== "" && (
        <Text
          role={isHeading ? "heading" : undefined}
          variant={isHeading ? headingVariants[variant] : variant}
          tone={isHeading ? "title" : isQuoted ? "muted" : "body"}
          selectable={selectable}
          numberOfLines={Number.isFinite(rows) ? rows : undefined}
          className="my-0.5 flex-1"
          style={direction}
        >
          {spans.map((span, index) => (
            <Words key={index} span={span} />
          ))}
        </Text>
      )}
    </View>
  );
}

export default function RichLines({
  html,
  numberOfLines,
  ...look
}: RichLook & { html: string }): ReactNode {
  const lines = useRichLines(html, numberOfLines);
  return (
    <View>
      {lines.map((line, index) => (
        <Line key={index} line={line} {...look} />
      ))}
    </View>
  );
}
