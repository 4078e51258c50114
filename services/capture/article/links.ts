import type { Element } from "domhandler";

import { parseWebUrl } from "@/lib/links";
import { unescaped } from "@/services/capture/reading/addresses";
import { elementsIn } from "@/services/html/nodes";
import type { ParsedPage } from "@/services/html/parsePage";

const withoutFragment = (url: string) => url.replace(/#.*/, "");

/** Makes links absolute, but keeps those to footnotes and headings within the article. */
export function resolveLinks(body: Element, { url, baseUrl }: ParsedPage): void {
  const elements = elementsIn(body, () => true);
  const ids = new Set(elements.map(({ attribs }) => attribs.id));

  function resolve(href: string): string {
    const target = parseWebUrl(href, href.startsWith("#") ? url : baseUrl);
    if (!target) return href;
    if (!target.hash || withoutFragment(target.href) !== withoutFragment(url)) return target.href;
    const fragment = target.hash.slice(1);
    const id = [fragment, unescaped(fragment)].find((spelling) => ids.has(spelling));
    return id ? `#${id}` : target.href;
  }

  for (const { attribs } of elements) if (attribs.href) attribs.href = resolve(attribs.href);

  const hrefs = new Set(elements.map(({ attribs }) => attribs.href));
  for (const { attribs } of elements) if (!hrefs.has(`#${attribs.id}`)) delete attribs.id;
}
