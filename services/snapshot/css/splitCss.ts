import parseValue from "postcss-value-parser";

import { parseWebUrl } from "@/lib/links";
import type { WantedFile } from "@/services/snapshot/wantedFiles";

import { readFontFace } from "./fontFace";
import { readImportRule } from "./importRule";
import type { PageUsage } from "./pageUsage";
import { addressIn, BRACKETS, STRING } from "./values";

interface ImportedSheet {
  url: string;
  role: "sheet";
}

/** Finished text, or the place of something that is still to be fetched. */
export type CssPiece = string | WantedFile | ImportedSheet;

/**
 * Sheets run to megabytes, and few places in them name a file. So one search finds those places,
 * stepping over comments, strings and escapes, and only they are parsed.
 */
const PLACES = new RegExp(
  [
    String.raw`/\*[^]*?(?:\*/|$)|<!\[CDATA\[|\]\]>(?=\s*$)|<!--|-->|@(?:charset|namespace)[^;]*;?`,
    String.raw`(${STRING}|\\.|url\(\s*(?=["']?(?:data:|#))(?:${STRING}|[^)]*))`,
    String.raw`@import((?:${STRING}|${BRACKETS}|[^;{}"'(])*);?`,
    String.raw`@font-face\s*\{([^{}]*)\}`,
    String.raw`(?:-webkit-)?image-set\(((?:${BRACKETS}|[^()])*)\)?`,
    String.raw`(url${BRACKETS})`,
  ].join("|"),
  "gi",
);

/** No selector list worth reading is longer, and the bound keeps a huge rule from being slow. */
const RULE_LOOKBACK = 2000;

function selectorsBefore(css: string, position: number): string {
  const before = css.slice(Math.max(0, position - RULE_LOOKBACK), position);
  const head = before.slice(0, Math.max(0, before.lastIndexOf("{")));
  const start = Math.max(...["{", "}", ";", "/"].map((mark) => head.lastIndexOf(mark)));
  const isWhole = start >= 0 || position <= RULE_LOOKBACK;
  return isWhole ? head.slice(start + 1) : "";
}

/** Cuts CSS apart at each file and sheet that it names, leaving out what this page cannot use. */
export function splitCss(css: string, baseUrl: string, usage: PageUsage): CssPiece[] {
  function wanted(address: string | undefined, role: Exclude<CssPiece, string>["role"]) {
    const url = address && parseWebUrl(address, baseUrl)?.href.replace(/#.*/, "");
    return url ? { url, role } : null;
  }

  function importPieces(prelude: string): CssPiece[] {
    const { address, conditions } = readImportRule(prelude);
    const sheet = wanted(address, "sheet");
    if (!sheet || conditions.includes("@media print")) return [];
    return [...conditions.map((rule) => `${rule}{`), sheet, "}".repeat(conditions.length)];
  }

  function fontPieces(body: string): CssPiece[] {
    const { descriptors, unicodeRange, address } = readFontFace(body);
    if (unicodeRange && !usage.hasCharacterIn(unicodeRange)) return [];
    const file = address?.startsWith("data:") ? `url("${address}")` : wanted(address, "font");
    return file ? [`@font-face{${descriptors}src:`, file, "}"] : [`@font-face{${body}}`];
  }

  function picturePiece(value: string, position: number): CssPiece {
    if (!usage.mayMatch(selectorsBefore(css, position))) return "none";
    return wanted(addressIn(parseValue(value.trim()).nodes[0]), "decoration") ?? "none";
  }

  const pieces: CssPiece[] = [];
  let copiedUpTo = 0;
  for (const place of css.matchAll(PLACES)) {
    const [whole, unchanged, importPrelude, fontFaceBody, imageSet, picture = imageSet] = place;
    if (unchanged) continue;
    pieces.push(css.slice(copiedUpTo, place.index));
    copiedUpTo = place.index + whole.length;

    if (importPrelude) pieces.push(...importPieces(importPrelude));
    if (fontFaceBody) pieces.push(...fontPieces(fontFaceBody));
    if (picture) pieces.push(picturePiece(picture, place.index));
  }
  return [...pieces, css.slice(copiedUpTo)];
}
