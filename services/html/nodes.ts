import { isTag, type AnyNode, type Element } from "domhandler";

/** A set of names, written as one string with spaces between them. */
export const names = (list: string): Set<string> => new Set(list.trim().split(/\s+/));

/** The elements that start and end a line of text. */
export const BLOCKS = names(`
  address article aside blockquote caption center dd details div dl dt figcaption figure footer
  form h1 h2 h3 h4 h5 h6 header hr li main nav ol p pre section summary table td th tr ul`);

export const collapseSpaces = (text: string): string => text.replace(/\s+/g, " ").trim();

/** The elements around a node, nearest first. */
export function ancestorsOf(node: AnyNode): Element[] {
  const ancestors: Element[] = [];
  for (let parent = node.parent; parent && isTag(parent); parent = parent.parent) {
    ancestors.push(parent);
  }
  return ancestors;
}

export function isInside(node: AnyNode, name: string): boolean {
  return ancestorsOf(node).some((ancestor) => ancestor.name === name);
}
