import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, TextInput, type TextInputProps, View } from "react-native";

import { useAppearance } from "@/hooks/ui/useAppearance";

import { Text } from "./Text";

interface Props extends TextInputProps {
  label: string;
  error?: string;
  /** A button at the field's end. */
  trailing?: ReactNode;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="smallBold" tone="danger" className="px-2">
      {message}
    </Text>
  );
}

export function Field({ label, error, trailing, ...input }: Props): ReactNode {
  const { palette } = useAppearance();
  return (
    <View className="gap-2">
      <View
        className={`flex-row items-center gap-2 rounded-3xl border bg-panel pl-5 pr-3 ${error ? "border-danger" : "border-edge"}`}
      >
        <View className="flex-1 pt-3.5">
          <Text aria-hidden variant="caption" tone={error ? "danger" : "accent"}>
            {label}
          </Text>
          <TextInput
            aria-label={label}
            placeholderTextColor={palette.muted}
            selectionColor={palette.accentBase}
            className="min-h-11 p-0 text-[16px] font-medium text-title outline-none"
            {...input}
          />
        </View>
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}
