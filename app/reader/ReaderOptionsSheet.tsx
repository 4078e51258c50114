import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ReaderOptions } from "@/components/reader/ReaderOptions";
import { ReaderThemed } from "@/components/reader/ReaderThemed";
import { Button } from "@/components/ui/Button";
import { useIsLow } from "@/hooks/ui/useIsLow";
import { useIsWide } from "@/hooks/ui/useIsWide";

const BELOW_THE_BAR = 68;

/** The Aa menu. Unlike other sheets it dims nothing, so that each change shows in the article. */
export function ReaderOptionsSheet(): ReactNode {
  const navigation = useNavigation();
  const { top, bottom, right } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isLow = useIsLow();
  const corner = isWide || isLow ? "items-end justify-start" : "items-center justify-end";
  const close = () => navigation.goBack();

  return (
    <ReaderThemed>
      <View
        accessibilityViewIsModal
        className={`flex-1 pl-3 ${corner}`}
        style={{
          paddingTop: top + BELOW_THE_BAR,
          paddingBottom: Math.max(bottom, 12),
          paddingRight: right + 12,
        }}
        onAccessibilityEscape={close}
      >
        <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={close} />
        <View
          role="dialog"
          aria-label="Reading options"
          className="w-full max-w-[400px] shrink rounded-group border border-edge bg-panel"
          style={{ boxShadow: "0 8px 32px #0000001F" }}
        >
          <ScrollView contentContainerClassName="gap-1 px-4 pb-2 pt-4">
            <ReaderOptions />
            <Button isCompact look="plain" label="Done" onPress={close} />
          </ScrollView>
        </View>
      </View>
    </ReaderThemed>
  );
}
