import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { HeaderRow } from "@/components/ui/Header";
import { Text } from "@/components/ui/Text";
import { useIsTextLarge } from "@/hooks/ui/useIsTextLarge";

interface Props {
  isEdit: boolean;
  canPost: boolean;
  onCancel: () => void;
  onPost: () => void;
}

export function ComposerHeader({ isEdit, canPost, onCancel, onPost }: Props): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <View className="w-full max-w-column self-center">
      <HeaderRow>
        <Button isCompact look="quiet" label="Cancel" className="-ml-3.5" onPress={onCancel} />
        <View className="flex-1">
          {/* Large buttons leave no room for the title. */}
          {!isTextLarge && (
            <Text
              role="heading"
              variant="label"
              numberOfLines={1}
              className="text-center uppercase"
            >
              {isEdit ? "Edit post" : "New post"}
            </Text>
          )}
        </View>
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
