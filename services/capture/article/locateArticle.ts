import type { Element } from "domhandler";

import { ancestorsOf, names } from "@/services/html/nodes";
import type { ParsedPage } from "@/services/html/parsePage";

import {
  findBlocks,
  findLoneWrappers,
  holdsAllOf,
  holdsShareOf,
  isLongText,
  totalProse,
  type Block,
} from "./blocks";
import { isFurniture } from "./furniture";
import { isLabelled } from "./labels";
import type { TextMeasures } from "./measureText";
import { findParts } from "./splitArticle";
import { findSupplements } from "./supplements";

/** Roughly where on a page its article is. Readability then finds the exact bounds. */
export interface ArticlePlace {
  /** The elements in which the article's paragraphs stand. Usually there is one. */
  blocks: Element[];
  /** Its ingredients, footnotes and photos, which are kept however little prose they have. */
  supplements: Element[];
  /** Other long texts. One of them may be the real article, so Readability gets to see them. */
  rivals: Element[];
  /** How much prose the blocks hold, counted for less if they seem to be furniture. */
  prose: number;
  /** The page itself calls them an article, and nothing around them furniture. */
  isCertain: boolean;
  /** The smallest element that holds all the blocks and supplements. */
  text?: Element;
  /** The smallest that also holds most of the page's other prose. */
  holder?: Element;
  /** One step further out, which takes in an opening paragraph or a photo beside the holder. */
  region?: Element;
}

const FURNITURE_DISCOUNT = 0.3;
const COMMENT_DISCOUNT = 0.05;
const COMMENT_LABELS = names("comment commentlist comments disqus replies");
const ARTICLE_BONUS = 2;
const ARTICLE_LABELS = names("article entry post story");
const HOLDER_SHARE = 0.8;
/** With less prose, the article may be mostly tables or pictures, and so anywhere on the page. */
const MIN_PROSE_TO_NARROW = 300;

export function locateArticle(
  { elements, headlines }: ParsedPage,
  measures: TextMeasures,
): ArticlePlace {
  const aroundHeadline = new Set(headlines.flatMap(ancestorsOf));
  const allBlocks = findBlocks(measures);
  const core = findCore(allBlocks, aroundHeadline);
  if (!core) return { blocks: [], supplements: [], rivals: [], prose: 0, isCertain: false };

  const spine = new Set(core.path);
  const isOutsideFurniture = ({ path }: Block) =>
    path.every((outer) => spine.has(outer) || !isFurniture(outer));
  const blocks = allBlocks.filter(isOutsideFurniture);
  const parts = findParts(core.path, blocks, findLoneWrappers(measures), aroundHeadline).filter(
    isOutsideFurniture,
  );
  const supplements = findSupplements(elements, core.path, measures).filter(isOutsideFurniture);
  const ownParts = [...parts, ...supplements];
  const partsProse = totalProse(parts);
  const isCertain = core.discount === 1 && isCalledArticle(core.path);

  // In doubt, even supposed furniture is a rival if it outweighs the article.
  const outweighs = ({ path, prose }: Block) =>
    !isCertain && prose > partsProse && !path.some(isComment);
  const rivals = [...blocks, ...allBlocks.filter(outweighs)].filter(isLongText);

  const prose = partsProse * core.discount;
  const holder =
    prose < MIN_PROSE_TO_NARROW
      ? undefined
      : findHolder(core.path, [...ownParts, ...rivals], blocks);
  const { sizeOf } = measures;
  return {
    blocks: parts.map(({ element }) => element),
    supplements: supplements.map(({ element }) => element),
    rivals: rivals.map(({ element }) => element),
    prose,
    isCertain,
    text: core.path.find(holdsAllOf(ownParts)),
    holder,
    region: holder && core.path.find((outer) => sizeOf(outer).all > sizeOf(holder).all),
  };
}

/** The block that is most surely part of the article. */
function findCore(blocks: Block[], aroundHeadline: Set<Element>) {
  let best: { path: Element[]; discount: number; rank: number } | undefined;
  for (const { path, prose } of blocks) {
    if (best && prose * ARTICLE_BONUS <= best.rank) continue;
    // What holds the headline is no furniture, even if it is called "sidebar-layout".
    const discount = discountFor(path.filter((outer) => !aroundHeadline.has(outer)));
    const rank = prose * discount * (isCalledArticle(path) ? ARTICLE_BONUS : 1);
    if (!best || rank > best.rank) best = { path, discount, rank };
  }
  return best;
}

const isComment = (element: Element) => isLabelled(element, COMMENT_LABELS);

function discountFor(path: Element[]): number {
  if (path.some(isComment)) return COMMENT_DISCOUNT;
  return path.some(isFurniture) ? FURNITURE_DISCOUNT : 1;
}

function isCalledArticle(path: Element[]): boolean {
  const nearest = path.slice(0, 3);
  return nearest.some((outer) => outer.name === "article" || isLabelled(outer, ARTICLE_LABELS));
}

function findHolder(
  corePath: Element[],
  candidates: Block[],
  blocks: Block[],
): Element | undefined {
  const holdsCandidates = holdsAllOf(candidates);
  const holdsMostProse = holdsShareOf(blocks, HOLDER_SHARE);
  return corePath.find((outer) => holdsCandidates(outer) && holdsMostProse(outer));
}
