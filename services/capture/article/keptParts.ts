import { isTag, type Element } from "domhandler";

import { ancestorsOf, BLOCKS, HEADINGS, holds, names } from "@/services/html/nodes";

import { isForScreenReadersOrPrint, isFurniture, isPhotoFrame, isTrimming } from "./furniture";
import { pathOf, type ArticlePlace } from "./locateArticle";
import type { TextMeasures } from "./measureText";

const MAX_TRIMMING_PROSE = 400;
const MIN_SENTENCE_LENGTH = 30;
/** Their labels describe their content, as with a table's column of dates. */
const ALWAYS_KEPT = names("body html tbody td tfoot th thead tr");
const CONTENT_BESIDE_PROSE = names("blockquote img ol pre table");

/** Makes the test of whether an element in or near the article is worth showing to Readability. */
export function keptPartsTest(
  { blocks, holder }: ArticlePlace,
  { sizeOf }: TextMeasures,
): (element: Element) => boolean {
  const spine = new Set(blocks.flatMap(pathOf));
  const aroundHolder = new Set(holder && ancestorsOf(holder));

  function isWithinSentence(element: Element, parent: Element): boolean {
    if (BLOCKS.has(element.name)) return false;
    if (HEADINGS.has(parent.name)) return element.attribs.id !== undefined;
    const ownShare = element.attribs.href ? 0 : sizeOf(element).own;
    return sizeOf(parent).own - ownShare >= MIN_SENTENCE_LENGTH;
  }

  return (element) => {
    const { name, parent } = element;
    if (spine.has(element) || ALWAYS_KEPT.has(name)) return true;
    if (isForScreenReadersOrPrint(element)) return false;

    const { prose } = sizeOf(element);
    if (parent && isTag(parent)) {
      if (isWithinSentence(element, parent)) return true;
      const isBesideArticle = aroundHolder.has(parent);
      if (isBesideArticle && prose === 0 && !holds(element, CONTENT_BESIDE_PROSE)) return false;
    }
    if (prose === 0 && isPhotoFrame(element)) return true;
    return !isFurniture(element) && !(prose < MAX_TRIMMING_PROSE && isTrimming(element));
  };
}
