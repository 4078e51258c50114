import { useScrollToTop } from "@react-navigation/native";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { useContentPadding } from "@/hooks/ui/useContentPadding";

import { Screen, type ScreenProps } from "./Screen";

interface Props extends ScreenProps {
  /** Replaces the usual gutter and the gap between sections. */
  className?: string;
}

function Column({ className = "gap-8 px-5 pt-3", children }: Omit<Props, "header">) {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scroller);
  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={32}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
    >
      <View className={`w-full max-w-column self-center ${className}`}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** A screen whose sections scroll in one column of a readable width. */
export function ScrollScreen({ header, ...column }: Props): ReactNode {
  return (
    <Screen header={header}>
      <Column {...column} />
    </Screen>
  );
}
