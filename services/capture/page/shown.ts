import { type AnyNode, type Element, hasChildren, isTag, isText } from "domhandler";
import { findAll, textContent } from "domutils";

import { parseDate } from "@/lib/parseDate";
import { collapseSpaces, isInside, names } from "@/services/html/nodes";
import type { ParsedPage } from "@/services/html/parsePage";

const NOT_CONTENT = names("aside footer nav noscript script select style svg template title");

function textOf(node: AnyNode): string {
  if (isText(node)) return node.data;
  if (!hasChildren(node) || (isTag(node) && NOT_CONTENT.has(node.name))) return "";
  return node.children.map(textOf).join(" ");
}

/** What a visitor reads on the page, without its menus. */
export function shownText({ tree }: ParsedPage): string {
  return collapseSpaces(textOf(tree));
}

export function shownHeadings({ tree }: ParsedPage): string[] {
  return findAll(({ name }) => name === "h1", tree.children).map((heading) =>
    collapseSpaces(textOf(heading)),
  );
}

const isPublishDate = ({ attribs }: Element) =>
  attribs.itemprop?.includes("datePublished") || "pubdate" in attribs;

/** The date that the page marks as its own. A bare `<time>` outside the article may be anything's. */
export function shownDate({ tree }: ParsedPage): number | undefined {
  const dates = findAll((element) => element.name === "time" || isPublishDate(element), [tree]);
  const own = dates.find(isPublishDate) ?? dates.find((date) => isInside(date, "article"));
  return own && parseDate(own.attribs.datetime ?? own.attribs.content ?? textContent(own));
}
