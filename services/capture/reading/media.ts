import type { CapturedLink, RemoteMedia } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import { sizesIn } from "@/services/html/realImageSource";

import { toWebUrl } from "./addresses";
import { urlAt } from "./markup";
import { best } from "./numbers";
import { reasonFor } from "./reasons";

type Details = Omit<RemoteMedia, "type" | "remoteUrl">;

// Each gives a list of one, or of none without an address, ready for `flatMap` and for spreading.

export function imageAt(remoteUrl: string | undefined, details?: Details): RemoteMedia[] {
  return remoteUrl ? [{ type: "image", remoteUrl, ...details }] : [];
}

export function videoAt(remoteUrl: string | undefined, details?: Details): RemoteMedia[] {
  return remoteUrl ? [{ type: "video", remoteUrl, ...details }] : [];
}

export function audioAt(remoteUrl: string | undefined, details?: Details): RemoteMedia[] {
  return remoteUrl ? [{ type: "audio", remoteUrl, ...details }] : [];
}

/** An item that is one video. Without the file it keeps its cover, and is partial. */
export function asVideo(remoteUrl: string | undefined, details: Details = {}): Findings {
  return {
    kind: "video",
    coverUrl: details.posterUrl,
    durationSec: details.durationSec,
    media: videoAt(remoteUrl, details),
    error: reasonFor({ noVideo: !remoteUrl }),
  };
}

/** A post of slides. It is partial unless every slide gives its file. */
export function asGallery<Slide>(
  slides: Slide[] = [],
  toMedia: (slide: Slide) => RemoteMedia[],
): Findings {
  const media = slides.flatMap(toMedia);
  const isWhole = media.length > 0 && media.length === slides.length;
  return { kind: "post", media, error: reasonFor({ someMedia: !isWhole }) };
}

/** What an `img` or a `video` element shows. */
export function mediaOfElement(element: Element): RemoteMedia[] {
  const attribute = (name: string) => element.getAttribute(name) || undefined;
  const source = toWebUrl(attribute("src")) ?? urlAt(element, "source", "src");
  return element.localName === "video"
    ? videoAt(source, { posterUrl: toWebUrl(attribute("poster")) })
    : imageAt(source, { alt: attribute("alt") });
}

/** The first of the widest pictures in a `srcset`. */
export function widestIn(srcset: string | null | undefined): string | undefined {
  return toWebUrl(best(sizesIn(srcset ?? ""), ({ width }) => width)?.url);
}

export function linkTo(
  url: string | undefined,
  preview?: Omit<CapturedLink, "url">,
): CapturedLink[] {
  return url ? [{ url, ...preview }] : [];
}

/** Each address once. The first stays, so put links that have a preview first. */
export function distinctLinks(links: CapturedLink[]): CapturedLink[] {
  const byUrl = new Map<string, CapturedLink>();
  for (const link of links) if (!byUrl.has(link.url)) byUrl.set(link.url, link);
  return [...byUrl.values()];
}
