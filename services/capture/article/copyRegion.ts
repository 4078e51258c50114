import { isTag, isText, Text, type ChildNode, type Element } from "domhandler";

import {
  BLOCKS,
  createElement,
  elementsNamed,
  holds,
  isBlank,
  names,
  pathOf,
} from "@/services/html/nodes";

import { copyCode } from "./code";
import { EMBEDS, linkToEmbed } from "./embeds";
import { isNote, isUnseen } from "./furniture";
import { keptPartsTest } from "./keptParts";
import type { ArticlePlace } from "./locateArticle";
import type { TextMeasures } from "./measureText";
import { copyPicture, isPicture, PICTURE } from "./pictures";
import { TAKEN_WHOLE } from "./runReadability";
import { isWidget } from "./widgets";

/** Those that the Reader shows, and those by which later steps tell what an element is. */
const ATTRIBUTES = names("class colspan dir display href id lang rowspan start summary type");
const KEPT_WHOLE = names("blockquote code figcaption math");
const LAYOUT_PARTS = names("br h1 p table");
/** Readability or the sanitiser would drop these, though by now they hold the article. */
const MADE_PLAIN = names("aside body center footer form head html nav");
const TABLE_PARTS = names("table tbody td tr");
const DIVIDERS = names("article div section span");

interface Survey {
  place: ArticlePlace;
  measures: TextMeasures;
  baseUrl: string;
}

/** A copy of these nodes without furniture, and with a split article made whole. */
export function copyRegion(nodes: ChildNode[], { place, measures, baseUrl }: Survey): Element {
  const isKept = keptPartsTest(place, measures);
  const aroundText = new Set(place.text && pathOf(place.text));
  const aroundBlocks = new Set([...place.blocks, ...place.supplements].flatMap(pathOf));
  const supplements = new Set(place.supplements);
  const layoutTable = layoutTableAround([...aroundText]);

  function copy(node: ChildNode, isInWhole: boolean): ChildNode | ChildNode[] {
    if (isText(node)) return new Text(isBlank(node) ? " " : node.data);
    if (!isTag(node) || isUnseen(node) || !(isInWhole || isKept(node))) return [];

    if (isPicture(node)) return copyPicture(node, baseUrl) ?? [];
    if (EMBEDS.has(node.name)) return linkToEmbed(node, baseUrl) ?? [];
    if (node.name === "pre") return copyCode(node);
    if (node.name === "noscript" || isWidget(node, measures)) {
      return elementsNamed(node, "img").flatMap((image) => copy(image, isInWhole));
    }

    const isWhole = isInWhole || isKeptWhole(node);
    return rebuild(
      node,
      node.children.flatMap((child) => copy(child, isWhole)),
    );
  }

  function rebuild(original: Element, children: ChildNode[]): ChildNode | ChildNode[] {
    const { name } = original;
    if (aroundText.has(original) && place.isCertain) {
      return asArticle(children, original === place.text);
    }
    if (layoutTable.has(original)) return createElement("div", {}, children);
    if (supplements.has(original) && name !== "figure") return asSupplement(original, children);
    const holdsOnlyAPart = aroundBlocks.has(original) && !aroundText.has(original);
    if (holdsOnlyAPart && DIVIDERS.has(name)) return withoutDivider(original, children);

    // A figure may name its picture itself, and leave the `<img>` to a script.
    const lacksPicture = name === "figure" && !children.some((child) => holds(child, PICTURE));
    const picture = lacksPicture ? copyPicture(original, baseUrl) : null;
    return createElement(
      nameOfCopy(original),
      copyAttributes(original),
      picture ? [picture, ...children] : children,
    );
  }

  return createElement(
    "div",
    {},
    nodes.flatMap((node) => copy(node, false)),
  );
}

/** Nothing in these is furniture: a quote's footer names who said it, and a table may list dates. */
function isKeptWhole({ name, children }: Element): boolean {
  if (name === "table") return !children.some((child) => holds(child, LAYOUT_PARTS));
  return KEPT_WHOLE.has(name);
}

/**
 * Readability drops a `<div>` with many pictures, or with a name such as "sidebar-layout", and then
 * starts over. But only in a `<div>` does it score bare text.
 */
function asArticle(children: ChildNode[], isInnermost: boolean): Element {
  const hasBareText = children.some((child) => !isBlank(child) && !holds(child, BLOCKS));
  return createElement(
    hasBareText ? "div" : "article",
    isInnermost ? { class: "article" } : {},
    children,
  );
}

function asSupplement(original: Element, children: ChildNode[]): Element {
  const copy = createElement(original.name === "aside" ? "div" : original.name, {}, children);
  return createElement("div", { [TAKEN_WHOLE]: "" }, [copy]);
}

/** A table with the whole article in one cell only lays out the page. */
function layoutTableAround(path: Element[]): Set<Element> {
  const cell = path.findIndex(({ name }) => name === "td");
  return new Set(cell < 0 ? [] : path.slice(cell).filter(({ name }) => TABLE_PARTS.has(name)));
}

function nameOfCopy(original: Element): string {
  if (isNote(original)) return "blockquote";
  return MADE_PLAIN.has(original.name) ? "div" : original.name;
}

function copyAttributes({ name: tag, attribs }: Element): Record<string, string> {
  if (tag === "html" || tag === "body") return {};
  const copies: Record<string, string> = tag === "a" && attribs.name ? { id: attribs.name } : {};
  for (const [name, value] of Object.entries(attribs)) {
    if (value && ATTRIBUTES.has(name)) copies[name] = value;
  }
  return copies;
}

/**
 * Readability would keep just one part of a divided article. The first child takes over the
 * divider's id, and an empty paragraph keeps bare texts apart.
 */
function withoutDivider({ attribs: { id } }: Element, children: ChildNode[]): ChildNode[] {
  const first = children.find(isTag);
  if (id && first) first.attribs.id ??= id;
  return [...children, createElement("p", {})];
}
