import type { ReactNode } from "react";
import { Platform } from "react-native";
import { EnrichedTextInput, type HtmlStyle, type TextShortcut } from "react-native-enriched-html";

import type { Editor } from "@/hooks/compose/useEditor";
import { useAppearance } from "@/hooks/ui/useAppearance";
import type { Palette } from "@/lib/theme/palette";

const shortcuts: TextShortcut[] = [
  { trigger: "# ", style: "h2" },
  { trigger: "- ", style: "unordered_list" },
  { trigger: "1. ", style: "ordered_list" },
  { trigger: "> ", style: "blockquote" },
];

/** A post draws every level of heading alike. Those but h2 come only with pasted text. */
const heading = { fontSize: 24, bold: true };

function htmlStyleFor({ accent, body, inset, muted }: Palette): HtmlStyle {
  const code = { color: body, backgroundColor: inset };
  return {
    ...{ h1: heading, h2: heading, h3: heading, h4: heading, h5: heading, h6: heading },
    a: { color: accent, textDecorationLine: "underline" },
    blockquote: { color: muted, borderColor: accent, borderWidth: 3, gapWidth: 12 },
    ul: { bulletColor: accent, bulletSize: 6, marginLeft: 6, gapWidth: 14 },
    ol: { markerColor: accent, marginLeft: 2, gapWidth: 8 },
    code,
    codeblock: code,
  };
}

// The editor knows its own HTML by this wrapper, and on phones puts line breaks between the blocks.
const wrapped = (html: string) => `<html>${html}</html>`;
const unwrapped = (html: string) => html.replace(/<\/?html>|\n/g, "");

interface Props {
  editor: Editor;
  initialHtml: string;
  onChange: (html: string) => void;
}

/** Grows with its text, so the screen around it does the scrolling. */
export function RichTextInput({ editor, initialHtml, onChange }: Props): ReactNode {
  const { palette } = useAppearance();
  return (
    <EnrichedTextInput
      {...editor.inputProps}
      autoFocus
      accessibilityLabel="Post text"
      placeholder="What's worth keeping?"
      defaultValue={initialHtml ? wrapped(initialHtml) : undefined}
      scrollEnabled={false}
      mentionIndicators={[]}
      textShortcuts={shortcuts}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accentBase}
      // Only iOS lightens this colour itself, and it draws the caret in it too.
      selectionColor={Platform.OS === "ios" ? palette.accentBase : `${palette.accentBase}55`}
      htmlStyle={htmlStyleFor(palette)}
      style={{ minHeight: 150, color: palette.body, fontSize: 18, lineHeight: 28 }}
      onChangeHtml={(event) => onChange(unwrapped(event.nativeEvent.value))}
    />
  );
}
