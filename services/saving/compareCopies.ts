import type { Copy } from "@/db/copies";
import { findWords } from "@/lib/search/words";

const SAME_TEXT_SHARE = 0.8;

function wordsOf(text: string): Set<string> {
  return new Set(Array.from(findWords(text.toLowerCase()), ([word]) => word));
}

function keepsWordsOf(text: string, other: string): boolean {
  const [words, otherWords] = [wordsOf(text), wordsOf(other)];
  return [...words].filter((word) => otherWords.has(word)).length >= words.size * SAME_TEXT_SHARE;
}

const textOf = ({ content, article }: Copy) =>
  article?.text ?? `${content.title ?? ""} ${content.text ?? ""}`;

/** True when `other` says most of what `copy` says: an edit passes, a teaser or a stranger fails. */
export function keepsTextOf(copy: Copy, other: Copy): boolean {
  return keepsWordsOf(textOf(copy), `${other.content.title ?? ""} ${textOf(other)}`);
}

/** Some sites give different pages one canonical URL. Merging those would lose a save. */
export function areDifferentPages(a: Copy, b: Copy): boolean {
  if (a.content.sourceUrl === b.content.sourceUrl) return false;
  if (a.article && b.article) return !keepsTextOf(a, b) && !keepsTextOf(b, a);

  // A platform has a name where a site has its host, and its own ids can be trusted.
  if (!a.content.platform.includes(".")) return false;
  const [title, other] = [a.content.title ?? "", b.content.title ?? ""];
  return !keepsWordsOf(title, other) && !keepsWordsOf(other, title);
}

const mediaOf = ({ media, content }: Copy) => [...media, ...(content.quotedItem?.media ?? [])];
const keptMedia = (copy: Copy) => mediaOf(copy).filter((asset) => asset.localPath).length;

const parts: ((copy: Copy) => unknown)[] = [
  (copy) => copy.content.kind !== "link",
  (copy) => copy.content.mediaMode === "full",
  (copy) => copy.content.thumbnailPath,
  (copy) => copy.content.quotedItem,
  (copy) => copy.article,
  (copy) => copy.article?.snapshotHtmlPath,
];

/** Sizes are compared, since many sites sign their addresses anew for each visit. */
function hasSwappedMedia(copy: Copy, fetched: Copy): boolean {
  const paths = new Set(copy.media.map((asset) => asset.localPath));
  const sizes = new Set(fetched.files.map((file) => file.bytes));
  return copy.files.some(
    (file) => file.isOnDevice && paths.has(file.path) && !sizes.has(file.bytes),
  );
}

/** A partial copy's text may be only a description or a teaser, which the real thing replaces. */
function isPreviewOf(copy: Copy, fetched: Copy): boolean {
  const { status, title } = copy.content;
  const lacksFiles = mediaOf(copy).some((asset) => !asset.localPath);
  if (status !== "partial" || lacksFiles || fetched.content.kind === "link") return false;
  if (!copy.article)
    return fetched.content.status === "saved" || keptMedia(fetched) > keptMedia(copy);

  const isLonger = (fetched.article?.wordCount ?? 0) > copy.article.wordCount;
  return isLonger && title !== null && keepsWordsOf(title, fetched.content.title ?? "");
}

/** Whether replacing a copy with a newly fetched one would cost the user anything. */
export function wouldLose(copy: Copy, fetched: Copy): boolean {
  const { status } = copy.content;
  if (status === "failed") return false;
  if (parts.some((part) => part(copy) && !part(fetched))) return true;

  const mediaGained = keptMedia(fetched) - keptMedia(copy);
  if (mediaGained < 0 || (status === "saved" && hasSwappedMedia(copy, fetched))) return true;
  if (mediaGained === 0 && status === "saved" && fetched.content.status !== "saved") return true;
  return !isPreviewOf(copy, fetched) && !keepsTextOf(copy, fetched);
}
