import { playerUrlOf, toEmbedHtml } from "@/lib/embed";
import type { ExtractedArticle } from "@/services/capture/article/extractArticle";
import type { Findings } from "@/services/capture/platforms/platform";
import { audioAt, imageAt, videoAt } from "@/services/capture/reading/media";
import { reasons } from "@/services/capture/reading/reasons";

import { chooseAuthor } from "./author";
import { findUndeclaredDate } from "./date";
import type { Metadata } from "./metadata";
import type { Page } from "./page";
import type { PageKind } from "./statement";

const NO_TEXT = "The article's text couldn't be read, so only its preview was kept.";

function preview({ title, description, authorName, postedAt, imageUrl }: Metadata): Findings {
  return { title, text: description, authorName, postedAt, coverUrl: imageUrl };
}

function asArticle({ url, html, parsed, metadata }: Page, article: ExtractedArticle): Findings {
  const { cleanHtml, wordCount, pictures, byline = "" } = article;
  return {
    kind: "article",
    title: metadata.title ?? article.title,
    text: article.text,
    authorName: metadata.authorName ?? chooseAuthor([[byline]]),
    postedAt: metadata.postedAt ?? findUndeclaredDate(parsed, article),
    coverUrl: metadata.imageUrl ?? pictures[0]?.url,
    media: pictures.flatMap(({ url: source, ...details }) => imageAt(source, details)),
    isRightToLeft: article.isRightToLeft,
    article: { cleanHtml, wordCount, siteName: metadata.siteName ?? article.siteName },
    page: { url: url.href, html },
  };
}

function asProfile({ url, metadata }: Page): Findings {
  // "Fern Moss (@fern) on Shorebook"
  const [, name = metadata.title, handleInTitle] = metadata.title?.match(/^(.+?) \(@(\S+)\)/) ?? [];
  const handleInPath = url.pathname.match(/^\/@([^/]+)\/?$/)?.[1];
  return {
    kind: "profile",
    title: name,
    text: metadata.description,
    authorName: name,
    authorHandle: metadata.handle?.replace(/^@/, "") ?? handleInTitle ?? handleInPath,
    avatarUrl: metadata.imageUrl,
  };
}

function asPlayable({ metadata }: Page, kind: "video" | "episode"): Findings {
  const { fileUrl, playerUrl = "", imageUrl: posterUrl, durationSec } = metadata;
  const isHls = /\.m3u8(\?|$)/.test(fileUrl ?? "") || undefined;
  const embedUrl = playerUrlOf(toEmbedHtml(playerUrl))?.href;
  const isVideo = kind === "video";
  const whyUnplayable = isVideo ? reasons.noVideo : reasons.noAudio;
  return {
    ...preview(metadata),
    kind,
    durationSec,
    embedUrl,
    media: isVideo
      ? videoAt(fileUrl, { isHls, posterUrl, durationSec })
      : audioAt(fileUrl, { durationSec }),
    error: fileUrl || embedUrl ? undefined : whyUnplayable,
  };
}

/** What a page gives when it is saved as an item of this kind. */
export function contentsOf(page: Page, kind: PageKind): Findings {
  const { parsed, metadata, article } = page;
  if (kind === "article" && article) return asArticle(page, article);
  if (kind === "article") return { ...preview(metadata), kind: "link", error: NO_TEXT };
  if (kind === "profile") return asProfile(page);
  if (kind === "video" || kind === "episode") return asPlayable(page, kind);
  return { ...preview(metadata), kind, isRightToLeft: parsed.dir === "rtl" };
}
