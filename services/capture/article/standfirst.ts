import type { Element } from "domhandler";
import { nextElementSibling } from "domutils";

import { metaContents } from "@/services/capture/page/metaTags";
import { isAmong, siteNameTest, titleParts } from "@/services/capture/page/title";
import { BLOCKS, holds, isInside, names, pathOf, textOf } from "@/services/html/nodes";
import type { ParsedPage } from "@/services/html/parsePage";

import { isFurniture, isTrimming, isUnseen } from "./furniture";
import { isLabelled } from "./labels";
import { weighText } from "./measureText";

const STANDFIRST = names(`
  chapo deck dek entradilla excerpt intro lead lede standfirst subhead subheading subheadline
  subtitle summary vorspann`);
const LINES = names("div h2 h3 p");
const BYLINE_PARTS = names("a time");
const MIN_LENGTH = 30;
const MAX_LENGTH = 600;
/** How many elements after the headline are looked at, and how many blocks of the body. */
const NEAR = 30;

/** The lines under the headline, unless the body has them already. */
export function missingStandfirst(body: Element, page: ParsedPage): string | undefined {
  const headline = findHeadline(page);
  const standfirst = headline && findStandfirst(page, headline);
  if (!standfirst) return undefined;
  const text = textOf(standfirst);
  const isInBody = body.children.slice(0, NEAR).some((block) => textOf(block).includes(text));
  return isInBody ? undefined : text;
}

/** A heading may also be the site's name, with its motto under it. */
function findHeadline(page: ParsedPage): Element | undefined {
  const [, ...afterTitle] = titleParts(page.title ?? "");
  const declared = metaContents(page, "og:site_name");
  const isSiteName = siteNameTest(page.url, declared.length > 0 ? declared : afterTitle);
  const headings = page.headlines.slice(0, 2);
  return headings.find((heading) => textOf(heading) !== "" && !isSiteName(textOf(heading)));
}

function findStandfirst(page: ParsedPage, headline: Element): Element | undefined {
  const aroundHeadline = new Set(pathOf(headline));
  const descriptions = metaContents(page, "og:description", "description");

  function isStandfirst(line: Element): boolean {
    const branch = pathOf(line).filter((outer) => !aroundHeadline.has(outer));
    if (branch.some(isSetAside)) return false;
    return (
      branch.slice(0, 3).some((outer) => isLabelled(outer, STANDFIRST)) ||
      isAmong(textOf(line), descriptions) ||
      (line === nextElementSibling(headline) && !mayBeByline(line))
    );
  }

  const start = page.elements.indexOf(headline) + 1;
  return page.elements
    .slice(start, start + NEAR)
    .find((element) => isLineOfText(element) && !isInside(element, "h1") && isStandfirst(element));
}

function isLineOfText(element: Element): boolean {
  const { name, children } = element;
  if (!LINES.has(name) || children.some((child) => holds(child, BLOCKS))) return false;
  const length = weighText(textOf(element));
  return length >= MIN_LENGTH && length <= MAX_LENGTH;
}

const isSetAside = (element: Element) =>
  element.name === "figure" || isUnseen(element) || isFurniture(element) || isTrimming(element);

const mayBeByline = (line: Element) =>
  holds(line, BYLINE_PARTS) || /^by |\d{4}/i.test(textOf(line));
