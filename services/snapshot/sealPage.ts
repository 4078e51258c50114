import { type ChildNode, type Element, isTag, isText } from "domhandler";
import { textContent } from "domutils";
import { escapeText } from "entities";

import { createPacer } from "@/lib/pacer";
import { names } from "@/services/html/nodes";

import { escapeStyleText, sealCss } from "./css/sealCss";
import { offlineHead } from "./offlineHead";
import type { StyledPage } from "./readPage";
import { sealAttributes } from "./sealAttributes";

/** SVG's `animate` and `set` are here because they can rewrite an address. */
const DROPPED = names(`
  animate applet base embed fencedframe frame frameset iframe link noembed noframes object param
  portal script set source track`);
const WITHOUT_END_TAG = names("area basefont br col command hr img input isindex keygen meta wbr");
const TEXT_ONLY = names("desc textarea title xmp");
const LAYOUT_METAS = names("color-scheme viewport");
const TAG_NAME = /^[a-z][\w:.-]*$/;

const STEPS_AT_ONCE = 500;

/** Whether a snapshot leaves this element out, with all that it holds. */
export function isDropped({ name, attribs }: Element): boolean {
  if (name === "meta") return !LAYOUT_METAS.has(attribs.name?.toLowerCase() ?? "");
  if (name === "template") return !attribs.shadowrootmode;
  return DROPPED.has(name);
}

/**
 * The parser takes an icon's `<title/>` to hold the shapes after it. Such an element, like one with a
 * broken name, becomes a `<g>`, which only groups its content in both SVG and HTML.
 */
function nameToWrite({ name, children }: Element): string {
  const isMisread = TEXT_ONLY.has(name) && children.some(isTag);
  return TAG_NAME.test(name) && !isMisread ? name : "g";
}

/** What an element turns into, in order: finished markup, and nodes that are still to be written. */
function piecesOf(element: Element): (ChildNode | string)[] {
  if (isDropped(element)) return [];
  const name = nameToWrite(element);
  const startTag = `<${name}${sealAttributes(element)}>`;
  if (WITHOUT_END_TAG.has(name)) return [startTag];
  const content =
    name === "style" ? [escapeStyleText(sealCss(textContent(element)))] : element.children;
  return [startTag, ...content, `</${name}>`];
}

/**
 * Writes a page out so that it runs nothing and requests nothing, even in a browser that ignores
 * its policy. Text and attributes can never start a tag, so a browser that nests the tags in another
 * way than we did still finds no other tags.
 */
export async function sealPage({ doctype, tree }: StyledPage): Promise<string> {
  const pace = createPacer();
  const written = [doctype, offlineHead()];
  const waiting: (ChildNode | string)[] = tree.children.toReversed();

  for (let step = 1, next = waiting.pop(); next !== undefined; step++, next = waiting.pop()) {
    if (typeof next === "string") written.push(next);
    else if (isText(next)) written.push(escapeText(next.data));
    else if (isTag(next)) for (const piece of piecesOf(next).reverse()) waiting.push(piece);
    if (step % STEPS_AT_ONCE === 0) await pace();
  }
  return written.join("");
}
