import { isListing } from "./addresses";
import type { Page } from "./page";
import type { PageKind } from "./statement";
import { isMadeOfTeasers } from "./teasers";

/** With this much text, the page is an article that comes with a video or a recording. */
const LONG_READ_WORDS = 300;

export function judgeKind(page: Page): PageKind {
  const { url, metadata, article } = page;
  const { kind, postedAt, fileUrl, hasHeadline } = metadata;
  // Many sites call every page an article, so the claim counts only with a date.
  const isDatedArticle = kind === "article" && postedAt !== undefined;

  if (kind === "profile" || kind === "link") return kind;
  if (isListing(url)) return isDatedArticle && hasHeadline && article ? "article" : "link";
  if (isDatedArticle) return "article";
  if (kind === "video" || kind === "episode") {
    return !fileUrl && article && article.wordCount >= LONG_READ_WORDS ? "article" : kind;
  }
  return article && !isMadeOfTeasers(page, article.text) ? "article" : "link";
}
