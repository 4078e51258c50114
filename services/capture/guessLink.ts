import { canonicalUrl } from "@/lib/canonicalUrl";
import { siteOf } from "@/lib/links";

import type { LinkGuess } from "./capture";
import { fileKinds, mediaTypeOfName } from "./directFile";
import { isTentative, matchPlatform } from "./matchPlatform";
import { isListing } from "./page/addresses";
import type { Platform } from "./platforms/platform";

function guessKind(url: URL): LinkGuess["kind"] {
  const mediaType = mediaTypeOfName(url.pathname);
  if (mediaType) return fileKinds[mediaType];
  return isListing(url) ? "link" : "article";
}

export function guessLink(address: string, platforms: Platform[]): LinkGuess {
  const match = matchPlatform(platforms, address);
  if (!match || isTentative(match)) {
    const kind = match?.link.kind ?? guessKind(new URL(address));
    return { kind, platform: siteOf(address), canonicalUrl: canonicalUrl(address) };
  }
  const { platform, link } = match;
  return {
    kind: link.kind,
    platform: platform.name,
    canonicalUrl: "fetch" in link ? link.canonicalUrl : canonicalUrl(address),
  };
}
