import { readerThemes } from "@/lib/readerPrefs";

import { accents, paletteFor } from "./palette";
import { readerPaletteFor } from "./readerPalette";

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** A colour as it looks over another, since tints are translucent. */
function over(color, backdrop) {
  const [red, green, blue, alpha = 1] = channels(color);
  return [red, green, blue].map(
    (value, index) => value * alpha + channels(backdrop)[index] * (1 - alpha),
  );
}

function luminance(rgb) {
  const [red, green, blue] = rgb.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, surface) {
  const [darker, lighter] = [luminance(text), luminance(surface)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const plain = ["page", "card", "panel", "control", "inset"];
const tints = ["accentTint", "dangerTint", "warningTint", "successTint"];
const surfacesUnder = {
  title: [...plain, ...tints],
  body: [...plain, ...tints],
  muted: plain,
  accent: [...plain, "accentTint"],
  danger: [...plain, "dangerTint"],
  warning: [...plain, "warningTint"],
  success: [...plain, "successTint"],
  onFill: ["accentFill", "dangerFill", "solid", "shade"],
};

describe.each([
  ["the app", "light", paletteFor],
  ["the app", "dark", paletteFor],
  ...readerThemes.map((theme) => ["the Reader", theme, readerPaletteFor]),
])("in %s, %s", (_place, theme, paletteOf) => {
  test.each(Object.keys(accents))("all text has a contrast of 4.5 with the %s accent", (accent) => {
    const palette = paletteOf(theme, accent);

    const tooFaint = Object.entries(surfacesUnder).flatMap(([text, surfaces]) =>
      surfaces
        .filter(
          (surface) =>
            contrast(channels(palette[text]), over(palette[surface], palette.page)) < 4.5,
        )
        .map((surface) => `${text} on ${surface}`),
    );

    expect(tooFaint).toEqual([]);
  });
});
