/** Chinese, Japanese, Thai, Lao, Burmese and Khmer put no spaces between words. */
const CJK = /[\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff]+/g;
const SOUTHEAST_ASIAN = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff]+/g;
const UNSPACED = new RegExp(`${CJK.source}|${SOUTHEAST_ASIAN.source}`);
const CJK_WORD_LENGTH = 2;
const SOUTHEAST_ASIAN_WORD_LENGTH = 5;

const countSpaced = (text: string) => text.match(/[\p{L}\p{N}]\S*/gu)?.length ?? 0;

/** Scripts without spaces count by their usual word length, so reading times stay comparable. */
export function countWords(text: string): number {
  if (!UNSPACED.test(text)) return countSpaced(text);
  const lengthIn = (script: RegExp) => text.match(script)?.join("").length ?? 0;
  return (
    countSpaced(text.replace(CJK, " ").replace(SOUTHEAST_ASIAN, " ")) +
    Math.ceil(lengthIn(CJK) / CJK_WORD_LENGTH) +
    Math.ceil(lengthIn(SOUTHEAST_ASIAN) / SOUTHEAST_ASIAN_WORD_LENGTH)
  );
}
