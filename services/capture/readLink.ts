import { failures } from "@/services/http/failures";
import type { Http } from "@/services/http/http";

import type { Capture } from "./capture";
import { failedCard } from "./linkCard";
import { type Match, matchPlatform } from "./matchPlatform";
import type { Platform } from "./platforms/platform";
import { readPlatformLink, resolveShortLink } from "./readPlatformLink";
import { type Onward, readResponse } from "./readResponse";
import { reasonOrRethrow } from "./reasonOrRethrow";

/** Short links and refreshing pages that may stand between a link and its item. */
const MAX_STEPS = 6;

/** Follows a link to its item, by a platform's handler if one knows it, and otherwise as a page. */
export async function readLink(link: string, http: Http, platforms: Platform[]): Promise<Capture> {
  const tried = new Set<string>();
  const untriedMatch = (address: string) =>
    tried.has(address) ? undefined : matchPlatform(platforms, address);

  function readMatch(match: Match, address: string): Promise<Capture | Onward | null> {
    if ("resolve" in match.link) return resolveShortLink(match.link, http);
    return readPlatformLink({ ...match, link: match.link }, address, http);
  }

  async function readAddress(address: string): Promise<Capture | Onward> {
    const match = untriedMatch(address);
    tried.add(address);
    const fromPlatform = match && (await readMatch(match, address));
    if (fromPlatform) return fromPlatform;

    const response = await http.open(address);
    // The item's own address may be midway, as platforms send visitors on to a login page.
    const onwardUrl = response.visited.slice(1).find(untriedMatch);
    if (!onwardUrl) return readResponse(response, link, http);
    response.discard();
    return { onwardUrl };
  }

  try {
    let address = link;
    for (let step = 0; step < MAX_STEPS; step += 1) {
      const result = await readAddress(address);
      if (!("onwardUrl" in result)) return result;
      address = result.onwardUrl;
    }
    throw failures.tooManyRedirects();
  } catch (error) {
    return failedCard(link, reasonOrRethrow(error));
  }
}
