import { type ChildNode, type Element, isTag, isText } from "domhandler";

import { toLink } from "@/lib/links";
import { splitAtLinks } from "@/lib/splitAtLinks";
import { BLOCKS, HEADINGS } from "@/services/html/nodes";
import { buildTree } from "@/services/html/treeBuilder";

export type Mark = "bold" | "italic" | "underline" | "strike";

export interface Span {
  text: string;
  marks: Mark[];
  link?: string;
}

/** What lies between two presses of Enter. An empty line has no spans. */
export interface RichLine {
  spans: Span[];
  isHeading?: boolean;
  isQuoted?: boolean;
  /** A list item's bullet or number. */
  marker?: string;
}

/** What the elements around a piece of text say about it. */
type Format = Omit<RichLine, "spans"> & Omit<Span, "text">;

const marksByTag = new Map<string, Mark>([
  ["b", "bold"],
  ["strong", "bold"],
  ["i", "italic"],
  ["em", "italic"],
  ["u", "underline"],
  ["s", "strike"],
]);

export const textOfLine = (line: RichLine): string => line.spans.map((span) => span.text).join("");

const hasText = (line: RichLine) => textOfLine(line).trim() !== "";

function markerOf(item: Element): string {
  const list = item.parent;
  const isNumbered = list && isTag(list) && list.name === "ol";
  return isNumbered ? `${list.children.filter(isTag).indexOf(item) + 1}.` : "•";
}

function formatInside(element: Element, outer: Format): Format {
  const { name, attribs } = element;
  const mark = marksByTag.get(name);
  if (mark) return { ...outer, marks: [...outer.marks, mark] };
  if (name === "a") return { ...outer, link: toLink(attribs.href ?? "") ?? undefined };
  if (name === "li") return { ...outer, marker: markerOf(element) };
  if (name === "blockquote") return { ...outer, isQuoted: true };
  return HEADINGS.has(name) ? { ...outer, isHeading: true } : outer;
}

/** Reads an own post's sanitised HTML as the editor lays it out, less empty lines at either end. */
export function toRichLines(html: string): RichLine[] {
  const lines: RichLine[] = [];
  let isLineOpen = false;

  function addText(text: string, { marks, link, ...line }: Format) {
    if (!isLineOpen && text.trim() === "") return;
    if (!isLineOpen) lines.push({ ...line, spans: [] });
    isLineOpen = true;
    const parts = link ? [{ text, link }] : splitAtLinks(text);
    lines.at(-1)?.spans.push(...parts.map((part) => ({ ...part, marks })));
  }

  function visit(node: ChildNode, outer: Format): void {
    if (isText(node)) return addText(node.data, outer);
    if (!isTag(node)) return;
    if (node.name === "br" && !isLineOpen) lines.push({ spans: [], isQuoted: outer.isQuoted });

    const breaksLine = node.name === "br" || BLOCKS.has(node.name);
    const format = formatInside(node, outer);
    if (breaksLine) isLineOpen = false;
    for (const child of node.children) visit(child, format);
    if (breaksLine) isLineOpen = false;
  }

  for (const node of buildTree(html).children) visit(node, { marks: [] });
  return lines.slice(lines.findIndex(hasText), lines.findLastIndex(hasText) + 1);
}
