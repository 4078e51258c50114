import type { Element } from "domhandler";

import { ancestorsOf, elementsIn, names, textOf } from "@/services/html/nodes";

import { isLabelled } from "./labels";

const BYLINE = /byline|author|writtenby/i;
const OTHER_WRITERS = names("comment comments popular recommended related trending");
const MAX_CANDIDATES = 10;
const MAX_BYLINE_LENGTH = 100;

function isByline({ attribs }: Element): boolean {
  const label = attribs.itemprop ?? attribs.rel ?? attribs.class;
  return label !== undefined && BYLINE.test(label);
}

function isOfAnotherText(byline: Element): boolean {
  const nearest = ancestorsOf(byline).slice(0, 4);
  return nearest.some((outer) => isLabelled(outer, OTHER_WRITERS));
}

/** The first short text that the page marks as its writer's. It may stand outside the article. */
export function findByline(elements: Element[]): string | undefined {
  for (const byline of elements.filter(isByline).slice(0, MAX_CANDIDATES)) {
    const [name = byline] = elementsIn(
      byline,
      ({ attribs }) => attribs.itemprop === "name" || attribs.rel === "author",
    );
    const text = textOf(name);
    if (text === "" || text.length > MAX_BYLINE_LENGTH) continue;
    if (!isOfAnotherText(byline)) return text;
  }
  return undefined;
}
