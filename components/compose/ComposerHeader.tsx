import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { BAR_TEXT_SCALE, HeaderRow } from "@/components/ui/Header";
import { Text } from "@/components/ui/Text";

interface Props {
  isEdit: boolean;
  canPost: boolean;
  onCancel: () => void;
  onPost: () => void;
}

export function ComposerHeader({ isEdit, canPost, onCancel, onPost }: Props): ReactNode {
  return (
    <View className="w-full max-w-column self-center">
      <HeaderRow>
        <Button isCompact look="quiet" label="Cancel" className="-ml-3.5" onPress={onCancel} />
        <Text
          role="heading"
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="flex-1 text-center uppercase"
        >
          {isEdit ? "Edit post" : "New post"}
        </Text>
        <Button
          isCompact
          label={isEdit ? "Save" : "Post"}
          className="min-w-20"
          disabled={!canPost}
          onPress={onPost}
        />
      </HeaderRow>
    </View>
  );
}
