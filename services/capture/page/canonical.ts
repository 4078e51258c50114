import { canonicalUrl } from "@/lib/canonicalUrl";
import { limits } from "@/lib/limits";
import { parseWebUrl } from "@/lib/links";

import { isChosenByQuery, isListing, isSameSite } from "./addresses";
import { metaContents } from "./metaTags";
import { noticeAt } from "./obstacles";
import type { Page } from "./page";

const folderOf = (url: URL) => url.pathname.replace(/(\/(amp|print|index\.\w+))?\/?$/, "/");

/** Careless templates give many pages one canonical: their section's, or their script's. */
function isBroader(claimed: URL, url: URL): boolean {
  if (folderOf(claimed) !== folderOf(url)) return folderOf(url).startsWith(folderOf(claimed));
  return isChosenByQuery(url) && !isChosenByQuery(claimed);
}

/** Two saves with one key become one item, so a doubtful claim is ignored. */
function isCredible(claimed: URL, url: URL): boolean {
  const isRoutedByFragment = canonicalUrl(url.href).includes("#");
  if (isRoutedByFragment || !isSameSite(claimed, url)) return false;
  return !isListing(claimed) && !noticeAt(claimed) && !isBroader(claimed, url);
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
  return canonicalUrl(claimed && isCredible(claimed, page.url) ? claimed.href : page.url.href);
}
