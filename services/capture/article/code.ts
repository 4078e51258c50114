import { isTag, isText, Text, type ChildNode, type Element } from "domhandler";

import { BLOCKS, createElement, names } from "@/services/html/nodes";

import { isUnseen } from "./furniture";
import { isLabelled } from "./labels";

const LINE_NUMBERS = names("gutter lineno linenos linenumber ln");

/** A `<pre>` as bare text. The Reader shows no highlighting, which takes an element for each word. */
export function copyCode(pre: Element): Element {
  const text = new Text(pre.children.map(codeText).join(""));
  const isCode = pre.children.some((child) => isTag(child) && child.name === "code");
  return createElement("pre", {}, [isCode ? createElement("code", {}, [text]) : text]);
}

function codeText(node: ChildNode): string {
  if (isText(node)) return node.data;
  if (!isTag(node) || node.name === "button" || isUnseen(node)) return "";
  if (node.name === "br") return "\n";
  const text = node.children.map(codeText).join("");
  if (/^[\d\s]+$/.test(text) && isLabelled(node, LINE_NUMBERS)) return "";
  const endsLine =
    text.endsWith("\n") || (node.next && isText(node.next) && node.next.data.startsWith("\n"));
  return BLOCKS.has(node.name) && !endsLine ? `${text}\n` : text;
}
