import type { Element } from "domhandler";

import { ancestorsOf, holds, names, pathOf } from "@/services/html/nodes";

import type { Block } from "./blocks";
import { isUnseen } from "./furniture";
import type { TextMeasures } from "./measureText";
import { PICTURE } from "./pictures";

const BOXES = names("aside div ol section ul");
const SUPPLEMENT = /ingredients|footnotes|endnotes/i;
const STORIES = names("article main");
const FEWEST_PHOTOS = 3;

/** The parts of an article that have little prose, and so would not be found by their text. */
export function findSupplements(
  elements: Element[],
  corePath: Element[],
  { sizeOf }: TextMeasures,
): Block[] {
  const spine = new Set(corePath);
  const story = corePath.find(({ name }) => STORIES.has(name));

  function isCalledSupplement(element: Element): boolean {
    const label = element.attribs.class ?? element.attribs.id;
    return !!label && BOXES.has(element.name) && SUPPLEMENT.test(label) && !spine.has(element);
  }

  /** A photo with a link around or beside it belongs to another story. */
  function isPhotoBesideText(element: Element): boolean {
    if (!story || element.name !== "figure" || !holds(element, PICTURE)) return false;
    const path = pathOf(element);
    const branch = path.filter((outer) => !spine.has(outer));
    const isLinked = branch.some((outer) => outer.name === "a" || sizeOf(outer).linked > 0);
    return !isLinked && path.includes(story) && path[branch.length] !== corePath[0];
  }

  const lists = elements
    .filter(isCalledSupplement)
    .filter((list) => !ancestorsOf(list).some(isCalledSupplement));
  const photos = elements.filter(isPhotoBesideText);
  return [...lists, ...(photos.length >= FEWEST_PHOTOS ? photos : [])]
    .map((element) => ({ element, path: pathOf(element), prose: sizeOf(element).prose }))
    .filter(({ path }) => !path.some(isUnseen));
}
