import type { Element } from "domhandler";

import { holds, names, setChildren } from "./nodes";

const NEVER_PROSE = names("audio iframe nav svg video");
const PARAGRAPH = names("p");

/** A menu or a drawing that lacks its end tag takes in the text after it. This gives that back. */
export function releaseSwallowedText(unclosed: Element): void {
  const { name, children, parent } = unclosed;
  if (!parent || !NEVER_PROSE.has(name)) return;
  const start = children.findIndex((child) => holds(child, PARAGRAPH));
  if (start < 0) return;
  setChildren(unclosed, children.slice(0, start));
  setChildren(parent, [...parent.children, ...children.slice(start)]);
}
