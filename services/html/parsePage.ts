import type { Document, Element } from "domhandler";
import { textContent } from "domutils";

import { limits } from "@/lib/limits";
import { parseWebUrl } from "@/lib/links";
import { yieldToScreen } from "@/lib/yieldToScreen";

import { collapseSpaces, isInside } from "./nodes";
import { createTreeBuilder, type TreeBuilder } from "./treeBuilder";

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
  /** Without comments, and with styles and other scripts emptied. Shared, so never changed. */
  tree: Document;
}

/** The page is past a limit. The message is a sentence for the user. */
export class PageTooComplexError extends Error {}

const CHUNK_LENGTH = 32 * 1024;
const MAX_OPEN_ELEMENTS = 5000;

export async function parsePage(html: string, url: string): Promise<ParsedPage> {
  if (hasTooMuchMarkup(html)) throw new PageTooComplexError("This page is too large to save.");

  const builder = createTreeBuilder();
  let lengthSinceYield = 0;
  for (let position = 0; position < html.length;) {
    const chunk = nextChunk(html, position);
    builder.write(chunk);
    if (builder.open.length > MAX_OPEN_ELEMENTS) {
      throw new PageTooComplexError("This page is nested too deeply to read.");
    }
    position = skipCode(html, position + chunk.length, builder.open.at(-1));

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

/** A chunk ends early where a script or a style may begin. The parser decides whether one does. */
function nextChunk(html: string, position: number): string {
  const chunk = html.slice(position, position + CHUNK_LENGTH);
  const startTag = /<(?:script|style)[^<>]*>/i.exec(chunk);
  return startTag ? chunk.slice(0, startTag.index + startTag[0].length) : chunk;
}

/** Scripts and styles are half of a usual page, and nobody reads them. */
function skipCode(html: string, position: number, open: Element | undefined): number {
  if ((open?.name !== "script" && open?.name !== "style") || isJsonLd(open)) return position;
  const endTag = open.name === "script" ? /<\/script[\s>]/gi : /<\/style[\s>]/gi;
  endTag.lastIndex = position;
  return endTag.exec(html)?.index ?? html.length;
}

function isJsonLd(script: Element): boolean {
  return script.attribs.type?.toLowerCase().includes("ld+json") ?? false;
}

function describePage({ tree, elements }: TreeBuilder, url: string): ParsedPage {
  const described = new Set(["html", "body", "base", "title", "meta", "link", "script"]);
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
    title: (title && collapseSpaces(textContent(title))) || undefined,
    metas: named("meta").map((meta) => meta.attribs),
    links: named("link").map((link) => link.attribs),
    jsonLd: named("script").filter(isJsonLd).map(textContent),
    tree,
  };
}
