import type { ReactNode } from "react";
import { View } from "react-native";

import { Themed } from "@/components/ui/Themed";
import { useAppSelector } from "@/hooks/useAppSelector";
import { paletteFor } from "@/lib/theme/palette";

/** A surface that is dark in either scheme, as photos and videos want. It fills its parent. */
export function Dark({ children }: { children: ReactNode }): ReactNode {
  const accent = useAppSelector((state) => state.view.accent);
  return (
    <Themed scheme="dark" palette={paletteFor("dark", accent)}>
      <View className="flex-1 bg-black">{children}</View>
    </Themed>
  );
}
