import { bareCopy, type Copy } from "@/db/copies";
import type { ImportedLink } from "@/lib/importedLink";
import type { MediaMode } from "@/lib/item";
import { limits } from "@/lib/limits";
import { openingOf } from "@/lib/openingOf";
import { countWords } from "@/services/capture/article/countWords";
import { htmlToText } from "@/services/html/htmlToText";
import { sanitizeWithoutPictures } from "@/services/html/sanitize";

/** What wallabag stores, in every language, in place of a page that it could not read. */
const WALLABAG_APOLOGY = /^[^]{0,300}doc\.wallabag\.org\/\S*errors_during_fetching/;

/** An export's pictures are still on the web, and reading uses no network. */
function toCleanHtml(html = ""): string {
  if (html.length > limits.pageMarkupLength || WALLABAG_APOLOGY.test(html)) return "";
  return html && sanitizeWithoutPictures(html);
}

/** All that the file knows of a link. For a page that has since gone, it is the only copy. */
export function importedCopy(link: ImportedLink, mediaMode: MediaMode, now: number): Copy {
  const { kind, platform, canonicalUrl, savedAt } = link;
  const cleanHtml = toCleanHtml(link.html);
  const text = cleanHtml && htmlToText(cleanHtml);
  const isArticle = text !== "" && (kind === "article" || kind === "link");

  const copy = bareCopy({
    ...{ platform, canonicalUrl, savedAt, mediaMode },
    kind: isArticle ? "article" : kind,
    status: "pending",
    sourceUrl: link.url,
    title: link.title ? openingOf(link.title) : null,
    text: isArticle ? openingOf(text) : text || null,
    authorName: link.author ?? null,
    postedAt: link.postedAt ?? null,
    updatedAt: now,
  });
  if (!isArticle) return copy;
  const wordCount = countWords(text);
  return {
    ...copy,
    article: { text, cleanHtml, wordCount, siteName: null, snapshotHtmlPath: null },
  };
}
