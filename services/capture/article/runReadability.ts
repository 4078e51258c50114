import { Readability } from "@mozilla/readability";
import { isTag, isText, Text, type ChildNode, type Element } from "domhandler";
import { parseHTML } from "linkedom";

import { BLOCKS, createElement, holds, isBlank, isNamed, names } from "@/services/html/nodes";

import { isNamedAfterItsText } from "./furniture";
import { namingClassesOf } from "./labels";
import { PICTURE } from "./pictures";

/** On other elements, such as a heading or a figure, a name like "header" or "media" misleads. */
const JUDGED_BY_NAME = names("article div header main ol section ul");
const LINES = names("dd dt figcaption h1 h2 h3 h4 h5 h6 li p td th");
const ALWAYS_WHOLE = names("figure img math pre");
const BREAK = names("br");
/** With more line breaks, a paragraph or a cell may be a whole article, and must be scored as one. */
const MAX_BREAKS = 8;
/** The attribute of a `<div>` that is to be judged as one paragraph without links. */
export const TAKEN_WHOLE = "data-whole";
const ORIGINAL = "data-original";

/**
 * Lets Readability choose the article's blocks. It works on an outline of the region, in which a
 * paragraph or a figure is only its text, links and picture, which is all that it judges them by.
 * That spares it work, and what it chooses comes back whole.
 *
 * It tries again, less strictly, for as long as it finds less text than `minLength`.
 */
export function runReadability(region: Element, minLength: number): Element {
  const { document } = parseHTML("<html><head></head><body></body></html>");
  const originals: Element[] = [];

  function addToOutline(parent: HTMLElement, node: ChildNode): void {
    if (isText(node) && !isIndentation(node)) parent.append(node.data);
    if (!isTag(node) || (node.name === "div" && isBlank(node))) return;

    const isWhole = isTakenWhole(node);
    const element = addElement(parent, isWhole && node.name === "div" ? "p" : node.name);
    element.setAttribute(ORIGINAL, `${originals.push(node) - 1}`);
    for (const [name, value] of Object.entries(judgedAttributes(node))) {
      if (value) element.setAttribute(name, value);
    }
    if (isWhole) summarise(node, element);
    else for (const child of node.children) addToOutline(element, child);
  }

  function fromOutline(node: Node): ChildNode {
    if (!isDomElement(node)) return new Text(node.textContent ?? "");
    const original = originals[Number(node.getAttribute(ORIGINAL) ?? NaN)];
    if (original && isTakenWhole(original)) return original;
    return createElement(
      node.localName.toLowerCase(),
      original?.attribs ?? {},
      Array.from(node.childNodes, fromOutline),
    );
  }

  for (const node of region.children) addToOutline(document.body, node);
  const options = {
    charThreshold: minLength,
    disableJSONLD: true,
    keepClasses: true,
    serializer: fromOutline,
  };
  const content = new Readability(document, options).parse()?.content;
  return createElement("div", {}, content ? [content] : []);
}

const isDomElement = (node: Node): node is HTMLElement => node.nodeType === node.ELEMENT_NODE;

function isIndentation(text: Text): boolean {
  const { prev, next, parent } = text;
  return isBlank(text) && (isNamed(prev ?? parent, BLOCKS) || isNamed(next ?? parent, BLOCKS));
}

function judgedAttributes(element: Element): Record<string, string | undefined> {
  const { id, href, src, colspan, summary } = element.attribs;
  if (!JUDGED_BY_NAME.has(element.name)) return { href, src, colspan, summary };
  // The id of a section is mostly made from its heading, such as "related-work".
  const isChapter = element.name === "section" || isNamedAfterItsText(element);
  return { class: namingClassesOf(element), id: isChapter ? undefined : id };
}

function isTakenWhole(element: Element): boolean {
  const { name, children } = element;
  if (name === "div") return TAKEN_WHOLE in element.attribs || isMarkedLine(element);
  if (!LINES.has(name)) return ALWAYS_WHOLE.has(name);
  return !children.some((child) => holds(child, BLOCKS)) && countBreaks(element) <= MAX_BREAKS;
}

function countBreaks(node: ChildNode): number {
  if (!isTag(node)) return 0;
  return node.children.reduce((sum, child) => sum + countBreaks(child), node.name === "br" ? 1 : 0);
}

/** Readability would make a paragraph of it, and lose its direction or a footnote's numbered id. */
function isMarkedLine({ attribs: { dir, id = "" }, children }: Element): boolean {
  if (!dir && !/\d$/.test(id)) return false;
  const lines = children.filter((child) => holds(child, BLOCKS) || holds(child, BREAK));
  return lines.length <= 1 && lines.every((line) => isNamed(line, LINES));
}

function summarise(original: Element, summary: HTMLElement): void {
  const texts = { plain: "", linked: "" };
  const countsLinks = !(TAKEN_WHOLE in original.attribs);
  function collect(node: ChildNode, kind: keyof typeof texts): void {
    if (isText(node)) texts[kind] += node.data;
    if (!isTag(node)) return;
    const leavesPage = countsLinks && node.attribs.href?.startsWith("#") === false;
    for (const child of node.children) collect(child, leavesPage ? "linked" : kind);
  }
  collect(original, "plain");

  if (texts.plain) summary.append(texts.plain);
  if (texts.linked) addElement(summary, "a").append(texts.linked);
  if (!original.children.some((child) => holds(child, PICTURE))) return;
  // Readability drops a block with more pictures than paragraphs, so a figure counts as both.
  const frame = original.name === "figure" ? addElement(summary, "p") : summary;
  addElement(frame, "img").setAttribute("src", "#");
}

function addElement(parent: HTMLElement, name: string): HTMLElement {
  return parent.appendChild(parent.ownerDocument.createElement(name));
}
