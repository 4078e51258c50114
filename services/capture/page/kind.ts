import { isListing } from "./addresses";
import type { Page } from "./page";
import type { PageKind } from "./statement";

/** With this much text, the page is an article that comes with a video or a recording. */
const LONG_READ_WORDS = 300;

export function judgeKind({ url, metadata, article }: Page): PageKind {
  const { kind, postedAt, fileUrl } = metadata;
  // Many sites call every page an article, so the claim counts only with a date.
  const isDatedArticle = kind === "article" && postedAt !== undefined;
  if (isDatedArticle) return "article";
  if (kind === "profile" || kind === "link") return kind;
  if (isListing(url)) return "link";
  if (kind === "video" || kind === "episode") {
    return !fileUrl && article && article.wordCount >= LONG_READ_WORDS ? "article" : kind;
  }
  return article ? "article" : "link";
}
