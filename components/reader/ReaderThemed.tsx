import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

import { Themed } from "@/components/ui/Themed";
import { useReaderLook } from "@/hooks/reader/useReaderLook";

/** Dresses a screen in the Reader's theme, and the status bar too while that screen is in front. */
export function ReaderThemed({ children }: { children: ReactNode }): ReactNode {
  const { scheme, palette } = useReaderLook();
  const isInFront = useIsFocused();
  return (
    <Themed scheme={scheme} palette={palette}>
      {isInFront && <StatusBar style={scheme === "dark" ? "light" : "dark"} />}
      {children}
    </Themed>
  );
}
