export type Scheme = "light" | "dark";

/** `base` tints and glows. The other shades reach a contrast of 4.5 in their roles. */
export const accents = {
  sky: { base: "#0EA5E9", fill: "#0369A1", light: "#0369A1", dark: "#38BDF8" },
  rose: { base: "#F43F5E", fill: "#E11D48", light: "#BE123C", dark: "#FB7185" },
  emerald: { base: "#10B981", fill: "#047857", light: "#047857", dark: "#10B981" },
  violet: { base: "#8B5CF6", fill: "#7C3AED", light: "#7C3AED", dark: "#A78BFA" },
  amber: { base: "#F59E0B", fill: "#B45309", light: "#92400E", dark: "#F59E0B" },
  slate: { base: "#475569", fill: "#475569", light: "#475569", dark: "#94A3B8" },
};
export type Accent = keyof typeof accents;

const light = {
  page: "#F8FAFC",
  card: "#FFFFFF",
  panel: "#FFFFFF",
  control: "#FFFFFF",
  inset: "#F8FAFC",
  /** Borders of cards, and dividers. */
  line: "#EEF1F5",
  /** Borders of controls and quotes. */
  edge: "#E5E7EB",
  bar: "#FFFFFFB3",
  scrim: "#11182766",
  /** The neutral button's fill. */
  solid: "#111827",

  title: "#111827",
  body: "#1F2937",
  muted: "#64748B",
  /** Text and icons on a fill or over a picture. */
  onFill: "#FFFFFF",
  /** Behind `onFill` text that sits on a picture. */
  shade: "#0F172AB3",

  danger: "#BE123C",
  dangerTint: "#FFF1F2",
  dangerFill: "#E11D48",
  warning: "#92400E",
  warningTint: "#FFFBEB",
  success: "#047857",
  successTint: "#ECFDF5",
};

const dark: typeof light = {
  ...light,
  page: "#0F172A",
  card: "#0F172A",
  panel: "#172033",
  control: "#1E293B",
  inset: "#172033",
  line: "#1E293B",
  edge: "#334155",
  bar: "#0F172ACC",
  scrim: "#020617A6",
  solid: "#1E293B",

  title: "#FFFFFF",
  body: "#E2E8F0",
  muted: "#94A3B8",

  danger: "#FB7185",
  dangerTint: "#2A1C30",
  warning: "#FBBF24",
  warningTint: "#2B2726",
  success: "#34D399",
  successTint: "#0F2A34",
};

type AccentRole = "accent" | "accentFill" | "accentBase" | "accentTint";
export type ColorRole = keyof typeof light | AccentRole;
export type Palette = Record<ColorRole, string>;

/** Every colour in the app, by role. Each role is also a class, such as `bg-card`. */
export function paletteFor(scheme: Scheme, accent: Accent): Palette {
  const shades = accents[accent];
  return {
    ...{ light, dark }[scheme],
    accent: shades[scheme],
    accentFill: shades.fill,
    accentBase: shades.base,
    accentTint: `${shades.base}1F`,
  };
}
