import { escapeText } from "entities";

import { countWords } from "./article/countWords";
import { readsRightToLeft } from "./article/direction";
import type { Capture } from "./capture";
import { linkCard } from "./linkCard";

const LONGEST_HEADING = 100;

/** Indented lines are code, tables or drawings, which keep their shape. */
function toBlock(lines: string): string {
  const escaped = escapeText(lines);
  return /\t| {3}/.test(lines)
    ? `<pre>${escaped}</pre>`
    : `<p>${escaped.replaceAll("\n", "<br>")}</p>`;
}

/** A text file as an article. A short line that opens it alone is its title. */
export function capturePlainText(
  source: string,
  url: string,
  fileName: string | undefined,
): Capture {
  const text = source.replaceAll("\r\n", "\n").trim();
  const paragraphs = text.split(/\n{2,}/);
  const [opening = ""] = paragraphs;
  const isHeading = opening.length <= LONGEST_HEADING && !opening.includes("\n");
  return {
    ...linkCard(url),
    kind: "article",
    title: isHeading ? opening.replace(/^#+ /, "") : fileName,
    text,
    isRightToLeft: readsRightToLeft(text, undefined),
    article: { cleanHtml: paragraphs.map(toBlock).join(""), wordCount: countWords(text) },
  };
}
