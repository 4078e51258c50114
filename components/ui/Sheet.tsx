import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDismissKeyboard } from "@/hooks/ui/useDismissKeyboard";
import { useIsWide } from "@/hooks/ui/useIsWide";
import { useSheetDrag } from "@/hooks/ui/useSheetDrag";

import { Button } from "./Button";
import { Scrim } from "./Scrim";
import { Text } from "./Text";

interface Props {
  title: string;
  children: ReactNode;
  /** Stays in view under the scrolling content. By default it is a Cancel button. */
  footer?: ReactNode;
}

/** The whole of a sheet's route. In a wide window it is a centred dialog. */
export function Sheet({ title, children, footer }: Props): ReactNode {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const close = () => navigation.goBack();
  const { drag, style } = useSheetDrag(close);
  useDismissKeyboard();

  return (
    <View accessibilityViewIsModal className="flex-1" onAccessibilityEscape={close}>
      <Scrim onPress={close} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        pointerEvents="box-none"
        style={{ flex: 1, paddingTop: top + 16, justifyContent: isWide ? "center" : "flex-end" }}
      >
        <Animated.View pointerEvents="box-none" style={[{ flexShrink: 1 }, style]}>
          <View
            role="dialog"
            aria-label={title}
            className={`w-full max-w-dialog shrink self-center border border-line bg-card ${isWide ? "mb-4 rounded-sheet pt-4" : "rounded-t-sheet"}`}
            style={{ paddingBottom: isWide ? 24 : bottom + 20 }}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false}>
                {!isWide && <View className="mt-3 h-1.5 w-12 self-center rounded-full bg-edge" />}
                <Text
                  role="heading"
                  variant="section"
                  tone="muted"
                  numberOfLines={2}
                  className="mx-8 my-4 text-center"
                >
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-6">
              {children}
            </ScrollView>
            <View className="px-6 pt-4">
              {footer ?? <Button look="solid" label="Cancel" onPress={close} />}
            </View>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}
