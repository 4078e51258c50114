import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";

/** Cancel appears under the finger that started the work, so it waits out a double tap. */
const DOUBLE_TAP_MS = 500;

interface Props {
  label: string;
  share: number;
  onCancel: () => void;
}

export function TaskProgress({ label, share, onCancel }: Props): ReactNode {
  const [canCancel, setCanCancel] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanCancel(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className="gap-3">
      <View className="flex-row justify-between gap-3">
        <Text variant="smallBold" className="shrink">
          {label}
        </Text>
        <Text variant="smallBold" tone="muted">
          {Math.round(share * 100)}%
        </Text>
      </View>
      <ProgressBar label={label} share={share} />
      <Button
        look="secondary"
        label="Cancel"
        className="mt-2"
        disabled={!canCancel}
        onPress={onCancel}
      />
    </View>
  );
}
