import { isTag, type Element } from "domhandler";
import { prevElementSibling } from "domutils";

import { elementsNamed, HEADINGS, holds, names } from "@/services/html/nodes";

import { isLongText, type Block } from "./blocks";
import { isTrimming } from "./furniture";
import { isLabelled } from "./labels";

/** How far up the blocks of one article may have their common ancestor. */
const MAX_SPLIT_DEPTH = 6;
const MIN_SECTION_PROSE = 150;
const ENTRIES = names("answer entry message post question");

/** The core block, and those in which its article goes on. */
export function findParts(
  corePath: Element[],
  blocks: Block[],
  loneWrappers: Block[],
  aroundHeadline: Set<Element>,
): Block[] {
  const isTwin = ({ path }: Block) =>
    isSameMake(path, corePath, aroundHeadline) || isInSameThread(path, corePath, aroundHeadline);
  const isSection = (block: Block) =>
    (isLongText(block) || isHeadedSection(block)) && isInSameArticle(block.path, corePath);
  return [
    ...blocks.filter((block) => isTwin(block) || isSection(block)),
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

/** The posts of a forum, a question with its answers, or a live blog: alike, under one headline. */
function isInSameThread(
  path: Element[],
  corePath: Element[],
  aroundHeadline: Set<Element>,
): boolean {
  const [block] = path;
  if (!block?.attribs.class || block.attribs.class !== corePath[0]?.attribs.class) return false;

  const threadOf = (outers: Element[]) => outers.find((outer) => aroundHeadline.has(outer));
  const isEntry = (outer: Element) =>
    !aroundHeadline.has(outer) && (outer.name === "article" || isLabelled(outer, ENTRIES));
  const thread = threadOf(corePath);
  if (!thread || thread !== threadOf(path)) return false;
  return corePath.some(isEntry) && path.some(isEntry) && !followsLinkedHeading(block);
}

/** As the summary of another story does. */
function followsLinkedHeading(block: Element): boolean {
  const before = prevElementSibling(block);
  if (!before || !holds(before, HEADINGS)) return false;
  const links = [before, ...elementsNamed(before, "a")];
  return links.some(({ attribs }) => attribs.href?.includes("#") === false);
}

function isHeadedSection({ element, prose }: Block): boolean {
  const isHeaded = element.children.find(isTag)?.name === "h2";
  return isHeaded && prose >= MIN_SECTION_PROSE && !isTrimming(element);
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
