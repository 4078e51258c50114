import type { CapturedLink, RemoteMedia } from "@/services/capture/capture";

import { toWebUrl } from "./addresses";
import { urlAt } from "./markup";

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

/** What an `img` or a `video` element shows. */
export function mediaOfElement(element: Element): RemoteMedia[] {
  const attribute = (name: string) => element.getAttribute(name) || undefined;
  const source = toWebUrl(attribute("src")) ?? urlAt(element, "source", "src");
  return element.localName === "video"
    ? videoAt(source, { posterUrl: toWebUrl(attribute("poster")) })
    : imageAt(source, { alt: attribute("alt") });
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
