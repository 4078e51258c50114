import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Field } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/IconButton";
import { findLinks, INVALID_LINK } from "@/lib/links";

interface Props {
  label: string;
  onAdd: (url: string) => void;
  onClose: () => void;
}

/** Takes the toolbar's place while a link is typed or pasted. */
export function LinkField({ label, onAdd, onClose }: Props): ReactNode {
  const [text, setText] = useState("");
  const [refusedText, setRefusedText] = useState<string>();

  function submit() {
    const [url] = findLinks(text);
    if (url) onAdd(url);
    else setRefusedText(text);
  }

  return (
    <View className="px-3 py-2">
      <Field
        autoFocus
        label={label}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        value={text}
        error={text === refusedText ? INVALID_LINK : undefined}
        onChangeText={setText}
        onSubmitEditing={submit}
        trailing={
          <View className="flex-row">
            <IconButton isBare icon="close" label="Close" onPress={onClose} />
            <IconButton icon="checkmark" tone="accent" label="Add" onPress={submit} />
          </View>
        }
      />
    </View>
  );
}
