/** Scripts written without spaces or with attached particles, and emoji: each character is a word. */
const UNSPACED =
  "\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}ー\\p{sc=Hangul}\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}\\p{sc=Myanmar}\\p{So}";
const unspacedCharacter = new RegExp(`[${UNSPACED}]`, "gu");
const endsUnspaced = new RegExp(`[${UNSPACED}]$`, "u");

const word = new RegExp(
  `[${UNSPACED}]\\p{sc=Inherited}*|(?:(?![${UNSPACED}])[\\p{L}\\p{N}\\p{M}])+(?:[+#]+(?!\\w))?`,
  "gu",
);

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, and emoji style selectors. */
const accents = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\ufe0e\ufe0f]/g;

/** Letters that Unicode does not split into a base and an accent. */
const plainLetters: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
};
const specialLetter = new RegExp(`[${Object.keys(plainLetters).join("")}]`, "g");

/** The index puts a word in place of these, or a phrase could run from one clause into the next. */
const clauseEnd = /[。、，！？；：]/g;

const SHORTEST_PREFIX = 3;

function withoutAccents(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(accents, "")
    .normalize("NFC")
    .replace(specialLetter, (letter) => plainLetters[letter] ?? letter);
}

/** Drops case and accents. The signs in "C++" and "C#" are spelled out, so that they count. */
export function fold(text: string): string {
  const isAscii = !/[^\0-\x7f]/.test(text);
  return (isAscii ? text.toLowerCase() : withoutAccents(text)).replace(
    /[a-z][+#]+(?!\w)/g,
    (name) => name.replaceAll("+", "plus").replaceAll("#", "sharp"),
  );
}

/** Text as the index takes it, whose tokenizer then splits it at spaces and punctuation. */
export function toIndexText(text: string): string {
  return fold(text.replace(clauseEnd, "¦")).replace(unspacedCharacter, " $& ");
}

/** The words of a text as it is written, each with its place. */
export function findWords(text: string): Iterable<RegExpExecArray> {
  return text.matchAll(word);
}

/** Folded words that must appear side by side. */
export interface Phrase {
  words: string[];
  /** The last word may be the start of a longer one. */
  isPrefix: boolean;
}

/** Each run of characters between spaces is a phrase, so "e-mail" and "京都" stay together. */
export function parseQuery(query: string): Phrase[] {
  return fold(query.replace(clauseEnd, " "))
    .split(/\s+/)
    .flatMap((run) => {
      const words = run.replace(/[+#]/g, " ").match(word) ?? [];
      const last = words.at(-1);
      if (!last) return [];
      return {
        words,
        isPrefix: words.join("").length >= SHORTEST_PREFIX && !endsUnspaced.test(last),
      };
    });
}
