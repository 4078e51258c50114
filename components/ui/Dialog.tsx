import { type ReactNode, useEffect } from "react";
import { BackHandler, Platform, ScrollView, View } from "react-native";

import type { DialogRequest } from "@/context/FeedbackContext";
import { useDismissKeyboard } from "@/hooks/ui/useDismissKeyboard";
import { useIsLow } from "@/hooks/ui/useIsLow";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { surfaces } from "./IconTile";
import { Scrim } from "./Scrim";
import { Text } from "./Text";

interface Props extends DialogRequest {
  onAnswer: (isConfirmed: boolean) => void;
}

export function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  isDestructive,
  onAnswer,
}: Props): ReactNode {
  const tone = isDestructive ? "danger" : "accent";
  const isLow = useIsLow();
  const decline = () => onAnswer(false);

  useDismissKeyboard();
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const backButton = BackHandler.addEventListener("hardwareBackPress", () => {
      onAnswer(false);
      return true;
    });
    return () => backButton.remove();
  }, [onAnswer]);

  return (
    <View
      role="alertdialog"
      // A View ignores `aria-modal`.
      accessibilityViewIsModal
      aria-label={title}
      className={`absolute inset-0 items-center justify-center px-6 ${isLow ? "py-4" : "py-12"}`}
      onAccessibilityEscape={decline}
    >
      <Scrim onPress={decline} />
      <ScrollView
        className="w-full max-w-sm grow-0 rounded-[44px] border border-line bg-card"
        contentContainerClassName="gap-3 p-8"
      >
        {!isLow && (
          <View
            className={`mb-3 h-20 w-20 items-center justify-center self-center rounded-[30px] ${surfaces[tone]}`}
          >
            <Icon name={icon} size={36} tone={tone} />
          </View>
        )}
        <Text role="heading" variant="display" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="mb-4 text-center">
          {message}
        </Text>
        {confirmLabel !== undefined && (
          <Button
            look={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        )}
        <Button look="secondary" label={confirmLabel ? "Cancel" : "OK"} onPress={decline} />
      </ScrollView>
    </View>
  );
}
