import { isTag, isText, Text, type ChildNode, type Element } from "domhandler";

import { createElement, elementsNamed, holds, names } from "@/services/html/nodes";

import { copyCode } from "./code";
import { EMBEDS, linkToEmbed } from "./embeds";
import { isNote, isUnseen } from "./furniture";
import { keptPartsTest } from "./keptParts";
import { pathOf, type ArticlePlace } from "./locateArticle";
import type { TextMeasures } from "./measureText";
import { copyPicture, isPicture } from "./pictures";

/** Nothing inside these is furniture: a quote's footer names who said it. */
const KEPT_WHOLE = names("blockquote code figcaption math");
/** Readability or the sanitiser would drop these, though by now they hold the article. */
const MADE_PLAIN = names("aside body center footer form head html nav");

/** Those that the Reader shows, and those by which later steps tell what an element is. */
const ATTRIBUTES = names("class colspan dir display href id lang rowspan start summary type");

const PICTURE = names("img");

interface Survey {
  place: ArticlePlace;
  measures: TextMeasures;
  baseUrl: string;
}

/** A copy of these nodes without furniture, and with a split article made whole. */
export function copyRegion(nodes: ChildNode[], { place, measures, baseUrl }: Survey): Element {
  const isKept = keptPartsTest(place, measures);
  const dividers = dividersOf(place);

  function copy(node: ChildNode, isInKeptWhole: boolean): ChildNode | ChildNode[] {
    if (isText(node)) return new Text(node.data);
    if (!isTag(node) || isUnseen(node) || !(isInKeptWhole || isKept(node))) return [];

    const { name } = node;
    if (isPicture(node)) return copyPicture(node, baseUrl) ?? [];
    if (EMBEDS.has(name)) return linkToEmbed(node, baseUrl) ?? [];
    if (name === "pre") return copyCode(node);
    if (name === "noscript" || name === "button") {
      return elementsNamed(node, "img").flatMap((image) => copy(image, isInKeptWhole));
    }

    const keepsWhole = isInKeptWhole || KEPT_WHOLE.has(name);
    const children = node.children.flatMap((child) => copy(child, keepsWhole));
    // A figure may name its picture itself, and leave the `<img>` to a script.
    if (name === "figure" && !children.some((child) => holds(child, PICTURE))) {
      const picture = copyPicture(node, baseUrl);
      if (picture) children.unshift(picture);
    }
    if (dividers.has(node)) return withLinesApart(children);
    if (isNote(node)) return createElement("blockquote", copyAttributes(node), children);
    return createElement(MADE_PLAIN.has(name) ? "div" : name, copyAttributes(node), children);
  }

  return createElement(
    "div",
    {},
    nodes.flatMap((node) => copy(node, false)),
  );
}

function copyAttributes({ name: tag, attribs }: Element): Record<string, string> {
  const copies: Record<string, string> = tag === "a" && attribs.name ? { id: attribs.name } : {};
  for (const [name, value] of Object.entries(attribs)) {
    if (value && ATTRIBUTES.has(name)) copies[name] = value;
  }
  return copies;
}

/** The wrappers that hold only a part of the article. Readability would keep just one such part. */
function dividersOf({ blocks, text }: ArticlePlace): Set<Element> {
  const aroundAll = new Set(text && pathOf(text));
  return new Set(blocks.flatMap(pathOf).filter((element) => !aroundAll.has(element)));
}

/** An empty paragraph keeps the bare text of two joined blocks from running together. */
function withLinesApart(children: ChildNode[]): ChildNode[] {
  return [...children, createElement("p", {})];
}
