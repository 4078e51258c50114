import type { Capture } from "@/services/capture/capture";
import { failedCard, linkCard, withFindings } from "@/services/capture/linkCard";
import type { Match } from "@/services/capture/matchPlatform";
import { notShownBy } from "@/services/capture/platforms/platform";

import { isHomePage } from "./addresses";
import { canonicalOf, claimedAddress } from "./canonical";
import { contentsOf } from "./contents";
import { judgeKind } from "./kind";
import { metaContents } from "./metaTags";
import { gone, type Notice, parked, paywall } from "./notices";
import { findObstacle, noticeAt, noticeTitled } from "./obstacles";
import type { Page } from "./page";
import { isCutByPaywall } from "./paywall";
import { shownText } from "./shown";
import type { PageKind } from "./statement";

const EMPTY = "The page has nothing that could be saved.";
const NEEDS_BROWSER = "This page only shows in a browser, so just its link was kept.";

/** A wall often carries the tags of the page behind it. Just as often they are its own or the site's. */
function describesPageBehind(page: Page, obstacle: Notice): boolean {
  const { link, url, metadata } = page;
  if (obstacle === parked || !metadata.hasOwnTitle || noticeTitled(metadata.title)) return false;
  if (noticeAt(url) || isHomePage(claimedAddress(page) ?? url)) return false;
  const isInPlace = obstacle !== gone && url.pathname === link.pathname;
  return isInPlace || metadata.postedAt !== undefined;
}

/** Keyed by the saved link, since many links lead to one wall. */
function behindObstacle(page: Page, obstacle: Notice, kind?: PageKind): Capture {
  if (!describesPageBehind(page, obstacle)) return failedCard(page.link.href, obstacle.reason);
  const tagsOnly = { ...page, article: null };
  const contents = contentsOf(tagsOnly, kind ?? judgeKind(tagsOnly));
  return withFindings(linkCard(page.link.href), { ...contents, error: obstacle.reason });
}

/** An app's shell may say the same at every address, and shows nothing until its scripts run. */
function whyBlank({ url, parsed, metadata, article }: Page): string | undefined {
  if (article || metadata.hasOwnTitle || isHomePage(url)) return undefined;
  const isApp = parsed.elements.some(({ name }) => name === "script" || name === "noscript");
  return isApp && shownText(parsed) === "" ? NEEDS_BROWSER : undefined;
}

/** `kind` is given when the link has told it already. */
export function capturePage(page: Page, kind?: PageKind): Capture {
  const obstacle = findObstacle(page);
  if (obstacle) return behindObstacle(page, obstacle, kind);

  const contents = contentsOf(page, kind ?? judgeKind(page));
  if (!contents.title && !contents.text && !contents.coverUrl) {
    return failedCard(page.link.href, EMPTY);
  }
  return withFindings(linkCard(page.url.href), {
    ...contents,
    canonicalUrl: canonicalOf(page),
    error: isCutByPaywall(page) ? paywall.reason : (contents.error ?? whyBlank(page)),
  });
}

/** A platform's pages are apps, so one without tags of its own is a login page or an empty shell. */
export function capturePlatformPage(page: Page, { platform, link }: Match): Capture {
  const capture = capturePage(page, link.kind);
  const [title = page.parsed.title ?? ""] = metaContents(page.parsed, "og:title", "twitter:title");
  const hasContent =
    page.metadata.hasOwnTitle || (page.metadata.hasHeadline && capture.article !== undefined);
  const isShell = !hasContent || title === platform.name || platform.wallTitle?.test(title);
  if (capture.status === "failed" || !isShell) return capture;
  return failedCard(page.link.href, notShownBy(platform));
}
