import { isTag, Text, type ChildNode, type Element } from "domhandler";

import {
  BLOCKS,
  createElement,
  elementsNamed,
  holds,
  isBlank,
  isNamed,
  names,
  rewrite,
  textOf,
} from "@/services/html/nodes";

import { isLabelled } from "./labels";
import { PICTURE } from "./pictures";

const CAPTION_LABELS = names(
  "caption captions credit credits cutline legenda legende thumbcaption",
);
const PICTURE_LABELS = names(
  "carousel figure foto gallery image img photo picture slide slider slideshow thumb",
);

const EXHIBITS = names("blockquote figcaption figure img pre table");
const NEVER_IN_A_CAPTION = names("blockquote h1 h2 h3 pre table");
const LISTINGS = names("pre table");
const WRAPPERS = names("div picture section span");
const BOXES = names("div dl figure p picture section span ul");

const MAX_TITLE_LENGTH = 100;
const MAX_CAPTION_LENGTH = 800;
const MAX_UNMARKED_CAPTION_LENGTH = 300;

/**
 * Turns each picture and its caption into a plain `<figure>`, and takes pictures, code, tables and
 * quotes out of their wrappers. Readability drops a wrapper with little text, and all that is in it.
 */
export function tidyFigures(root: Element): void {
  rewrite(root, (element) => {
    if (!BOXES.has(element.name)) return element;
    if (!holds(element, EXHIBITS)) return isCaption(element) ? captionFrom(element) : element;
    if (isCaptionedPicture(element)) return toFigure(element);

    return isMereWrapper(element) ? element.children : element;
  });
}

/** Code and tables often come with a line that names them. */
function isMereWrapper({ name, children }: Element): boolean {
  if (!WRAPPERS.has(name)) return false;
  const others = children.filter((child) => !isNamed(child, EXHIBITS));
  if (others.every(isBlank)) return true;
  return (
    children.some((child) => isNamed(child, LISTINGS)) &&
    others.map(textOf).join("").length <= MAX_TITLE_LENGTH
  );
}

function fitsCaption(element: Element, maxLength: number): boolean {
  return !holds(element, NEVER_IN_A_CAPTION) && textOf(element).length <= maxLength;
}

function isCaption(element: Element): boolean {
  if (!isLabelled(element, CAPTION_LABELS) || isBlank(element)) return false;
  const touchesText = [element.prev, element.next].some(
    (node) => node && !isTag(node) && !isBlank(node),
  );
  return (BLOCKS.has(element.name) || !touchesText) && fitsCaption(element, MAX_CAPTION_LENGTH);
}

function isCaptionedPicture(box: Element): boolean {
  if (!holds(box, PICTURE)) return false;
  // A picture in a bare span may be a symbol within a sentence.
  if (box.name === "span" && textOf(box) === "") return false;

  const isMarked = box.name === "figure" || isLabelled(box, CAPTION_LABELS);
  const isPlainBox = box.name === "div" && !hasTextBesideCaptions(box);
  if (!isMarked && !isPlainBox && !isLabelled(box, PICTURE_LABELS)) return false;

  const captions = elementsNamed(box, "figcaption").length;
  const isGallery = captions > 1 && elementsNamed(box, "img").length > 1;
  const maxLength = isMarked || captions > 0 ? MAX_CAPTION_LENGTH : MAX_UNMARKED_CAPTION_LENGTH;
  return !isGallery && fitsCaption(box, maxLength);
}

function hasTextBesideCaptions(node: ChildNode): boolean {
  if (!isTag(node)) return !isBlank(node);
  return node.name !== "figcaption" && node.children.some(hasTextBesideCaptions);
}

function toFigure(box: Element): Element {
  const { id } = box.attribs;
  const parts = [...elementsNamed(box, "img"), captionFrom(box)];
  return createElement(
    "figure",
    id ? { id } : {},
    parts.filter((part) => !isBlank(part)),
  );
}

function captionFrom({ children }: Element): Element {
  return createElement("figcaption", {}, children.flatMap(inlineText));
}

/** A node's text and links, without its blocks and pictures. */
function inlineText(node: ChildNode): ChildNode[] {
  if (!isTag(node)) return [node];
  const children = node.children.flatMap(inlineText);
  if (children.every(isBlank)) return children.slice(0, 1);
  // A caption and its credit are often two spans that only a style sheet sets apart.
  const standsApart =
    BLOCKS.has(node.name) || (node.name === "span" && !!node.prev && isTag(node.prev));
  return standsApart
    ? [new Text(" "), ...children, new Text(" ")]
    : [createElement(node.name, node.attribs, children)];
}
