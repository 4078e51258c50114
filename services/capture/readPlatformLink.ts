import type { Http } from "@/services/http/http";
import { isTemporaryFailure } from "@/services/http/HttpError";

import type { Capture } from "./capture";
import { withFindings } from "./linkCard";
import type { Match } from "./matchPlatform";
import { noticeAt } from "./page/obstacles";
import {
  type Findings,
  notShownBy,
  type PlatformLink,
  type ShortLink,
  Unavailable,
} from "./platforms/platform";
import { type Onward, readResponse } from "./readResponse";
import { reasonOrRethrow } from "./reasonOrRethrow";

function knownFromLink({ platform, link }: Match<PlatformLink>): Omit<Capture, "status"> {
  const { kind, canonicalUrl, embedUrl, deepLink } = link;
  return { platform: platform.name, kind, canonicalUrl, embedUrl, deepLink };
}

/** Any other error means that a handler broke on what it was served, and the page may still do. */
const isVerdict = (error: unknown) => isTemporaryFailure(error) || error instanceof Unavailable;
const isRateLimit = (error: unknown) => isTemporaryFailure(error) && error.status === 429;

async function askHandler(link: PlatformLink, http: Http): Promise<Findings | null> {
  try {
    return await link.fetch(http);
  } catch (error) {
    // Any site may fail on another platform's routes, but a rate limit is worth waiting out.
    if (link.isTentative ? isRateLimit(error) : isVerdict(error)) throw error;
    return null;
  }
}

/** Null when the link is better followed as an ordinary one, which looks at each address on the way. */
export async function resolveShortLink(link: ShortLink, http: Http): Promise<Onward | null> {
  try {
    const url = new URL(await link.resolve(http));
    return noticeAt(url) ? null : { onwardUrl: url.href };
  } catch (error) {
    if (isVerdict(error)) throw error;
    return null;
  }
}

async function readMetadata(match: Match, address: string, http: Http): Promise<Findings> {
  const page = await readResponse(await http.open(address), address, http, match);
  if ("onwardUrl" in page) throw new Unavailable(notShownBy(match.platform));
  // The link knows its platform, its key and its player's start time better than the page does.
  const { platform, canonicalUrl, embedUrl, status, ...findings } = page;
  if (status === "failed") throw new Unavailable(page.error);
  if (page.article) return findings;
  // The recording in a platform's tags is a short clip, not the episode.
  const media = page.media?.filter(({ type }) => type !== "audio");
  return { ...findings, media, error: `${match.platform.name} showed only a preview of this.` };
}

/** Null when a tentative link turns out not to be the platform's. */
export async function readPlatformLink(
  match: Match<PlatformLink>,
  address: string,
  http: Http,
): Promise<Capture | null> {
  const known = knownFromLink(match);
  try {
    const findings = await askHandler(match.link, http);
    if (!findings && match.link.isTentative) return null;
    return withFindings(known, findings ?? (await readMetadata(match, address, http)));
  } catch (error) {
    // An official player can still play what we could not read.
    const status = known.embedUrl ? "partial" : "failed";
    return { ...known, status, error: reasonOrRethrow(error) };
  }
}
