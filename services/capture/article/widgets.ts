import { isText, type Element } from "domhandler";

import { HEADINGS, isBlank, isNamed, names } from "@/services/html/nodes";

import type { TextMeasures } from "./measureText";

const LINK = names("a");
const MIN_HOVER_CARD_LENGTH = 120;
const MIN_HOVER_CARD_LINKS = 3;

/** Something to tap or point at, whose words are not the article's. */
export function isWidget(element: Element, measures: TextMeasures): boolean {
  if (element.name === "button") return !isPartOfText(element);
  return element.name === "span" && isHoverCard(element, measures);
}

/** A button may also be a heading that folds its section, or a word that explains itself. */
function isPartOfText({ parent, prev, next }: Element): boolean {
  const beside = [prev, next].flatMap((node) => (node && !isBlank(node) ? node : []));
  if (beside.length === 0) return isNamed(parent, HEADINGS);
  return beside.length === 2 && beside.every(isText);
}

/** Headlines that run together inside a line are a card that opens when a name is pointed at. */
function isHoverCard(span: Element, { sizeOf }: TextMeasures): boolean {
  const { all, linked } = sizeOf(span);
  if (linked < MIN_HOVER_CARD_LENGTH || linked < all) return false;
  return span.children.filter((child) => isNamed(child, LINK)).length >= MIN_HOVER_CARD_LINKS;
}
