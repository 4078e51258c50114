import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BAR_TEXT_SCALE } from "@/components/ui/Header";
import { Text } from "@/components/ui/Text";

/** A note and a button, under either of the Reader's pages. */
export function BottomBar({ note, children }: { note: string; children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="border-t border-line bg-page pt-2"
      style={{ paddingBottom: Math.max(bottom, 8) }}
    >
      <View className="w-full max-w-column flex-row items-center gap-3 self-center px-5">
        <Text variant="hint" tone="muted" className="flex-1" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {note}
        </Text>
        <View className="max-w-[70%]">{children}</View>
      </View>
    </View>
  );
}
