/** Hebrew, Arabic, Syriac, Thaana and N'Ko, with their presentation forms. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;
const SAMPLE_LENGTH = 1000;

/**
 * The letters decide, since many pages set their direction only in a style sheet, and a right-to-left
 * site may run an English story. What the page declares settles a mixed text.
 */
export function readsRightToLeft(text: string, declared: string | undefined): boolean {
  const sample = text.slice(0, SAMPLE_LENGTH).replace(/[\s\d]+/g, "");
  const share = (sample.match(RIGHT_TO_LEFT)?.length ?? 0) / sample.length;
  return share > (declared === "rtl" ? 0 : 0.5);
}
