import { parseHTML } from "linkedom";

import { htmlToText } from "@/services/html/htmlToText";

import { toWebUrl } from "./addresses";

/** A page or a part of one. Whatever is read from a missing part is missing too. */
export type Markup = ParentNode | null | undefined;

export function parseMarkup(html: string): Document {
  return parseHTML(html).document;
}

/** An element that holds a piece of HTML, such as a post's body. */
export function parseFragment(html = ""): Element {
  const holder = parseMarkup("<html></html>").createElement("div");
  holder.innerHTML = html;
  return holder;
}

export function selectAll(within: Markup, selector: string): Element[] {
  return within ? [...within.querySelectorAll(selector)] : [];
}

export function removeAll(within: Markup, selector: string): void {
  for (const element of selectAll(within, selector)) element.remove();
}

/** The first match's text, on one line. */
export function textAt(within: Markup, selector: string): string | undefined {
  return within?.querySelector(selector)?.textContent?.replace(/\s+/g, " ").trim() || undefined;
}

/** The first match's text, with its line breaks and paragraphs. */
export function linesAt(within: Markup, selector: string): string | undefined {
  return htmlToText(within?.querySelector(selector)?.innerHTML ?? "") || undefined;
}

export function attributeAt(within: Markup, selector: string, name: string): string | undefined {
  return within?.querySelector(selector)?.getAttribute(name)?.trim() || undefined;
}

export function urlAt(within: Markup, selector: string, name: string): string | undefined {
  return toWebUrl(attributeAt(within, selector, name));
}

/** The content of a meta tag such as "og:title". */
export function metaTag(page: Markup, name: string): string | undefined {
  return attributeAt(page, `meta[property="${name}"], meta[name="${name}"]`, "content");
}

/** The picture that an element's inline style paints behind it. */
export function backgroundOf(element: Element | null | undefined): string | undefined {
  return toWebUrl(element?.getAttribute("style")?.match(/url\(['"]?([^'")]+)/)?.[1]);
}

/** A page's meta tags alone, for `metaTag`. They can sit among megabytes of script. */
export function parseTags(html: string): Element {
  const tags = html.match(/<meta\s(?:"[^"]*"|'[^']*'|[^"'<>]){1,500}>/gi);
  return parseFragment(tags?.join(""));
}
