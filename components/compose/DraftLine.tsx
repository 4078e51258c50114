import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

/** Says that the draft is safe, and offers to throw it away. */
export function DraftLine({
  isBusy,
  onDiscard,
}: {
  isBusy: boolean;
  onDiscard: () => void;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-1.5 border-t border-line pt-2">
      <Icon name="checkmark-circle" size={16} tone="success" />
      <Text variant="hint" tone="muted" className="grow">
        Draft saved
      </Text>
      <Button
        isCompact
        look="quiet"
        label="Discard draft"
        className="-mr-4"
        disabled={isBusy}
        onPress={onDiscard}
      />
    </View>
  );
}
