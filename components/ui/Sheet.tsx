import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsWide } from "@/hooks/useIsWide";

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

  return (
    <View className="flex-1" onAccessibilityEscape={navigation.goBack}>
      <Scrim onPress={navigation.goBack} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        pointerEvents="box-none"
        style={{ flex: 1, paddingTop: top + 16, justifyContent: isWide ? "center" : "flex-end" }}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className={`w-full max-w-dialog shrink self-center border border-line bg-card ${isWide ? "mb-4 rounded-sheet pt-4" : "rounded-t-sheet"}`}
          style={{ paddingBottom: isWide ? 24 : bottom + 20 }}
        >
          {!isWide && <View className="mt-3 h-1.5 w-12 self-center rounded-full bg-edge" />}
          <Text role="heading" variant="section" tone="muted" className="px-8 py-4 text-center">
            {title}
          </Text>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-6">
            {children}
          </ScrollView>
          <View className="px-6 pt-4">
            {footer ?? <Button look="solid" label="Cancel" onPress={navigation.goBack} />}
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
