import { parseWebUrl } from "@/lib/links";
import type { Platform, ShortLink } from "@/services/capture/platforms/platform";
import type { RequestOptions } from "@/services/http/http";

import { toHttps } from "./addresses";

/** A platform's short link. It stops at the item's address, which often leads on to a login page. */
export function shortLinkTo(
  platform: Platform,
  kind: ShortLink["kind"],
  url: URL,
  options?: RequestOptions,
): ShortLink {
  function isItem(address: string): boolean {
    const link = platform.match(new URL(address));
    return link !== null && "fetch" in link;
  }

  return {
    kind,
    async resolve(http) {
      const response = await http.open(toHttps(url.href), options);
      response.discard();
      return response.visited.find(isItem) ?? response.url;
    },
  };
}

/** A link that carries another in its query, such as a platform's "you are leaving" page. */
export function wrappedLink(url: URL, parameter: string): ShortLink | null {
  const target = parseWebUrl(url.searchParams.get(parameter) ?? "");
  return target && { kind: "link", resolve: async () => target.href };
}
