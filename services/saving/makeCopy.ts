import { type Article, bareCopy, type Copy, type ItemContent } from "@/db/copies";
import { toEmbedHtml } from "@/lib/embed";
import type { LinkPreview, Media, QuotedItem } from "@/lib/item";
import { limits } from "@/lib/limits";
import { openingOf } from "@/lib/openingOf";
import type {
  Capture,
  CapturedLink,
  CapturedPost,
  CapturedQuote,
  RemoteMedia,
} from "@/services/capture/capture";
import { imageSources, replaceImageSources } from "@/services/html/images";
import type { Downloads } from "@/services/media/downloads";
import { buildSnapshot } from "@/services/snapshot/buildSnapshot";

async function keepMedia(downloads: Downloads, remote: RemoteMedia): Promise<Media> {
  const [localPath, poster] = await Promise.all([
    downloads.media(remote),
    downloads.picture(remote.posterUrl),
  ]);
  const needsPoster = remote.type === "video" && localPath && !poster;
  return {
    type: remote.type,
    remoteUrl: remote.remoteUrl,
    localPath,
    posterPath: needsPoster ? await downloads.posterOf(localPath) : poster,
    width: remote.width ?? null,
    height: remote.height ?? null,
    durationSec: remote.durationSec ?? null,
    alt: remote.alt ?? null,
  };
}

async function keepPost(downloads: Downloads, post: CapturedPost) {
  const remote = post.media?.slice(0, limits.mediaPerItem) ?? [];
  const [authorAvatarPath, media] = await Promise.all([
    downloads.picture(post.avatarUrl),
    Promise.all(remote.map((asset) => keepMedia(downloads, asset))),
  ]);
  return {
    text: post.text ?? null,
    authorName: post.authorName ?? null,
    authorHandle: post.authorHandle ?? null,
    contentWarning: post.contentWarning ?? null,
    postedAt: post.postedAt ?? null,
    authorAvatarPath,
    media,
  };
}

async function keepQuote(downloads: Downloads, quote: CapturedQuote): Promise<QuotedItem> {
  return { ...(await keepPost(downloads, quote)), sourceUrl: quote.sourceUrl ?? null };
}

export async function keepLink(downloads: Downloads, link: CapturedLink): Promise<LinkPreview> {
  const { url, title = null, description = null } = link;
  return { url, title, description, imagePath: await downloads.picture(link.imageUrl) };
}

async function keepArticle(
  downloads: Downloads,
  { article, page, text }: Capture,
): Promise<Article | null> {
  if (!article) return null;
  const sources = imageSources(article.cleanHtml).slice(0, limits.mediaPerItem);
  const paths = await Promise.all(sources.map(downloads.picture));
  const snapshot = page && (await buildSnapshot(page, downloads.pageAssets));
  return {
    text: text ?? "",
    wordCount: article.wordCount,
    siteName: article.siteName ?? null,
    cleanHtml: replaceImageSources(article.cleanHtml, (src) => paths[sources.indexOf(src)] ?? null),
    snapshotHtmlPath: snapshot ? await downloads.page(snapshot) : null,
  };
}

/** "Text and thumbnail" keeps one small picture, and passes over every other. */
function textOnly(downloads: Downloads, capture: Capture): [Downloads, Capture] {
  const nothing = async () => null;
  const { quotedItem } = capture;
  return [
    { ...downloads, picture: nothing, pageAssets: { ...downloads.pageAssets, keepFile: nothing } },
    { ...capture, media: [], quotedItem: quotedItem && { ...quotedItem, media: [] } },
  ];
}

export function firstPictureUrl({ media = [], coverUrl }: Capture): string | undefined {
  const pictures = media.map((asset) =>
    asset.type === "image" ? asset.remoteUrl : asset.posterUrl,
  );
  return pictures.find(Boolean) ?? coverUrl;
}

export function firstPicturePath(media: Media[]): string | null {
  return (
    media
      .map((asset) => (asset.type === "image" ? asset.localPath : asset.posterPath))
      .find(Boolean) ?? null
  );
}

function shortfall(capture: Capture, downloads: Downloads): string | null {
  const isOverLimit = (capture.media?.length ?? 0) > limits.mediaPerItem;
  const overLimit = `Only the first ${limits.mediaPerItem} pictures and videos are kept.`;
  return capture.error ?? downloads.firstProblem() ?? (isOverLimit ? overLimit : null);
}

/** Turns a capture, which points at remote files, into a copy that needs no network. */
export async function makeCopy(
  { downloads: all, newId }: { downloads: Downloads; newId: () => string },
  { sourceUrl, mediaMode, savedAt, updatedAt, title }: ItemContent,
  whole: Capture,
): Promise<Copy> {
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
    title: capture.title ?? title,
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
  return { content, media: assets, article, files: downloads.keptFiles() };
}
