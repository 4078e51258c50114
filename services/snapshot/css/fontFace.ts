import parseValue from "postcss-value-parser";

import { addressIn, BRACKETS } from "./values";

interface FontFace {
  /** Its declarations apart from `src`, each ending in a semicolon. */
  descriptors: string;
  unicodeRange?: string;
  /** The one file worth having, of all the formats on offer. */
  address?: string;
}

/** Smallest first. The formats for old browsers, EOT and SVG, are never wanted. */
const FORMATS = [/woff2/i, /woff/i, /truetype|opentype|\.[ot]tf/i];
const OLD_FORMAT = /embedded-opentype|\.eot|\bsvg\b/i;

const SOURCES = new RegExp(String.raw`(?<![\w-])src\s*:(?:[^;(]+|${BRACKETS})*;?`, "gi");
const SOURCE = new RegExp(String.raw`url${BRACKETS}(?:\s*format${BRACKETS})?`, "gi");

/** Reads what stands between the braces of an `@font-face` rule. */
export function readFontFace(body: string): FontFace {
  const sources = (body.match(SOURCE) ?? []).filter((source) => !OLD_FORMAT.test(source));
  const [best = sources[0]] = FORMATS.flatMap((format) =>
    sources.filter((source) => format.test(source)),
  );
  return {
    descriptors: `${body.replace(SOURCES, "").trim().replace(/;$/, "")};`,
    unicodeRange: /unicode-range\s*:([^;]*)/i.exec(body)?.[1],
    address: best && addressIn(parseValue(best).nodes[0]),
  };
}
