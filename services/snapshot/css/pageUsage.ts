import { type Element, isText } from "domhandler";

/** Tells which parts of a site's styles this one page can use, so that the rest costs no download. */
export interface PageUsage {
  /** False only when each selector in the list names a class or id that the page lacks. */
  mayMatch(selectors: string): boolean;
  hasCharacterIn(unicodeRange: string): boolean;
}

const LAST_CODE_POINT = 0x10ffff;
/** Icon fonts live here, and their characters are in the styles rather than in the text. */
const isPrivateUse = (codePoint: number) => codePoint >= 0xe000 && codePoint <= 0xf8ff;

function parseRanges(unicodeRange: string): { from: number; to: number }[] {
  return [...unicodeRange.matchAll(/u\+([\da-f?]{1,6})(?:-([\da-f]{1,6}))?/gi)]
    .map(([, first = "", last = first]) => ({
      from: parseInt(first.replaceAll("?", "0"), 16),
      to: Math.min(parseInt(last.replaceAll("?", "f"), 16), LAST_CODE_POINT),
    }))
    .filter(({ from, to }) => from <= to);
}

function selectableNames(elements: Element[]): Set<string> {
  const found = new Set<string>();
  for (const { attribs } of elements) {
    if (attribs.id) found.add(`#${attribs.id}`);
    for (const name of attribs.class?.split(/\s+/) ?? []) found.add(`.${name}`);
  }
  return found;
}

/** Every page is taken to use plain letters and digits, which spares a look at most of its text. */
function distinctCharacters(elements: Element[]): string {
  const texts = elements.flatMap(({ name, children }) =>
    name === "style" ? [] : children.filter(isText).map((text) => text.data),
  );
  return `Aa0${[...new Set(texts.join("").replace(/[\s -~]+/g, ""))].join("")}`;
}

export function surveyPage(elements: Element[]): PageUsage {
  let names: Set<string> | undefined;
  let characters: string | undefined;
  const hasName = (name: string) => (names ??= selectableNames(elements)).has(name);

  return {
    mayMatch(selectors) {
      if (selectors.includes("\\")) return true;
      // What stands in brackets, as in `:not(.wide)` or `[href$=".pdf"]`, need not be on the page.
      const required = selectors.replace(/\([^()]*\)|\[[^[\]]*\]/g, "");
      if (required.includes("(")) return true;
      return required
        .split(",")
        .some((selector) => (selector.match(/[.#][^\s.#:>+~*&]+/g) ?? []).every(hasName));
    },
    hasCharacterIn(unicodeRange) {
      const ranges = parseRanges(unicodeRange);
      if (ranges.some(({ from }) => isPrivateUse(from))) return true;
      const spans = ranges.map(
        ({ from, to }) => `\\u{${from.toString(16)}}-\\u{${to.toString(16)}}`,
      );
      characters ??= distinctCharacters(elements);
      return new RegExp(`[${spans.join("")}]`, "u").test(characters);
    },
  };
}
