import type { Node } from "postcss-value-parser";

/** Patterns for a quoted string, and for the brackets of a call such as `url()` with their content. */
export const STRING = String.raw`"[^"\\\n]*(?:\\[^][^"\\\n]*)*"|'[^'\\\n]*(?:\\[^][^'\\\n]*)*'`;
export const BRACKETS = String.raw`\((?:\s*(?:${STRING})\s*|[^()]*)\)`;

export const isCallTo = (node: Node | undefined, name: string): boolean =>
  node?.type === "function" && node.value.toLowerCase() === name;

/** The address in a `url()` or a string. */
export function addressIn(node: Node | undefined): string | undefined {
  if (node?.type === "string") return unescaped(node.value);
  if (node?.type !== "function" || !isCallTo(node, "url")) return undefined;
  return unescaped(node.nodes.map((inner) => inner.value).join(""));
}

const unescaped = (address: string) =>
  address
    .replace(/\\(?:([\da-f]{1,4})\s?|(.))/gi, (_escape, hex?: string, character = "") =>
      hex ? String.fromCharCode(parseInt(hex, 16)) : character,
    )
    .trim();
