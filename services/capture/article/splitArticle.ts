import type { Element } from "domhandler";

import { isLongText, type Block } from "./blocks";

/** How far up the blocks of one article may have their common ancestor. */
const MAX_SPLIT_DEPTH = 6;

/** The core block, and those in which its article goes on. */
export function findParts(
  corePath: Element[],
  blocks: Block[],
  loneWrappers: Block[],
  aroundHeadline: Set<Element>,
): Block[] {
  const isTwin = ({ path }: Block) => isSameMake(path, corePath, aroundHeadline);
  return [
    ...blocks.filter(
      (block) => isTwin(block) || (isLongText(block) && isInSameArticle(block.path, corePath)),
    ),
    ...loneWrappers.filter((wrapper) => wrapper.element !== corePath[0] && isTwin(wrapper)),
  ];
}

/**
 * An article that is split around adverts or pictures goes on in nearby blocks of the same make.
 * Each path leads from a block outwards. A block under a headline of its own is another story.
 */
function isSameMake(path: Element[], corePath: Element[], aroundHeadline: Set<Element>): boolean {
  const depth = path.findIndex((element, level) => element === corePath[level]);
  if (depth === 0) return true;
  if (depth < 0 || depth > MAX_SPLIT_DEPTH) return false;
  const branch = path.slice(0, depth);
  return (
    branch.some(({ name, attribs }) => attribs.class || name === "section") &&
    branch.every((element) => element.name !== "article" && !aroundHeadline.has(element)) &&
    branch.every((element, level) => makeOf(element) === makeOf(corePath[level]))
  );
}

/** The tag and the first class. Later classes tend to be variations, such as "drop-cap". */
function makeOf(element: Element | undefined): string {
  return `${element?.name}.${element?.attribs.class?.trim().split(/\s/)[0]}`;
}

function isInSameArticle(path: Element[], corePath: Element[]): boolean {
  const isArticle = ({ name }: Element) => name === "article";
  const article = corePath.find(isArticle);
  return article !== undefined && article === path.find(isArticle);
}
