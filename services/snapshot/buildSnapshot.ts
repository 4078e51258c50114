import { Element, isTag, type ParentNode, Text } from "domhandler";
import { appendChild } from "domutils";
import pLimit from "p-limit";

import { limits } from "@/lib/limits";
import { parseWebUrl } from "@/lib/links";
import { createPacer } from "@/lib/pacer";
import type { TextResponse } from "@/services/http/http";

import { surveyPage } from "./css/pageUsage";
import { createSheetLoader } from "./css/sheetLoader";
import { rewritePicture } from "./pictures";
import { readPage } from "./readPage";
import { isScriptLeftover } from "./scriptLeftovers";
import { isLink } from "./sealAttributes";
import { isDropped, sealPage } from "./sealPage";
import { rewriteSheet, rewriteStyleAttribute } from "./styles";
import { keepMostWanted, type Rewrite } from "./wantedFiles";

/** Each call resolves null for an asset that cannot be had. */
export interface PageAssets {
  /** Keeps a picture or font, and gives its path in the app's file folder. */
  keepFile: (url: string) => Promise<string | null>;
  readStylesheet: (url: string) => Promise<TextResponse | null>;
}

interface Page {
  url: string;
  html: string;
}

const ELEMENTS_AT_ONCE = 100;
const ASSETS_AT_ONCE = 4;
const ASSETS_DEADLINE_MS = 120_000;
/** Some pages hide themselves until their scripts have run. */
const ALWAYS_SHOWN = "html,body{opacity:1!important;visibility:visible!important}";

const holdsSheet = ({ name }: Element) => name === "style" || name === "link";
/** These are dropped too, but only once we have read which sheet or picture they name. */
const namesAsset = ({ name }: Element) => name === "link" || name === "source";

/** Removes what will never be seen, so that nothing is fetched for it, and lists what remains. */
function prune(parent: ParentNode, baseUrl: string, remaining: Element[] = []): Element[] {
  parent.children = parent.children.filter((child) => {
    if (!isTag(child)) return true;
    if (!namesAsset(child) && (isDropped(child) || isScriptLeftover(child, baseUrl))) return false;
    remaining.push(child);
    prune(child, baseUrl, remaining);
    return true;
  });
  return remaining;
}

/** A link to a place on the page itself stays within the snapshot. */
function absoluteLink(href: string, baseUrl: string, pageUrl: string): string {
  const needsNoBase = /^(?:https?:\/\/|#)/.test(href);
  const url = needsNoBase ? href : (parseWebUrl(href, baseUrl)?.href ?? href);
  return url.startsWith(`${pageUrl}#`) ? url.slice(pageUrl.length) : url;
}

/** Stops asking for assets in the end, so that hosts that never answer cannot hold up the save. */
function withDeadline({ keepFile, readStylesheet }: PageAssets): PageAssets {
  const deadline = Date.now() + ASSETS_DEADLINE_MS;
  const inTurn = pLimit(ASSETS_AT_ONCE);
  return {
    keepFile: (url) => inTurn(() => (Date.now() < deadline ? keepFile(url) : null)),
    readStylesheet: (url) => inTurn(() => (Date.now() < deadline ? readStylesheet(url) : null)),
  };
}

async function build({ url, html }: Page, assets: PageAssets): Promise<string> {
  const pace = createPacer();
  const page = await readPage(html);
  await pace();
  const pageUrl = url.replace(/#.*/, "");
  const base = page.elements.find(({ name, attribs }) => name === "base" && attribs.href);
  const baseUrl = parseWebUrl(base?.attribs.href ?? url, url)?.href ?? url;
  const elements = prune(page.tree, baseUrl);
  const usage = surveyPage(elements);

  const inElements: Rewrite[] = [];
  for (const [index, element] of elements.entries()) {
    if (index % ELEMENTS_AT_ONCE === 0) await pace();
    const { href } = element.attribs;
    if (href && isLink(element)) element.attribs.href = absoluteLink(href, baseUrl, pageUrl);
    inElements.push(...rewriteStyleAttribute(element, baseUrl, usage));
    inElements.push(...rewritePicture(element, baseUrl));
  }

  const loader = createSheetLoader(assets.readStylesheet, usage);
  const inSheets = await Promise.all(
    elements.filter(holdsSheet).map((element) => rewriteSheet(element, baseUrl, usage, loader)),
  );

  const rewrites = [...inElements, ...inSheets.flat()];
  const files = rewrites.flatMap((rewrite) => rewrite.files);
  const allowance = limits.snapshotAssets - loader.sheetsRead();
  const links = await keepMostWanted(files, allowance, assets.keepFile);
  for (const rewrite of rewrites) rewrite.apply(links);
  await pace();

  appendChild(page.tree, new Element("style", {}, [new Text(ALWAYS_SHOWN)]));
  return sealPage(page);
}

/**
 * Makes one HTML file that looks like the page with no network, and that runs and requests nothing.
 * It is empty if it could not be made, since that must not cost the article.
 */
export function buildSnapshot(page: Page, assets: PageAssets): Promise<string> {
  return build(page, withDeadline(assets)).catch(() => "");
}
