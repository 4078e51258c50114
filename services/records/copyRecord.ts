import type { Copy, MediaAsset } from "@/db/copies";
import type { Media, QuotedItem } from "@/lib/item";

import type { CopyRecord } from "./record";

// Each field is named, so that a new column cannot slip into the format unnoticed.

function toMedia(media: Media) {
  const { type, remoteUrl, localPath, posterPath, width, height, durationSec, alt } = media;
  return { type, remoteUrl, localPath, posterPath, width, height, durationSec, alt };
}

function toAsset(asset: MediaAsset) {
  return { ...toMedia(asset), id: asset.id, syncEnabled: asset.syncEnabled };
}

function toQuote(quote: QuotedItem): CopyRecord["quotedItem"] {
  return {
    sourceUrl: quote.sourceUrl,
    text: quote.text,
    authorName: quote.authorName,
    authorHandle: quote.authorHandle,
    authorAvatarPath: quote.authorAvatarPath,
    contentWarning: quote.contentWarning,
    postedAt: quote.postedAt,
    media: quote.media.map(toMedia),
  };
}

export function toCopyRecord(
  { content, media, article, files }: Copy,
  standing: Pick<CopyRecord, "status" | "extendsSaved">,
): CopyRecord {
  return {
    kind: content.kind,
    ...standing,
    savedAt: content.savedAt,
    postedAt: content.postedAt,
    sourceUrl: content.sourceUrl,
    canonicalUrl: content.canonicalUrl,
    platform: content.platform,
    mediaMode: content.mediaMode,
    title: content.title,
    text: content.text,
    richText: content.richText,
    isRightToLeft: content.isRightToLeft,
    contentWarning: content.contentWarning,
    authorName: content.authorName,
    authorHandle: content.authorHandle,
    authorAvatarPath: content.authorAvatarPath,
    quotedItem: content.quotedItem && toQuote(content.quotedItem),
    links: content.links,
    counts: content.counts,
    thumbnailPath: content.thumbnailPath,
    embedHtml: content.embedHtml,
    durationSec: content.durationSec,
    deepLink: content.deepLink,
    isCarousel: content.isCarousel,
    error: content.error,
    media: media.map(toAsset),
    article: article && {
      wordCount: article.wordCount,
      siteName: article.siteName,
      snapshotHtmlPath: article.snapshotHtmlPath,
      text: article.text,
      cleanHtml: article.cleanHtml,
    },
    files: files.map(({ path, bytes, remoteUrl }) => ({ path, bytes, remoteUrl })),
    updatedAt: content.updatedAt,
  };
}

export function toCopy(record: CopyRecord, pathsOnDevice: ReadonlySet<string> = new Set()): Copy {
  const { media, article, files, extendsSaved, ...content } = record;
  return {
    content,
    media,
    article,
    files: files.map((file) => ({ ...file, isOnDevice: pathsOnDevice.has(file.path) })),
  };
}
