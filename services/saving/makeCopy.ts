import { bareCopy, type ItemContent } from "@/db/copies";
import { toEmbedHtml } from "@/lib/embed";
import { limits } from "@/lib/limits";
import { openingOf } from "@/lib/openingOf";
import type { Capture } from "@/services/capture/capture";
import { HttpError } from "@/services/http/HttpError";
import type { Downloads } from "@/services/media/downloads";
import { isStorageFull } from "@/services/media/failures";
import { firstPicturePath, firstPictureUrl } from "@/services/media/firstPicture";

import type { FetchedCopy } from "./fillGaps";
import { keepArticle, keepLink, keepPost, keepQuote } from "./keepParts";

/** "Text and thumbnail" keeps one small picture, and passes over every other. */
function textOnly(downloads: Downloads, capture: Capture): [Downloads, Capture] {
  const nothing = async () => null;
  const { quotedItem } = capture;
  return [
    { ...downloads, picture: nothing, pageAssets: { ...downloads.pageAssets, keepFile: nothing } },
    { ...capture, media: [], quotedItem: quotedItem && { ...quotedItem, media: [] } },
  ];
}

const describe = (problem: unknown) =>
  problem instanceof HttpError ? problem.message : "A picture or video couldn't be read.";

/** Why the copy is partial, or null if it is whole. */
function shortfall({ error, media = [] }: Capture, { problems }: Downloads): string | null {
  if (error) return error;
  if (problems.length > 0) return describe(problems.find(isStorageFull) ?? problems[0]);
  if (media.length <= limits.mediaPerItem) return null;
  return `Only the first ${limits.mediaPerItem} pictures and videos are kept.`;
}

/** Turns a capture, which points at remote files, into a copy that needs no network. */
export async function makeCopy(
  { downloads: all, newId }: { downloads: Downloads; newId: () => string },
  { sourceUrl, mediaMode, savedAt, updatedAt }: ItemContent,
  whole: Capture,
): Promise<FetchedCopy> {
  const isFull = mediaMode === "full";
  const [downloads, capture] = isFull ? [all, whole] : textOnly(all, whole);

  const [cover, { media, ...post }, quotedItem, links, article] = await Promise.all([
    isFull ? all.picture(whole.coverUrl) : all.thumbnail(firstPictureUrl(whole)),
    keepPost(downloads, capture),
    capture.quotedItem ? keepQuote(downloads, capture.quotedItem) : null,
    Promise.all(capture.links?.map((link) => keepLink(downloads, link)) ?? []),
    keepArticle(downloads, capture),
  ]);
  const error = shortfall(capture, downloads);

  const { content } = bareCopy({
    ...post,
    ...{ sourceUrl, mediaMode, savedAt, updatedAt, quotedItem, error },
    kind: capture.kind,
    platform: capture.platform,
    status: error ? "partial" : capture.status,
    canonicalUrl: capture.canonicalUrl,
    title: capture.title ?? null,
    text: article ? openingOf(article.text) : post.text,
    links: links.length > 0 ? links : null,
    counts: capture.counts ?? null,
    thumbnailPath: cover ?? firstPicturePath(media),
    embedHtml: capture.embedUrl ? toEmbedHtml(capture.embedUrl) : null,
    durationSec: capture.durationSec ?? null,
    deepLink: capture.deepLink ?? null,
    isCarousel: capture.isCarousel ?? false,
    isRightToLeft: capture.isRightToLeft ?? false,
  });
  const assets = media.map((asset) => ({ ...asset, id: newId(), syncEnabled: true }));
  const lacksPageAssets = downloads.pageAssetProblems.length > 0;
  return { content, media: assets, article, files: downloads.kept, lacksPageAssets };
}
