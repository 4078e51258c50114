import { isTag, type ChildNode, type Element } from "domhandler";

import {
  BLOCKS,
  createElement,
  HEADINGS,
  holds,
  isBlank,
  isInside,
  isNamed,
  names,
  rewrite,
} from "@/services/html/nodes";

const WRAPPERS = names("article div header main section");
/** These wrap whole articles too, though they are meant for a few words. */
const INLINE_WRAPPERS = names("font span");

/** Takes away the page's layout, so that paragraphs, headings and figures stand side by side. */
export function flatten(body: Element): void {
  rewrite(body, (element) => {
    const { name, attribs } = element;
    delete attribs.class;
    // The title, which the Reader shows above the article, is its only first-level heading.
    if (name === "h1") element.name = "h2";
    if (name === "p" && isEmpty(element)) return [];
    return isWrapper(element) ? contentsOf(element) : element;
  });
}

function isWrapper(element: Element): boolean {
  const { name } = element;
  if (name === "td" || name === "tr") return !isInside(element, "table");
  // Readability makes a paragraph of a `<div>` that holds only a heading.
  if (name === "p") return element.children.some((child) => isNamed(child, HEADINGS));
  const isCustom = name.includes("-");
  return WRAPPERS.has(name) || ((INLINE_WRAPPERS.has(name) || isCustom) && holds(element, BLOCKS));
}

/** Shows nothing, and no link leads to it. */
function isEmpty(node: ChildNode): boolean {
  return isBlank(node) && (!isTag(node) || (!node.attribs.id && node.children.every(isEmpty)));
}

/** The blocks take over the wrapper's direction and language, and an anchor takes over its id. */
function contentsOf({ attribs: { id, ...inherited }, children }: Element): Element[] {
  const blocks = asBlocks(children);
  for (const block of blocks) block.attribs = { ...inherited, ...block.attribs };
  return id ? [createElement("a", { id }), ...blocks] : blocks;
}

/** Makes a paragraph of each run of text between blocks. */
function asBlocks(nodes: ChildNode[]): Element[] {
  const blocks: Element[] = [];
  let run: ChildNode[] = [];
  function endRun(): void {
    if (!run.every(isBlank)) blocks.push(createElement("p", {}, run));
    else blocks.push(...run.filter(isTag).filter((anchor) => !isEmpty(anchor)));
    run = [];
  }
  for (const node of nodes) {
    if (isTag(node) && holds(node, BLOCKS)) {
      endRun();
      blocks.push(node);
    } else {
      run.push(node);
    }
  }
  endRun();
  return blocks;
}
