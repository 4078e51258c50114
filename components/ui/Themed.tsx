import { vars } from "nativewind";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppearanceContext } from "@/context/AppearanceContext";
import type { Palette, Scheme } from "@/lib/theme/palette";

interface Props {
  scheme: Scheme;
  palette: Palette;
  children: ReactNode;
}

/** Gives everything inside it a palette. A screen with colours of its own nests another. */
export function Themed({ scheme, palette, children }: Props): ReactNode {
  const variables = Object.entries(palette).map(([role, color]) => [`--${role}`, color]);
  return (
    <AppearanceContext value={{ scheme, palette }}>
      <View className="flex-1" style={vars(Object.fromEntries(variables))}>
        {children}
      </View>
    </AppearanceContext>
  );
}
