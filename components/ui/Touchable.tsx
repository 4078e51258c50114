import { type ReactNode, use } from "react";
import { Platform, Pressable, type PressableProps } from "react-native";

import { IsCoveredContext } from "@/context/ChromeContext";

import { feel, type Haptic } from "./haptics";

export interface TouchableProps extends Omit<PressableProps, "onPress" | "children"> {
  label: string;
  onPress: () => void;
  haptic?: Haptic;
  children?: ReactNode;
}

/** The base of every control: it has a role and a label, dims when pressed, and taps back. */
export function Touchable({
  label,
  onPress,
  role = "button",
  haptic = "light",
  className = "",
  ...props
}: TouchableProps): ReactNode {
  const isCovered = use(IsCoveredContext);
  return (
    <Pressable
      // iOS has no trait for a tab, and would read one out as plain text.
      role={role === "tab" && Platform.OS === "ios" ? "button" : role}
      aria-label={label}
      tabIndex={isCovered ? -1 : undefined}
      className={`active:opacity-70 ${props.disabled ? "opacity-40" : ""} ${className}`}
      onPress={() => {
        feel(haptic);
        onPress();
      }}
      {...props}
    />
  );
}
