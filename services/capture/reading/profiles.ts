import {
  type Findings,
  type PlatformLink,
  Unavailable,
} from "@/services/capture/platforms/platform";
import type { Http, RequestOptions } from "@/services/http/http";

import { toWebUrl } from "./addresses";
import { type Markup, metaTag, parseTags } from "./markup";
import { reasons } from "./reasons";

interface Profile extends Pick<PlatformLink, "canonicalUrl" | "deepLink" | "fetch"> {
  /** The handle in the link, which is kept even if the platform shows nothing. */
  handle?: string;
}

export function profileLink({ canonicalUrl, deepLink, handle, fetch }: Profile): PlatformLink {
  return {
    kind: "profile",
    canonicalUrl,
    // The system hands a platform's https address to its app.
    deepLink: deepLink ?? canonicalUrl,
    async fetch(http) {
      const details = await fetch(http);
      if (details) return { ...details, authorHandle: details.authorHandle ?? handle };
      return handle ? { authorHandle: handle, error: reasons.onlyHandle } : null;
    },
  };
}

export async function fetchProfileTags(
  http: Http,
  address: string,
  options?: RequestOptions,
): Promise<Markup> {
  const page = await http.getText(address, options);
  if (page.status === 404) throw new Unavailable(reasons.noProfile);
  return page.ok ? parseTags(page.text) : null;
}

/** `nameInTitle` captures the name in "og:title". Null if it doesn't match, as on a login page. */
export function profileInTags(tags: Markup, nameInTitle: RegExp): Findings | null {
  const authorName = metaTag(tags, "og:title")?.match(nameInTitle)?.[1];
  return authorName ? { ...bioAndAvatarIn(tags), authorName } : null;
}

export function bioAndAvatarIn(tags: Markup): Findings {
  return { text: metaTag(tags, "og:description"), avatarUrl: toWebUrl(metaTag(tags, "og:image")) };
}
