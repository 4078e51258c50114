import { isTag, isText, type Element, type ParentNode } from "domhandler";

import { BLOCKS, HEADINGS } from "@/services/html/nodes";

import { isUnseen } from "./furniture";

/** Lengths of the visible text in an element. */
interface TextSize {
  all: number;
  linked: number;
  /** What is not a link, and is in no block further down. */
  own: number;
  /** What reads as paragraphs rather than as labels, headings or links. */
  prose: number;
}

export interface Paragraph {
  element: Element;
  length: number;
}

export interface TextMeasures {
  paragraphs: Paragraph[];
  sizeOf(element: Element): TextSize;
}

const MIN_SENTENCE_LENGTH = 50;
const NO_TEXT: TextSize = { all: 0, linked: 0, own: 0, prose: 0 };

/** A Chinese, Japanese or Korean character says about as much as three letters do. */
export function weighText(text: string): number {
  const trimmed = text.trim();
  const sample = trimmed.charAt(trimmed.length / 2);
  return sample >= "\u3000" && sample <= "\ud7a3" ? trimmed.length * 3 : trimmed.length;
}

export function measureText(root: ParentNode): TextMeasures {
  const sizes = new Map<Element, TextSize>();
  const paragraphs: Paragraph[] = [];

  function measureChildren({ children }: ParentNode): TextSize {
    const size = { all: 0, linked: 0, own: 0, prose: 0 };
    for (const child of children) {
      if (isText(child)) {
        const length = weighText(child.data);
        size.all += length;
        size.own += length;
      } else if (isTag(child) && !isUnseen(child) && child.name !== "noscript") {
        const inner = measure(child);
        size.all += inner.all;
        size.linked += child.attribs.href ? inner.all : inner.linked;
        size.prose += inner.prose;
        if (!BLOCKS.has(child.name) && !child.attribs.href) size.own += inner.own;
      }
    }
    return size;
  }

  function measure(element: Element): TextSize {
    const size = measureChildren(element);
    if (size.own > 0 && isParagraph(element, size)) {
      size.prose += size.own;
      paragraphs.push({ element, length: size.own });
    }
    if (size.all > 0) sizes.set(element, size);
    return size;
  }

  measureChildren(root);
  return { paragraphs, sizeOf: (element) => sizes.get(element) ?? NO_TEXT };
}

function isParagraph({ name }: Element, { own }: TextSize): boolean {
  if (name === "p") return true;
  return own >= MIN_SENTENCE_LENGTH && (BLOCKS.has(name) || name === "body") && !HEADINGS.has(name);
}
