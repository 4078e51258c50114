export const readerFonts = ["serif", "sans", "mono"] as const;
export const readerThemes = ["light", "sepia", "dark"] as const;
export const readerSizes = { min: 12, max: 32 } as const;

export type ReaderFont = (typeof readerFonts)[number];
export type ReaderTheme = (typeof readerThemes)[number];

export interface ReaderPrefs {
  font: ReaderFont;
  sizePt: number;
  /** Null until the user picks one. The Reader then follows the app's light or dark. */
  theme: ReaderTheme | null;
}
