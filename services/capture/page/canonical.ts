import { canonicalUrl } from "@/lib/canonicalUrl";
import { limits } from "@/lib/limits";
import { parseWebUrl } from "@/lib/links";
import { segmentsOf, unescaped } from "@/services/capture/reading/addresses";

import { isChosenByQuery, isListing, isSameSite } from "./addresses";
import { metaContents } from "./metaTags";
import { noticeAt } from "./obstacles";
import type { Page } from "./page";

const folderOf = (url: URL) => url.pathname.replace(/(\/(amp|print|index\.\w+))?\/?$/, "/");

/** These have numbers for values, but only choose how a page is shown or tell who shared it. */
const viewParameter = /^(amp|m|mobile|print|s|share|ref|source|_\w*)$/i;

function dropsChoice(claimed: URL, url: URL): boolean {
  const numbers = [...new URL(canonicalUrl(url.href)).searchParams].filter(
    ([name, value]) => /^\d+$/.test(value) && !viewParameter.test(name),
  );
  const dropsNumber = numbers.some(([name, value]) => claimed.searchParams.get(name) !== value);
  return dropsNumber || (isChosenByQuery(url) && !isChosenByQuery(claimed));
}

const wordsOf = (text = ""): string[] => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

/** Whether most of the claimed address's last part is in the page's own address or title. */
function namesThisPage(claimed: URL, { url, metadata }: Page): boolean {
  const name = wordsOf(unescaped(segmentsOf(claimed).at(-1))?.replace(/\.[a-z]{3,5}$/, ""));
  const known = new Set(wordsOf(`${unescaped(url.pathname + url.search)} ${metadata.title ?? ""}`));
  return name.filter((word) => known.has(word)).length > name.length / 2;
}

/**
 * Two saves with one key become one item, so a doubtful claim is ignored. Careless templates give
 * many pages one canonical: their script's, their section's, or that of the page they were copied from.
 */
function isCredible(claimed: URL, page: Page): boolean {
  const { url } = page;
  const isRoutedByFragment = canonicalUrl(url.href).includes("#");
  if (isRoutedByFragment || !isSameSite(claimed, url)) return false;
  if (isListing(claimed) || noticeAt(claimed)) return false;
  if (folderOf(claimed) === folderOf(url)) return !dropsChoice(claimed, url);
  if (folderOf(url).startsWith(folderOf(claimed))) return false;
  const isKnownOnlyByNumber = !/\D/.test(segmentsOf(url).at(-1) ?? "");
  return isKnownOnlyByNumber || namesThisPage(claimed, page);
}

/** The address that a page gives as its own. */
export function claimedAddress({ parsed }: Page): URL | null {
  const declared =
    parsed.links.find(({ rel }) => rel?.toLowerCase() === "canonical")?.href ??
    metaContents(parsed, "og:url")[0];
  if (!declared || declared.length > limits.urlLength) return null;
  const isUnfilledTemplate = /\b(undefined|null)$/.test(declared);
  return isUnfilledTemplate ? null : parseWebUrl(declared, parsed.baseUrl);
}

export function canonicalOf(page: Page): string {
  const claimed = claimedAddress(page);
  return canonicalUrl(claimed && isCredible(claimed, page) ? claimed.href : page.url.href);
}
