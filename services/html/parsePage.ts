import type { Document, Element } from "domhandler";
import { textContent } from "domutils";

import { limits } from "@/lib/limits";
import { parseWebUrl } from "@/lib/links";
import { yieldToScreen } from "@/lib/yieldToScreen";

import { isInside, textOf } from "./nodes";
import { createTreeBuilder, type TreeBuilder } from "./treeBuilder";
import { releaseSwallowedText } from "./unclosedParts";
import { isJsonLd, skipUnread, UNREAD_START } from "./unreadParts";

type Attributes = Record<string, string>;

/** A page, parsed once for all its readers. Names are in lower case, and entities are decoded. */
export interface ParsedPage {
  url: string;
  /** What relative addresses resolve against: the page's `<base>`, or else its own address. */
  baseUrl: string;
  lang?: string;
  dir?: string;
  /** The text of `<title>`. */
  title?: string;
  metas: Attributes[];
  links: Attributes[];
  /** The text of each JSON-LD script, unparsed. */
  jsonLd: string[];
  /** Other scripts, styles, drawings, menus and side bars may be empty. Shared, so never changed. */
  tree: Document;
  /** The tree's elements in document order, for a search without a walk. */
  elements: Element[];
  /** Its `<h1>` elements. */
  headlines: Element[];
}

/** The page is past a limit. The message is a sentence for the user. */
export class PageTooComplexError extends Error {}

const CHUNK_LENGTH = 32 * 1024;
const MAX_OPEN_ELEMENTS = 5000;

export async function parsePage(html: string, url: string): Promise<ParsedPage> {
  if (hasTooMuchMarkup(html)) throw new PageTooComplexError("This page is too large to save.");

  const builder = createTreeBuilder(releaseSwallowedText);
  let lengthSinceYield = 0;
  for (let position = 0; position < html.length;) {
    const { chunk, endsInStartTag } = nextChunk(html, position);
    builder.write(chunk);
    if (builder.open.length > MAX_OPEN_ELEMENTS) {
      throw new PageTooComplexError("This page is nested too deeply to read.");
    }
    position += chunk.length;
    const hasJustOpened = endsInStartTag && builder.open.at(-1) === builder.elements.at(-1);
    if (hasJustOpened) position = skipUnread(html, position, builder.open);

    lengthSinceYield += chunk.length;
    if (lengthSinceYield >= CHUNK_LENGTH) {
      await yieldToScreen();
      lengthSinceYield = 0;
    }
  }
  builder.end();
  return describePage(builder, url);
}

function hasTooMuchMarkup(html: string): boolean {
  if (html.length <= limits.pageMarkupLength) return false;
  const markup = html.replace(/<(script|style)[\s>][^]*?(?:<\/\1|$)/gi, "");
  return markup.length > limits.pageMarkupLength;
}

/** A chunk ends early where an unread part may begin. */
function nextChunk(html: string, position: number): { chunk: string; endsInStartTag: boolean } {
  const most = html.slice(position, position + CHUNK_LENGTH);
  const startTag = UNREAD_START.exec(most);
  if (!startTag) return { chunk: most, endsInStartTag: false };
  return { chunk: most.slice(0, startTag.index + startTag[0].length), endsInStartTag: true };
}

function describePage({ tree, elements }: TreeBuilder, url: string): ParsedPage {
  const described = new Set(["html", "body", "base", "title", "meta", "link", "script", "h1"]);
  const candidates = elements.filter((element) => described.has(element.name));
  const named = (name: string) => candidates.filter((element) => element.name === name);
  const attribute = (name: string, key: string) =>
    named(name).find((element) => element.attribs[key])?.attribs[key];
  const title = named("title").find((element) => !isInside(element, "svg"));

  return {
    url,
    baseUrl: parseWebUrl(attribute("base", "href") ?? url, url)?.href ?? url,
    lang: attribute("html", "lang") ?? attribute("html", "xml:lang"),
    dir: (attribute("body", "dir") ?? attribute("html", "dir"))?.toLowerCase(),
    title: (title && textOf(title)) || undefined,
    metas: named("meta").map((meta) => meta.attribs),
    links: named("link").map((link) => link.attribs),
    jsonLd: named("script").filter(isJsonLd).map(textContent),
    tree,
    elements,
    headlines: named("h1"),
  };
}
