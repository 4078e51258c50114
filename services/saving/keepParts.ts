// Each turns one part of a capture into the same part of a copy, with its files on the device.

import type { Article } from "@/db/copies";
import type { LinkPreview, Media, QuotedItem } from "@/lib/item";
import { limits } from "@/lib/limits";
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

export async function keepPost(
  downloads: Downloads,
  post: CapturedPost,
): Promise<Omit<QuotedItem, "sourceUrl">> {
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

export async function keepQuote(downloads: Downloads, quote: CapturedQuote): Promise<QuotedItem> {
  return { ...(await keepPost(downloads, quote)), sourceUrl: quote.sourceUrl ?? null };
}

export async function keepLink(downloads: Downloads, link: CapturedLink): Promise<LinkPreview> {
  const { url, title = null, description = null } = link;
  return { url, title, description, imagePath: await downloads.picture(link.imageUrl) };
}

export async function keepArticle(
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
