import { countWords } from "@/services/capture/article/countWords";
import type { ExtractedArticle } from "@/services/capture/article/extractArticle";

import { isHomePage, isListing, isPartOfSite } from "./addresses";
import { noticeByControls } from "./controls";
import { isHeadlineDated } from "./date";
import { metaContents } from "./metaTags";
import {
  challenge,
  consent,
  gone,
  login,
  type Notice,
  notices,
  paywall,
  refusal,
  speaksAs,
} from "./notices";
import type { Page } from "./page";
import { shownText } from "./shown";
import { isMadeOfTeasers } from "./teasers";
import { titleParts } from "./title";

/** Notices are brief. A longer text that uses their words is talking about them. */
const BRIEF_WORDS = 120;
/** Past this length, a notice's title alone proves nothing: "Access denied" may be an essay. */
const ESSAY_WORDS = 250;
const LONGEST_NOTICE_WORDS = 500;
const OPENING_LENGTH = 100;
const FIRST_SCREEN_LENGTH = 400;

const statusNotices: Record<number, Notice> = {
  401: login,
  402: paywall,
  404: gone,
  410: gone,
  // LinkedIn's own code for its login wall.
  999: login,
};

export function noticeAt(url: URL): Notice | undefined {
  return notices.find(({ address }) => address.test(url.hostname + url.pathname));
}

export function noticeTitled(...titles: (string | undefined)[]): Notice | undefined {
  const parts = titles
    .flatMap((title = "") => [title, ...titleParts(title)])
    .map((part) => part.replaceAll("’", "'"));
  return notices.find((notice) => parts.some((part) => notice.title.test(part)));
}

const noticeWorded = (text: string) => notices.find((notice) => speaksAs(notice, text));

function byRedirect({ link, url }: Page): Notice | undefined {
  if (noticeAt(link)) return undefined;
  const isSentHome = isHomePage(url) && !isListing(link) && isPartOfSite(link, url);
  return isSentHome ? gone : noticeAt(url);
}

/** Among several headings, one may be a cookie banner's. */
function byTitle({ parsed, metadata: { title, headings } }: Page): Notice | undefined {
  return noticeTitled(parsed.title, title, headings.length === 1 ? headings[0] : undefined);
}

/** A page without an article is judged by its title, and by all that it shows if that is little. */
function byBarePage(page: Page): Notice | undefined {
  const { kind, hasOwnTitle, fileUrl, playerUrl } = page.metadata;
  if (hasOwnTitle && (fileUrl || playerUrl)) return undefined;
  const text = shownText(page.parsed);
  const worded =
    countWords(text) < BRIEF_WORDS ? (noticeWorded(text) ?? noticeByControls(page)) : undefined;
  // Apps and home pages often show little but a cookie banner and a login prompt.
  const mayHaveBanner = isListing(page.url) || (hasOwnTitle && kind !== "article");
  const isBanner = mayHaveBanner && (worded === consent || worded === login);
  return byTitle(page) ?? (isBanner ? undefined : worded);
}

/** Whether a page that is titled like a notice gives any other sign of being one. */
function bearsOutTitle(page: Page, article: ExtractedArticle, titled: Notice): boolean {
  return (
    article.wordCount < ESSAY_WORDS ||
    speaksAs(titled, shownText(page.parsed).slice(0, FIRST_SCREEN_LENGTH)) ||
    metaContents(page.parsed, "robots").some((rules) => /noindex/i.test(rules)) ||
    isMadeOfTeasers(page, article.text)
  );
}

/** Readability takes any few paragraphs for an article, those of a notice too. */
function byText(page: Page, article: ExtractedArticle): Notice | undefined {
  const { text, wordCount } = article;
  const { kind, postedAt, authorName, hasHeadline } = page.metadata;
  const isDated = postedAt !== undefined || isHeadlineDated(page.parsed);
  // An author alone proves nothing, as many sites name one on every page.
  const isSigned = isDated || (kind === "article" && authorName !== undefined);
  const titled = byTitle(page);
  if (titled && !isSigned) return bearsOutTitle(page, article, titled) ? titled : undefined;

  const opening = text.slice(0, OPENING_LENGTH);
  if (wordCount < BRIEF_WORDS) {
    return isSigned ? noticeWorded(opening) : (noticeWorded(text) ?? noticeByControls(page));
  }
  return hasHeadline || wordCount > LONGEST_NOTICE_WORDS ? undefined : noticeWorded(opening);
}

const byContent = (page: Page) => (page.article ? byText(page, page.article) : byBarePage(page));

/** The wall, challenge or notice that was served in place of the page, whatever its status. */
export function findObstacle(page: Page): Notice | undefined {
  const { status, metadata, article } = page;
  if (status >= 300) return statusNotices[status] ?? byContent(page) ?? refusal;
  // Some bot checks answer "202 Accepted" with nothing but a script.
  if (status === 202 && !article) return challenge;
  const isDatedArticle = article !== null && metadata.kind === "article" && metadata.postedAt;
  return (isDatedArticle ? undefined : byRedirect(page)) ?? byContent(page);
}
