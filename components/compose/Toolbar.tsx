import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import type { AttachmentActions } from "@/hooks/compose/useAttachments";
import type { Editor, Format } from "@/hooks/compose/useEditor";

import { LinkField } from "./LinkField";
import { ToolButton, type ToolFace } from "./ToolButton";

const formatButtons: ({ format: Format; label: string } & ToolFace)[] = [
  { format: "bold", label: "Bold", glyph: "B", glyphClass: "text-[18px] font-black" },
  {
    format: "italic",
    label: "Italic",
    glyph: "I",
    glyphClass: "px-1 font-serif text-[19px] font-bold italic",
  },
  { format: "h2", label: "Heading", icon: "text" },
  { format: "unorderedList", label: "Bulleted list", icon: "list" },
  {
    format: "orderedList",
    label: "Numbered list",
    glyph: "1.",
    glyphClass: "text-[17px] font-bold",
  },
  {
    format: "blockQuote",
    label: "Quote",
    glyph: "“",
    glyphClass: "top-1.5 font-serif text-[32px] font-bold leading-[36px]",
  },
];

interface Props {
  editor: Editor;
  attachments: AttachmentActions;
}

/** The link button links the selected words, or with none selected adds a card. */
export function Toolbar({ editor, attachments }: Props): ReactNode {
  const [isLinking, setLinking] = useState(false);
  const { formats, selectedText } = editor;
  const isOnLink = formats?.link.isActive;

  function closeLinkField() {
    editor.focus();
    setLinking(false);
  }

  function addLink(url: string) {
    closeLinkField();
    if (selectedText) editor.linkSelection(url);
    else attachments.addLink(url);
  }

  if (isLinking) {
    const label = selectedText ? "Link the selection" : "Link for a card";
    return <LinkField label={label} onAdd={addLink} onClose={closeLinkField} />;
  }
  return (
    <ScrollView
      horizontal
      role="toolbar"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-center px-3 py-2"
    >
      <ToolButton
        icon="images-outline"
        label="Attach photos or videos"
        disabled={attachments.isAttaching}
        onPress={attachments.pickMedia}
      />
      {isOnLink ? (
        <ToolButton icon="unlink" label="Remove link" onPress={editor.unlink} />
      ) : (
        <ToolButton icon="link" label="Add link" onPress={() => setLinking(true)} />
      )}
      <View className="mx-1.5 h-6 w-px bg-edge" />
      {formatButtons.map(({ format, ...button }) => (
        <ToolButton
          key={format}
          isOn={formats?.[format].isActive ?? false}
          disabled={formats?.[format].isBlocking}
          onPress={() => editor.toggle(format)}
          {...button}
        />
      ))}
    </ScrollView>
  );
}
