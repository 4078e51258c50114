import type { ReactNode } from "react";
import { View } from "react-native";

export function Panel({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-5 rounded-group border border-line bg-panel p-5">{children}</View>;
}
