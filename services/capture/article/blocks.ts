import { isTag, type Element } from "domhandler";

import { ancestorsOf, names, pathOf } from "@/services/html/nodes";

import { isFurniture } from "./furniture";
import type { Paragraph, TextMeasures } from "./measureText";

/** An element in which paragraphs stand side by side. */
export interface Block {
  element: Element;
  /** The element and those around it, nearest first. */
  path: Element[];
  prose: number;
}

const LONG_TEXT = 600;
const PARTS_OF_A_TEXT = names("blockquote dd dl figcaption li ol p ul");

export const isLongText = ({ prose }: Block): boolean => prose >= LONG_TEXT;

export const totalProse = (blocks: Block[]): number =>
  blocks.reduce((sum, { prose }) => sum + prose, 0);

export function findBlocks(measures: TextMeasures): Block[] {
  const proseIn = new Map<Element, number>();
  for (const paragraph of measures.paragraphs) {
    const element = blockAround(paragraph, measures);
    proseIn.set(element, (proseIn.get(element) ?? 0) + paragraph.length);
  }
  return [...proseIn].map(([element, prose]) => ({ element, path: pathOf(element), prose }));
}

/** Bare lines of text are a block of their own, and so is each comment in a list of them. */
function blockAround({ element, length }: Paragraph, { sizeOf }: TextMeasures): Element {
  const { all, prose } = sizeOf(element);
  const canBeBlock = ({ name }: Element) => !PARTS_OF_A_TEXT.has(name);
  const hasBreaks = element.children.some((child) => isTag(child) && child.name === "br");
  if (canBeBlock(element) && (hasBreaks || prose > length)) return element;
  return (
    ancestorsOf(element).find(
      (outer) => canBeBlock(outer) && (sizeOf(outer).all > all || isFurniture(outer)),
    ) ?? element
  );
}

/** The wrappers that hold a single paragraph. They are no blocks, but may be part of a split text. */
export function findLoneWrappers({ paragraphs, sizeOf }: TextMeasures): Block[] {
  return paragraphs.flatMap(({ element: paragraph, length }) => {
    const { parent } = paragraph;
    if (!parent || !isTag(parent) || sizeOf(parent).all > sizeOf(paragraph).all) return [];
    return { element: parent, path: pathOf(parent), prose: length };
  });
}

/** Makes the test of whether an element holds at least this share of these blocks' prose. */
export function holdsShareOf(blocks: Block[], share: number): (element: Element) => boolean {
  const proseIn = new Map<Element, number>();
  for (const { path, prose } of blocks) {
    for (const outer of path) proseIn.set(outer, (proseIn.get(outer) ?? 0) + prose);
  }
  const needed = totalProse(blocks) * share;
  return (element) => (proseIn.get(element) ?? 0) >= needed;
}

/** Makes the test of whether an element holds each of these blocks, with prose or without. */
export function holdsAllOf(blocks: Block[]): (element: Element) => boolean {
  const alike = blocks.map((block) => ({ ...block, prose: 1 }));
  return holdsShareOf(alike, 1);
}
