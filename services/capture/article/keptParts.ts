import { isTag, isText, type ChildNode, type Element } from "domhandler";

import { ancestorsOf, BLOCKS, HEADINGS, holds, names, pathOf } from "@/services/html/nodes";

import { isForScreenReadersOrPrint, isFurniture, isPhotoFrame, isTrimming } from "./furniture";
import type { ArticlePlace } from "./locateArticle";
import type { TextMeasures } from "./measureText";
import { PICTURE } from "./pictures";

const MAX_TRIMMING_PROSE = 400;
const MIN_SENTENCE_LENGTH = 30;
/** Their labels describe their content, as with a table's column of dates. */
const ALWAYS_KEPT = names("body html tbody td tfoot th thead tr");
const STRUCTURED = names("blockquote ol pre table");
const BOXES = names("article div section ul");

const isWords = (node: ChildNode | null) => !!node && isText(node) && /\p{L}/u.test(node.data);

/** Makes the test of whether an element in or near the article is worth showing to Readability. */
export function keptPartsTest(
  { blocks, rivals, text, holder }: ArticlePlace,
  { sizeOf }: TextMeasures,
): (element: Element) => boolean {
  const spine = new Set([...blocks, ...rivals].flatMap(pathOf));
  const texts = new Set([text, ...rivals]);
  const aroundHolder = new Set(holder && ancestorsOf(holder));

  function isWithinSentence(element: Element, parent: Element): boolean {
    if (BLOCKS.has(element.name)) return false;
    if (HEADINGS.has(parent.name)) return element.attribs.id !== undefined;
    if (isWords(element.prev) && isWords(element.next) && parent.name === "p") return true;
    const ownShare = element.attribs.href ? 0 : sizeOf(element).own;
    return sizeOf(parent).own - ownShare >= MIN_SENTENCE_LENGTH;
  }

  function isAwayFromText(element: Element): boolean {
    return holder !== undefined && !pathOf(element).some((outer) => texts.has(outer));
  }

  /** Away from the text, links are other stories, and words that make no sentence are labels. */
  function isStray(element: Element, parent: Element): boolean {
    const { all, linked, prose } = sizeOf(element);
    const isLabel = aroundHolder.has(parent) && prose === 0 && !holds(element, PICTURE);
    const isLinkBox = linked > all / 2 && BOXES.has(element.name) && isAwayFromText(element);
    return (isLabel || isLinkBox) && !holds(element, STRUCTURED);
  }

  return (element) => {
    const { name, parent } = element;
    if (spine.has(element) || ALWAYS_KEPT.has(name)) return true;
    if (isForScreenReadersOrPrint(element)) return false;
    if (parent && isTag(parent)) {
      if (isWithinSentence(element, parent)) return true;
      if (isStray(element, parent)) return false;
    }
    const { prose } = sizeOf(element);
    const isCalledFurniture =
      isFurniture(element) || (prose < MAX_TRIMMING_PROSE && isTrimming(element));
    return !isCalledFurniture || (prose === 0 && isPhotoFrame(element));
  };
}
