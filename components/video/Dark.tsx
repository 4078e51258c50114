import type { ReactNode } from "react";
import { View } from "react-native";

import { Themed } from "@/components/ui/Themed";
import { useDarkAppearance } from "@/hooks/ui/useDarkAppearance";

/** A surface that is dark in either scheme, as photos and videos want. It fills its parent. */
export function Dark({ children }: { children: ReactNode }): ReactNode {
  return (
    <Themed {...useDarkAppearance()}>
      <View className="flex-1 bg-black">{children}</View>
    </Themed>
  );
}
