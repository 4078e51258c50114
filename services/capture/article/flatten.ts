import { isTag, type ChildNode, type Element } from "domhandler";

import { BLOCKS, createElement, isBlank, isNamed, names, rewrite } from "@/services/html/nodes";

const WRAPPERS = names("article div header main section");

/** Takes away the page's layout, so that paragraphs, headings and figures stand side by side. */
export function flatten(body: Element): void {
  rewrite(body, (element) => {
    delete element.attribs.class;
    // The title, which the Reader shows above the article, is its only first-level heading.
    if (element.name === "h1") element.name = "h2";
    return isMereWrapper(element) ? contentsOf(element) : element;
  });
}

function isMereWrapper({ name, children }: Element): boolean {
  return WRAPPERS.has(name) && children.every((child) => isNamed(child, BLOCKS) || isBlank(child));
}

/** The blocks take over the wrapper's direction and language, and an anchor takes over its id. */
function contentsOf({ attribs: { id, ...inherited }, children }: Element): ChildNode[] {
  const blocks = children.filter(isTag).filter(({ name }) => name !== "br");
  for (const block of blocks) block.attribs = { ...inherited, ...block.attribs };
  return id ? [createElement("a", { id }), ...blocks] : blocks;
}
