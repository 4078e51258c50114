import { isTag, isText, type ChildNode, type ParentNode } from "domhandler";

import { BLOCKS, collapseSpaces, names } from "./nodes";
import { buildTree } from "./treeBuilder";

const PARAGRAPHS = names("blockquote figure h1 h2 h3 h4 h5 h6 hr p pre table");
const UNSEEN = names("annotation script style svg template title");

/**
 * The text as a browser lays it out: a line for each block and `<br>`, an empty line between
 * paragraphs, and white space collapsed outside `<pre>`.
 */
export function htmlToText(html: string): string {
  return treeToText(buildTree(html));
}

export function treeToText(root: ParentNode): string {
  const pieces: string[] = [];
  /** What separates the last piece from the next one, if another comes. */
  let gap = "";

  function add(text: string): void {
    if (!text) return;
    pieces.push(pieces.length > 0 ? gap + text : text);
    gap = "";
  }

  function addCollapsed(text: string): void {
    if (text !== text.trimStart()) gap ||= " ";
    add(collapseSpaces(text));
    if (text !== text.trimEnd()) gap ||= " ";
  }

  function crossEdgeOf(name: string): void {
    if (PARAGRAPHS.has(name)) gap = "\n\n";
    else if (BLOCKS.has(name) && gap !== "\n\n") gap = "\n";
  }

  function visit(node: ChildNode, isInPre: boolean): void {
    if (isText(node)) return isInPre ? add(node.data) : addCollapsed(node.data);
    if (!isTag(node) || UNSEEN.has(node.name)) return;
    if (node.name === "br") gap = gap.includes("\n") ? "\n\n" : "\n";
    crossEdgeOf(node.name);
    for (const child of node.children) visit(child, isInPre || node.name === "pre");
    crossEdgeOf(node.name);
  }

  for (const child of root.children) visit(child, false);
  return pieces.join("").trimEnd();
}
