import { Element, isTag, isText, type AnyNode, type ChildNode, type ParentNode } from "domhandler";
import { textContent } from "domutils";

/** A set of names, written as one string with spaces between them. */
export const names = (list: string): Set<string> => new Set(list.trim().split(/\s+/));

/** The elements that start and end a line of text. */
export const BLOCKS = names(`
  address article aside blockquote caption center dd details div dl dt figcaption figure footer
  form h1 h2 h3 h4 h5 h6 header hr li main nav ol p pre section summary table td th tr ul`);

export const HEADINGS = names("h1 h2 h3 h4 h5 h6");

export const collapseSpaces = (text: string): string => text.trim().replace(/\s{2,}|[^\S ]/g, " ");

export const textOf = (node: AnyNode): string => collapseSpaces(textContent(node));

/** The elements around a node, nearest first. */
export function ancestorsOf(node: AnyNode): Element[] {
  const ancestors: Element[] = [];
  for (let parent = node.parent; parent && isTag(parent); parent = parent.parent) {
    ancestors.push(parent);
  }
  return ancestors;
}

/** The element itself, and then those around it. */
export const pathOf = (element: Element): Element[] => [element, ...ancestorsOf(element)];

export function isInside(node: AnyNode, name: string): boolean {
  return ancestorsOf(node).some((ancestor) => ancestor.name === name);
}

/** The elements below a node that pass the test, in document order. */
export function elementsIn(root: ParentNode, test: (element: Element) => boolean): Element[] {
  const found: Element[] = [];
  function visit(node: ChildNode): void {
    if (!isTag(node)) return;
    if (test(node)) found.push(node);
    node.children.forEach(visit);
  }
  root.children.forEach(visit);
  return found;
}

export function elementsNamed(root: ParentNode, name: string): Element[] {
  return elementsIn(root, (element) => element.name === name);
}

export function isNamed(node: AnyNode | null | undefined, among: Set<string>): boolean {
  return !!node && isTag(node) && among.has(node.name);
}

/** Whether the node, or any element below it, has one of these names. */
export function holds(node: AnyNode, among: Set<string>): boolean {
  return (
    isTag(node) && (among.has(node.name) || node.children.some((child) => holds(child, among)))
  );
}

/** Whether the node shows neither text nor a picture. */
export function isBlank(node: AnyNode): boolean {
  if (isTag(node)) return node.name !== "img" && node.children.every(isBlank);
  return !isText(node) || node.data.trim() === "";
}

export function createElement(
  name: string,
  attributes: Record<string, string>,
  children: ChildNode[] = [],
): Element {
  const element = new Element(name, attributes);
  setChildren(element, children);
  return element;
}

export function setChildren(parent: ParentNode, children: ChildNode[]): void {
  parent.children = children;
  children.forEach((child, index) => {
    child.parent = parent;
    child.prev = children[index - 1] ?? null;
    child.next = children[index + 1] ?? null;
  });
}

/**
 * Puts what `replace` gives in the place of each element below the root, innermost first. Unlike
 * removing elements one by one, it takes one pass however many of them change.
 */
export function rewrite(
  root: ParentNode,
  replace: (element: Element) => ChildNode | ChildNode[],
): void {
  const children = root.children.flatMap((child) => {
    if (!isTag(child)) return child;
    rewrite(child, replace);
    return replace(child);
  });
  setChildren(root, children);
}
