import type { ReaderFont } from "@/lib/readerPrefs";
import type { Palette, Scheme } from "@/lib/theme/palette";

/** All that the Aa menu decides. */
export interface ReaderLook {
  font: ReaderFont;
  sizePt: number;
  scheme: Scheme;
  palette: Palette;
}

const COLORS = [
  "page",
  "panel",
  "inset",
  "edge",
  "title",
  "body",
  "muted",
  "accent",
  "accentTint",
] as const;

/** The look as the `style` of the page's root. The page's stylesheet reads these variables. */
export function rootStyle({ font, sizePt, scheme, palette }: ReaderLook): string {
  return [
    `color-scheme:${scheme}`,
    `--font:var(--${font})`,
    `--size:${sizePt}px`,
    ...COLORS.map((role) => `--${role}:${palette[role]}`),
  ].join(";");
}
