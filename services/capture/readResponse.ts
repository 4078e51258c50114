import { limits } from "@/lib/limits";
import { parsePage } from "@/services/html/parsePage";
import type { Http, OpenResponse } from "@/services/http/http";

import type { Capture } from "./capture";
import { captureFile, fileNameOf, mediaTypeOf } from "./directFile";
import { failedCard, linkCard, withFindings } from "./linkCard";
import type { Match } from "./matchPlatform";
import { capturePage, capturePlatformPage } from "./page/capturePage";
import { readPage } from "./page/readPage";
import { refreshTarget } from "./page/refresh";
import { capturePlainText } from "./plainText";

const NOT_A_PAGE = "The link leads to a kind of file that can't be kept.";

/** Servers mislabel pages as text or as bytes, so these are read and then looked at. */
const mayBePage = /^$|html|^text\/(plain|markdown)|^(text|application)\/xml|octet-stream/i;
const markup = /<(!doctype html|html|head|body|meta|title|div|p|h1|article|script)[\s>]/i;
const LOOKED_AT = 2048;

/** An address to read in place of the one that was asked for. */
export interface Onward {
  onwardUrl: string;
}

function isPage(text: string, contentType: string): boolean {
  const start = text.trimStart().slice(0, LOOKED_AT);
  if (start.includes("\0")) return false;
  return /html/i.test(contentType) || start === "" || markup.test(start);
}

function isPlainText(text: string, contentType: string): boolean {
  const isCalledText = /^text\/(plain|markdown)/i.test(contentType);
  return isCalledText && text.length <= limits.pageMarkupLength && !text.includes("\0");
}

function otherFile(response: OpenResponse): Capture {
  const name = fileNameOf(response);
  if (!name?.includes(".")) return failedCard(response.url, NOT_A_PAGE);
  return withFindings(linkCard(response.url), { title: name, error: NOT_A_PAGE });
}

/** Reads a response as a file or as a page. `match` is the platform whose handler found nothing. */
export async function readResponse(
  response: OpenResponse,
  link: string,
  http: Http,
  match?: Match,
): Promise<Capture | Onward> {
  const { url, status, ok } = response;
  const contentType = response.headers["content-type"] ?? "";
  const mediaType = mediaTypeOf(response);
  if (ok && (mediaType || !mayBePage.test(contentType))) {
    response.discard();
    return mediaType ? captureFile(response, mediaType) : otherFile(response);
  }

  const html = await response.readText();
  if (ok && html.startsWith("%PDF-")) return captureFile(response, "document");
  if (ok && !isPage(html, contentType)) {
    return isPlainText(html, contentType)
      ? capturePlainText(html, url, fileNameOf(response))
      : otherFile(response);
  }

  const parsed = await parsePage(html, url);
  const onwardUrl = ok && refreshTarget(parsed);
  if (onwardUrl) return { onwardUrl };

  const { metadata, article } = await readPage(parsed, http, match?.link.kind);
  const page = { link: new URL(link), url: new URL(url), status, html, parsed, metadata, article };
  return match ? capturePlatformPage(page, match) : capturePage(page);
}
