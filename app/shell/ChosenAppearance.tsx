import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme } from "nativewind";
import { type ReactNode, useEffect } from "react";

import { Themed } from "@/components/ui/Themed";
import { useAppSelector } from "@/hooks/app/useAppSelector";
import { useSystemScheme } from "@/hooks/ui/useSystemScheme";
import { paletteFor } from "@/lib/theme/palette";

/** Applies the user's scheme and accent to the app and to the system's chrome around it. */
export function ChosenAppearance({ children }: { children: ReactNode }): ReactNode {
  const chosen = useAppSelector((state) => state.view.scheme);
  const accent = useAppSelector((state) => state.view.accent);
  const system = useSystemScheme();
  const scheme = chosen === "system" ? system : chosen;
  const palette = paletteFor(scheme, accent);

  // Keyboards, pickers and prompts follow this.
  useEffect(() => colorScheme.set(chosen), [chosen]);
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette.page]);

  return (
    <Themed scheme={scheme} palette={palette}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </Themed>
  );
}
