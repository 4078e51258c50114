import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import type { ToastRequest } from "@/context/FeedbackContext";
import { useTabPillSpace } from "@/hooks/ui/useTabPillSpace";

import { feel } from "./haptics";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const BRIEF_MS = 3000;
const LONG_MS = 7000;

const icons = { success: "checkmark-circle", failure: "alert-circle" } as const;

interface Props {
  request: ToastRequest;
  onDone: () => void;
}

export function Toast({ request, onDone }: Props): ReactNode {
  const { message, outcome, action } = request;
  const pill = useTabPillSpace();

  useEffect(() => {
    if (request.outcome) feel(request.outcome);
    AccessibilityInfo.announceForAccessibility(request.message);
  }, [request]);

  useEffect(() => {
    const isBrief = request.outcome === "success" && !request.action;
    const timer = setTimeout(onDone, isBrief ? BRIEF_MS : LONG_MS);
    return () => clearTimeout(timer);
  }, [request, onDone]);

  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: pill.bottom }}
      style={{ position: "absolute", left: 20, right: 20, bottom: pill.top + 24 }}
    >
      <View
        role="status"
        className="min-h-12 max-w-full flex-row items-center gap-3 self-center rounded-3xl border border-edge bg-solid px-5"
      >
        <Icon name={outcome ? icons[outcome] : "information-circle"} tone="onFill" />
        <Text variant="smallBold" tone="onFill" className="shrink py-3">
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            className="min-h-11 justify-center pl-4"
            onPress={() => {
              onDone();
              action.onPress();
            }}
          >
            <Text variant="button" tone="onFill" className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}
