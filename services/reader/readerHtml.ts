import { escapeUTF8 as escape } from "entities";

import type { ShownItem } from "@/db/shownItems";
import { formatDate, formatReadingTime } from "@/lib/format";
import { parseWebUrl } from "@/lib/links";
import { replaceImageSources } from "@/services/html/images";
import { sanitizeHtml } from "@/services/html/sanitize";
import { offlineHead } from "@/services/snapshot/offlineHead";

import { type ReaderLook, rootStyle } from "./look";
import { pageScript } from "./pageScript";
import { pageStyles } from "./pageStyles";

interface Parts {
  item: ShownItem;
  cleanHtml: string;
  look: ReaderLook;
  /** A value that nobody can guess. Only the script that carries it may run. */
  nonce: string;
}

function linkToSource({ sourceUrl }: ShownItem, className: string, text: string): string {
  const url = sourceUrl && parseWebUrl(sourceUrl);
  return url ? `<a class="${className}" href="${escape(url.href)}">${escape(text)}</a>` : "";
}

function heading(item: ShownItem): string {
  const { title, authorName, postedAt, wordCount } = item;
  const facts = [postedAt && formatDate(postedAt), wordCount && formatReadingTime(wordCount)];
  return [
    `<p>${linkToSource(item, "site", item.siteName ?? item.platform)}</p>`,
    title ? `<h1>${escape(title)}</h1>` : "",
    authorName ? `<p class="byline"><bdi>${escape(authorName)}</bdi></p>` : "",
    `<p><bdi>${facts.filter(Boolean).join(" · ")}</bdi></p>`,
  ].join("");
}

/** The stored HTML may have come from an archive or a sync folder, so it is sanitised again. */
function content({ thumbnailPath, mediaMode }: ShownItem, cleanHtml: string): string {
  const cover =
    thumbnailPath && mediaMode === "textThumb"
      ? `<figure><img src="${escape(thumbnailPath)}"></figure>`
      : "";
  const safe = sanitizeHtml(cover + cleanHtml);
  return replaceImageSources(safe, (src) => (src.startsWith("items/") ? `../${src}` : null));
}

/** The Reader's whole page, for a file that lies one folder down in the app's file folder. */
export function readerHtml({ item, cleanHtml, look, nonce }: Parts): string {
  return `<!doctype html>
<html dir="${item.isRightToLeft ? "rtl" : "ltr"}" style="${escape(rootStyle(look))}">
<head>
${offlineHead(nonce)}
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${pageStyles}</style>
</head>
<body>
<header>${heading(item)}</header>
<article>${content(item, cleanHtml)}</article>
<footer>${linkToSource(item, "original", "Open original")}</footer>
<dialog aria-label="Footnote"><div tabindex="-1" autofocus></div></dialog>
<script nonce="${nonce}">${pageScript}</script>
</body>
</html>`;
}
