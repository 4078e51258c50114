import parseValue, { type Node } from "postcss-value-parser";

import { addressIn, isCallTo } from "./values";

interface ImportRule {
  address?: string;
  /** The rules to nest the imported sheet in, outermost first, such as "@media print". */
  conditions: string[];
}

const inside = (node: Node) => (node.type === "function" ? parseValue.stringify(node.nodes) : "");

/** Reads what follows the word `@import`. */
export function readImportRule(prelude: string): ImportRule {
  const [target, ...rest] = parseValue(prelude.trim()).nodes;
  const layer = rest.find((node) => node.value === "layer");
  const supports = rest.find((node) => isCallTo(node, "supports"));
  const media = parseValue.stringify(rest.filter((node) => node !== layer && node !== supports));

  const conditions = [];
  if (supports) conditions.push(`@supports (${inside(supports)})`);
  if (media.trim()) conditions.push(`@media ${media.trim()}`);
  if (layer) conditions.push(`@layer ${inside(layer)}`);
  return { address: addressIn(target), conditions };
}
