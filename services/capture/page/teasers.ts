import type { Element } from "domhandler";
import { findOne, textContent } from "domutils";

import { parseWebUrl } from "@/lib/links";
import { ancestorsOf, names } from "@/services/html/nodes";

import { isSameSite } from "./addresses";
import type { Page } from "./page";

const SUBHEADINGS = names("h2 h3 h4");
const BOXES = names("article div li section");
const FEWEST_TEASERS = 4;
const LONGEST_TEASER = 1000;
const LINES_COMPARED = 100;

const isLink = ({ name }: Element) => name === "a";
const withoutSpaces = (text: string) => text.replace(/\s+/g, "");

function leadsToAnotherPage(heading: Element, { url, parsed }: Page): boolean {
  const link = findOne(isLink, heading.children) ?? ancestorsOf(heading).find(isLink);
  const target = parseWebUrl(link?.attribs.href ?? url.href, parsed.baseUrl);
  return target !== null && isSameSite(target, url) && target.pathname !== url.pathname;
}

/** A teaser is a small box whose heading links to another page of the site. */
function teaserTexts(page: Page): string[] {
  const boxes = page.parsed.elements
    .filter(({ name }) => SUBHEADINGS.has(name))
    .filter((heading) => leadsToAnotherPage(heading, page))
    .flatMap((heading) => ancestorsOf(heading).find(({ name }) => BOXES.has(name)) ?? []);
  return [...new Set(boxes)]
    .map((box) => withoutSpaces(textContent(box)))
    .filter((text) => text.length <= LONGEST_TEASER);
}

/** Whether what passed for an article is an index of other pages, each with a summary. */
export function isMadeOfTeasers(page: Page, articleText: string): boolean {
  const teasers = teaserTexts(page);
  if (teasers.length < FEWEST_TEASERS) return false;
  const allTeasers = teasers.join("\n");
  const lines = articleText.split(/\n+/, LINES_COMPARED).map(withoutSpaces);
  const teased = lines.filter((line) => allTeasers.includes(line));
  return teased.join("").length > lines.join("").length / 2;
}
