import { findWords, fold, type Phrase } from "./words";

export interface Span {
  text: string;
  isMatch: boolean;
}

interface Word {
  folded: string;
  start: number;
  end: number;
  isMatch: boolean;
}

const WORDS_BEFORE = 6;
const WORDS_AFTER = 30;

/** Marks the last words read if they spell the phrase, and says whether they did. */
function markEnding(read: Word[], { words, isPrefix }: Phrase): boolean {
  const ending = read.slice(-words.length);
  const spells = words.every((word, index) => {
    const found = ending[index]?.folded;
    return isPrefix && index === words.length - 1 ? found?.startsWith(word) : found === word;
  });
  if (spells) ending.forEach((word) => (word.isMatch = true));
  return spells;
}

/** Reads no further into a long article than the excerpt needs. */
function wordsAroundFirstMatch(text: string, phrases: Phrase[]): Word[] {
  const read: Word[] = [];
  let stopAt = Infinity;
  for (const { 0: word, index } of findWords(text)) {
    read.push({ folded: fold(word), start: index, end: index + word.length, isMatch: false });
    for (const phrase of phrases) {
      if (markEnding(read, phrase)) stopAt = Math.min(stopAt, read.length + WORDS_AFTER);
    }
    if (read.length >= stopAt) break;
  }
  const first = read.findIndex((word) => word.isMatch);
  return first < 0 ? [] : read.slice(Math.max(0, first - WORDS_BEFORE));
}

function toSpans(text: string, words: Word[]): Span[] {
  const start = words[0]?.start ?? 0;
  const end = words.at(-1)?.end ?? 0;
  // Punctuation at either end of the whole text is kept. Anything more becomes an ellipsis.
  const edge = (cut: string) => (/[\p{L}\p{N}]/u.test(cut) ? "…" : cut);

  const spans: Span[] = [];
  let plain = edge(text.slice(0, start));
  let at = start;
  for (const match of words.filter((word) => word.isMatch)) {
    spans.push({ text: plain + text.slice(at, match.start), isMatch: false });
    spans.push({ text: text.slice(match.start, match.end), isMatch: true });
    plain = "";
    at = match.end;
  }
  spans.push({ text: text.slice(at, end) + edge(text.slice(end)), isMatch: false });
  return spans
    .filter((span) => span.text !== "")
    .map((span) => ({ ...span, text: span.text.replace(/\s+/g, " ") }));
}

/** The words around the first match in the first of the texts that has one. */
export function findExcerpt(texts: string[], phrases: Phrase[]): Span[] {
  for (const text of texts) {
    const words = wordsAroundFirstMatch(text, phrases);
    if (words.length > 0) return toSpans(text, words);
  }
  return [];
}
