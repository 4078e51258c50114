import type { Element } from "domhandler";
import { prevElementSibling } from "domutils";

import { names } from "./nodes";

// Scripts, styles, drawings and menus make up three quarters of a usual page. Nobody reads them,
// and looking for an end tag costs far less than parsing all that comes before it.

/** Text that may be the start tag of such a part. Only the parser knows whether it is one. */
export const UNREAD_START = /<(?:script|style|svg|select|template|nav|aside|footer|ul)[^<>]*>/i;

/** A part is parsed after all if one of these tags precedes its end: it is unclosed, or misused. */
const endOr = (name: string, tags: string) =>
  new RegExp(`<(?:(?:/?${name}|h1|main|${tags})[\\s>]|script[^<>]*ld\\+json)`, "gi");

const STOPS = new Map([
  ["script", /<\/script[\s>]/gi],
  ["style", /<\/style[\s>]/gi],
  ["svg", endOr("svg", "p")],
  ["select", endOr("select", "p")],
  ["template", endOr("template", "article")],
  ["ul", endOr("ul", "p|br")],
  ["nav", endOr("nav", "pre")],
  ["aside", endOr("aside", "pre")],
  ["footer", endOr("footer", "pre")],
]);

const CONTENT = names("article blockquote figure");
const NOTE = /note|callout|admonition|ingredients/i;
const MENU = /menu|nav|footer/i;

const labelOf = ({ attribs }: Element) => `${attribs.class} ${attribs.id}`;

export function isJsonLd({ attribs }: Element): boolean {
  return attribs.type?.toLowerCase().includes("ld+json") ?? false;
}

function isUnread(element: Element, open: Element[]): boolean {
  switch (element.name) {
    case "script":
      return !isJsonLd(element);
    case "ul":
      return open.slice(-2).some((list) => MENU.test(labelOf(list))) && !isInContent(open);
    case "aside":
      return !mayBeNote(element, open) && prevElementSibling(element)?.name !== "p";
    case "footer":
      return !mayBeNote(element, open);
    default:
      return true;
  }
}

const isInContent = (open: Element[]) => open.some(({ name }) => CONTENT.has(name));
const mayBeNote = (element: Element, open: Element[]) =>
  NOTE.test(labelOf(element)) || isInContent(open);

/** Where parsing goes on: at the end tag of the innermost open element, if that one is unread. */
export function skipUnread(html: string, position: number, open: Element[]): number {
  const element = open.at(-1);
  const stop = element && STOPS.get(element.name);
  if (!element || !stop || !isUnread(element, open)) return position;
  stop.lastIndex = position;
  const found = stop.exec(html);
  return found?.[0].startsWith("</") ? found.index : position;
}
