import { parseWebUrl } from "@/lib/links";

import type { Platform, PlatformLink, ShortLink } from "./platforms/platform";

export interface Match<Link = PlatformLink | ShortLink> {
  platform: Platform;
  link: Link;
}

export function isTentative({ link }: Match): boolean {
  return "fetch" in link && link.isTentative === true;
}

function matchOne(platform: Platform, address: string): Match[] {
  try {
    const url = parseWebUrl(address);
    const link = url && platform.match(url);
    return link ? [{ platform, link }] : [];
  } catch {
    // An odd link, such as one with a broken escape, can still be read as an ordinary page.
    return [];
  }
}

/** A platform that knows the host comes before one that only knows the path's shape. */
export function matchPlatform(platforms: Platform[], address: string): Match | undefined {
  const matches = platforms.flatMap((platform) => matchOne(platform, address));
  return matches.find((match) => !isTentative(match)) ?? matches[0];
}
