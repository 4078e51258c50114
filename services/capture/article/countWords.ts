/** Chinese, Japanese, Thai, Lao, Burmese and Khmer put no spaces between words. */
const CJK = /[\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff]+/g;
const SOUTHEAST_ASIAN = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff]+/g;
const CJK_WORD_LENGTH = 2;
const SOUTHEAST_ASIAN_WORD_LENGTH = 5;

/** Scripts without spaces count by their usual word length, so reading times stay comparable. */
export function countWords(text: string): number {
  const lengthIn = (script: RegExp) => text.match(script)?.join("").length ?? 0;
  const spaced = text.replace(CJK, " ").replace(SOUTHEAST_ASIAN, " ");
  return (
    (spaced.match(/[\p{L}\p{N}]\S*/gu)?.length ?? 0) +
    Math.ceil(lengthIn(CJK) / CJK_WORD_LENGTH) +
    Math.ceil(lengthIn(SOUTHEAST_ASIAN) / SOUTHEAST_ASIAN_WORD_LENGTH)
  );
}
