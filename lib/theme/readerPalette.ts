import type { ReaderTheme } from "@/lib/readerPrefs";

import { type Accent, type Palette, paletteFor, type Scheme } from "./palette";

/** Where each of the Reader's themes departs from the app's own colours. */
const departures: Record<ReaderTheme, Partial<Palette>> = {
  light: { page: "#FFFFFF" },
  // Pure white glares over a long read.
  dark: { title: "#F1F5F9", body: "#CBD5E1" },
  sepia: {
    page: "#F7F0E1",
    card: "#FBF6EA",
    panel: "#FBF6EA",
    control: "#FBF6EA",
    inset: "#F0E7D3",
    line: "#EADFC8",
    edge: "#DDCFB2",
    solid: "#33281A",
    title: "#33281A",
    body: "#433625",
    muted: "#72614A",
    accent: "#8F4511",
    accentFill: "#8F4511",
    accentTint: "#8F45111A",
    success: "#065F46",
    warningTint: "#F3E3BF",
  },
};

export const schemeOf = (theme: ReaderTheme): Scheme => (theme === "dark" ? "dark" : "light");

export function readerPaletteFor(theme: ReaderTheme, accent: Accent): Palette {
  return { ...paletteFor(schemeOf(theme), accent), ...departures[theme] };
}
