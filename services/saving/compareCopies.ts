import type { Copy } from "@/db/copies";
import { findWords } from "@/lib/search/words";

const SAME_TEXT_SHARE = 0.8;

function wordsOf({ content, article }: Copy): Set<string> {
  const text = article?.text ?? `${content.title ?? ""} ${content.text ?? ""}`;
  return new Set(Array.from(findWords(text.toLowerCase()), ([word]) => word));
}

/** True when `other` says most of what `copy` says: an edit passes, a teaser or a stranger fails. */
export function keepsTextOf(copy: Copy, other: Copy): boolean {
  const [words, otherWords] = [wordsOf(copy), wordsOf(other)];
  return [...words].filter((word) => otherWords.has(word)).length >= words.size * SAME_TEXT_SHARE;
}

function keptMedia({ media, content }: Copy): number {
  return [...media, ...(content.quotedItem?.media ?? [])].filter((asset) => asset.localPath).length;
}

const parts: ((copy: Copy) => unknown)[] = [
  (copy) => copy.content.kind !== "link",
  (copy) => copy.content.thumbnailPath,
  (copy) => copy.content.quotedItem,
  (copy) => copy.article,
  (copy) => copy.article?.snapshotHtmlPath,
];

/** Whether replacing a copy with a newly fetched one would cost the user anything. */
export function wouldLose(copy: Copy, fetched: Copy): boolean {
  const { status } = copy.content;
  if (status === "failed") return false;
  if (parts.some((part) => part(copy) && !part(fetched))) return true;

  const mediaGained = keptMedia(fetched) - keptMedia(copy);
  if (mediaGained < 0) return true;
  if (mediaGained === 0 && status === "saved" && fetched.content.status !== "saved") return true;

  // A partial post's text may be only a page's description of it, which the real post replaces.
  const wasOnlyPreview = status === "partial" && !copy.article && fetched.content.kind !== "link";
  if (wasOnlyPreview && (fetched.content.status === "saved" || mediaGained > 0)) return false;
  return !keepsTextOf(copy, fetched);
}
