import type { Appearance } from "@/context/AppearanceContext";
import { useAppSelector } from "@/hooks/app/useAppSelector";
import { paletteFor } from "@/lib/theme/palette";

/** The dark scheme with the user's accent, whichever scheme is on. */
export function useDarkAppearance(): Appearance {
  const accent = useAppSelector((state) => state.view.accent);
  return { scheme: "dark", palette: paletteFor("dark", accent) };
}
