import type { ReactNode } from "react";
import { View } from "react-native";

import { BAR_TEXT_SCALE } from "@/components/ui/Header";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

interface Props {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  /** An icon or a specimen of the choice. */
  children: ReactNode;
}

/** One of a row of choices. Its label grows only a little, since a single word cannot wrap. */
export function ChoiceTile({ label, isChosen, onPress, children }: Props): ReactNode {
  const surface = isChosen ? "border-accent bg-accentTint" : "border-edge bg-control";
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isChosen}
      className={`flex-1 items-center gap-0.5 rounded-3xl border py-2.5 ${surface}`}
      onPress={onPress}
    >
      <View className="min-h-8 justify-center">{children}</View>
      <Text
        variant="caption"
        tone={isChosen ? "accent" : "muted"}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
