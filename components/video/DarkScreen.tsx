import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HeaderRow } from "@/components/ui/Header";

import { Dark } from "./Dark";
import { Shade } from "./Shade";

export const DARK_HEADER_HEIGHT = 68;

/** A viewer's screen. Its content reaches every edge, and its header floats over that. */
export function DarkScreen({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Dark>
      {isFocused && <StatusBar style="light" />}
      {children}
      {header && (
        <Shade edge="top" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
          <HeaderRow>{header}</HeaderRow>
        </Shade>
      )}
    </Dark>
  );
}
