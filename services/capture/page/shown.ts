import { type AnyNode, hasChildren, isTag, isText } from "domhandler";

import { collapseSpaces, names } from "@/services/html/nodes";
import type { ParsedPage } from "@/services/html/parsePage";

import { LONGEST_TITLE } from "./title";

const MOST_HEADINGS = 20;
const NOT_CONTENT = names("aside footer nav noscript script select style svg template title");

function wordsIn(node: AnyNode): string {
  if (isText(node)) return node.data;
  if (!hasChildren(node) || (isTag(node) && NOT_CONTENT.has(node.name))) return "";
  return node.children.map(wordsIn).join(" ");
}

/** What a visitor reads on the page, without its menus. */
export function shownText({ tree }: ParsedPage): string {
  return collapseSpaces(wordsIn(tree));
}

export function shownHeadings({ headlines }: ParsedPage): string[] {
  return headlines
    .slice(0, MOST_HEADINGS)
    .map((heading) => collapseSpaces(wordsIn(heading)).slice(0, LONGEST_TITLE));
}
