import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Frost } from "@/components/ui/Frost";
import { UnderBar } from "@/components/ui/UnderBar";
import { useContentPadding } from "@/hooks/ui/useContentPadding";

const GAP = 24;

/** A scrolling column, under a frosted row that rides on the keyboard. */
export function KeyboardRow({ row, children }: { row: ReactNode; children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [rowHeight, setRowHeight] = useState(0);

  const bar = (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={{ position: "absolute", left: 0, right: 0, bottom: 0 }}
    >
      <View className="border-t border-line" style={{ paddingBottom: bottom }}>
        <Frost />
        <View
          className="w-full max-w-column self-center"
          onLayout={(event) => setRowHeight(event.nativeEvent.layout.height)}
        >
          {row}
        </View>
      </View>
    </KeyboardStickyView>
  );
  return (
    <UnderBar bar={bar}>
      <KeyboardAwareScrollView
        bottomOffset={rowHeight + GAP}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentPadding(rowHeight + GAP)}
      >
        <View className="w-full max-w-column gap-5 self-center px-5 pt-2">{children}</View>
      </KeyboardAwareScrollView>
    </UnderBar>
  );
}
