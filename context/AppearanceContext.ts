import { createContext } from "react";

import type { Palette, Scheme } from "@/lib/theme/palette";

export interface Appearance {
  scheme: Scheme;
  palette: Palette;
}

export const AppearanceContext = createContext<Appearance | null>(null);
