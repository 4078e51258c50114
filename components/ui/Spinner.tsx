import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useAppearance } from "@/hooks/ui/useAppearance";

export function Spinner({ label }: { label: string }): ReactNode {
  const { palette } = useAppearance();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      accessibilityLabel={label}
      color={palette.accent}
    />
  );
}
