import { useRef, useState } from "react";
import type {
  EnrichedTextInputInstance,
  EnrichedTextInputProps,
  OnChangeStateEvent,
} from "react-native-enriched-html";

const commands = {
  bold: "toggleBold",
  italic: "toggleItalic",
  h2: "toggleH2",
  unorderedList: "toggleUnorderedList",
  orderedList: "toggleOrderedList",
  blockQuote: "toggleBlockQuote",
} as const;

export type Format = keyof typeof commands;

export interface Editor {
  /** Connects a `RichTextInput`. */
  inputProps: EnrichedTextInputProps;
  /** The formats at the caret. Null until the input has reported them. */
  formats: OnChangeStateEvent | null;
  selectedText: string;
  toggle: (format: Format) => void;
  linkSelection: (url: string) => void;
  unlink: () => void;
  focus: () => void;
}

/** The native editor keeps its own text. This follows its caret and sends it commands. */
export function useEditor(): Editor {
  const ref = useRef<EnrichedTextInputInstance>(null);
  const [formats, setFormats] = useState<OnChangeStateEvent | null>(null);
  const [selection, setSelection] = useState({ start: 0, end: 0, text: "" });
  const [linkAtCaret, setLinkAtCaret] = useState({ start: 0, end: 0 });

  return {
    inputProps: {
      ref,
      onChangeState: (event) => setFormats(event.nativeEvent),
      onChangeSelection: (event) => setSelection(event.nativeEvent),
      onLinkDetected: setLinkAtCaret,
    },
    formats,
    selectedText: selection.text.trim(),
    toggle: (format) => ref.current?.[commands[format]](),
    linkSelection: (url) =>
      ref.current?.setLink(selection.start, selection.end, selection.text, url),
    unlink: () => ref.current?.removeLink(linkAtCaret.start, linkAtCaret.end),
    focus: () => ref.current?.focus(),
  };
}
