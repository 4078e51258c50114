import { isTag, type Element } from "domhandler";

import { ancestorsOf, names } from "@/services/html/nodes";

import { isFurniture } from "./furniture";
import { isLabelled } from "./labels";
import type { Paragraph, TextMeasures } from "./measureText";

/** Roughly where on a page its article is. Readability then finds the exact bounds. */
export interface ArticlePlace {
  /** The blocks in which the article's paragraphs stand. Usually there is one. */
  blocks: Element[];
  /** How much prose they hold, counted for less if they seem to be furniture. */
  prose: number;
  /** The page itself calls them an article, and nothing around them furniture. */
  isCertain: boolean;
  /** The smallest element that holds them all. */
  text?: Element;
  /** The smallest element that holds them and most other prose. Absent if only the page does. */
  holder?: Element;
  /** One step further out, which takes in an opening paragraph or a photo beside the holder. */
  region?: Element;
}

type ProseByBlock = [block: Element, prose: number][];

const FURNITURE_DISCOUNT = 0.2;
const ARTICLE_BONUS = 2;
const ARTICLE_LABELS = names("article entry post story");
const HOLDER_SHARE = 0.8;
const RIVAL_PROSE = 800;
/** With less prose, the article may be mostly tables or pictures, and so anywhere on the page. */
const MIN_PROSE_TO_NARROW = 300;
/** How far up the blocks of one article may have their common ancestor. */
const MAX_SPLIT_DEPTH = 4;
const PARTS_OF_A_TEXT = names("blockquote dd dl li ol p ul");

export const pathOf = (element: Element): Element[] => [element, ...ancestorsOf(element)];

const totalOf = (entries: ProseByBlock) => entries.reduce((sum, [, prose]) => sum + prose, 0);

export function locateArticle(headlines: Element[], measures: TextMeasures): ArticlePlace {
  const everywhere = groupParagraphs(measures);
  const core = findCore(headlines, everywhere);
  if (!core) return { blocks: [], prose: 0, isCertain: false };

  const spine = pathOf(core.block);
  const besideFurniture = everywhere.filter(([block]) =>
    pathOf(block).every((element) => spine.includes(element) || !isFurniture(element)),
  );
  const parts = besideFurniture.filter(([block]) => continues(block, spine));
  const prose = totalOf(parts) * core.discount;
  const holder =
    prose < MIN_PROSE_TO_NARROW ? undefined : findHolder(spine, parts, besideFurniture);
  const isCertain = core.discount === 1 && isCalledArticle(spine);
  const ofParts = shareWithin(parts);
  const text = spine.find((element) => ofParts(element) === 1);
  const region =
    holder && spine.find((outer) => measures.sizeOf(outer).all > measures.sizeOf(holder).all);
  return { blocks: parts.map(([block]) => block), prose, isCertain, text, holder, region };
}

function groupParagraphs(measures: TextMeasures): ProseByBlock {
  const groups = new Map<Element, number>();
  for (const paragraph of measures.paragraphs) {
    const block = blockOf(paragraph, measures);
    groups.set(block, (groups.get(block) ?? 0) + paragraph.length);
  }
  return [...groups];
}

/** The element in which a paragraph stands beside others. Bare lines of text are their own block. */
function blockOf({ element, length }: Paragraph, { sizeOf }: TextMeasures): Element {
  const { all, prose } = sizeOf(element);
  const canBeBlock = ({ name }: Element) => !PARTS_OF_A_TEXT.has(name);
  const hasBreaks = element.children.some((child) => isTag(child) && child.name === "br");
  if (canBeBlock(element) && (hasBreaks || prose > length)) return element;
  return (
    ancestorsOf(element).find((outer) => canBeBlock(outer) && sizeOf(outer).all > all) ?? element
  );
}

/** The block that is most surely part of the article. */
function findCore(headlines: Element[], candidates: ProseByBlock) {
  // What holds the headline is no furniture, even if it is called "sidebar-layout".
  const aroundHeadline = new Set(headlines.flatMap(ancestorsOf));
  let best: { block: Element; discount: number; rank: number } | undefined;
  for (const [block, prose] of candidates) {
    if (best && prose * ARTICLE_BONUS <= best.rank) continue;
    const path = pathOf(block);
    const furniture = path.filter((outer) => !aroundHeadline.has(outer) && isFurniture(outer));
    const discount = FURNITURE_DISCOUNT ** furniture.length;
    const rank = prose * discount * (isCalledArticle(path) ? ARTICLE_BONUS : 1);
    if (!best || rank > best.rank) best = { block, discount, rank };
  }
  return best;
}

function isCalledArticle(path: Element[]): boolean {
  return path
    .slice(0, 3)
    .some((outer) => outer.name === "article" || isLabelled(outer, ARTICLE_LABELS));
}

/** An article that is split around adverts or pictures goes on in nearby blocks of the same make. */
function continues(block: Element, spine: Element[]): boolean {
  const path = pathOf(block);
  const depth = path.findIndex((element, level) => element === spine[level]);
  if (depth === 0) return true;
  if (depth < 0 || depth > MAX_SPLIT_DEPTH) return false;
  const branch = path.slice(0, depth);
  return (
    branch.some(({ name, attribs }) => attribs.class || name === "section") &&
    branch.every(({ name }) => name !== "article") &&
    branch.every((element, level) => makeOf(element) === makeOf(spine[level]))
  );
}

/** The tag and the first class. Later classes tend to be variations, such as "drop-cap". */
function makeOf(element: Element | undefined): string {
  return `${element?.name}.${element?.attribs.class?.trim().split(/\s/)[0]}`;
}

function findHolder(spine: Element[], parts: ProseByBlock, all: ProseByBlock): Element | undefined {
  // Any long text may be the real article, so Readability gets to see it too.
  const rivals = all.filter(([, prose]) => prose >= RIVAL_PROSE);
  const ofParts = shareWithin([...parts, ...rivals]);
  const ofAll = shareWithin(all);
  return spine.find((element) => ofParts(element) === 1 && ofAll(element) >= HOLDER_SHARE);
}

/** Tells how much of this prose an element holds, from 0 to 1. */
function shareWithin(entries: ProseByBlock): (element: Element) => number {
  const within = new Map<Element, number>();
  for (const [block, prose] of entries) {
    for (const element of pathOf(block)) within.set(element, (within.get(element) ?? 0) + prose);
  }
  const total = totalOf(entries);
  return (element) => (within.get(element) ?? 0) / total;
}
