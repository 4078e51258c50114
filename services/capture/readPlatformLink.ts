import type { Http } from "@/services/http/http";
import { isTemporaryFailure } from "@/services/http/HttpError";

import type { Capture } from "./capture";
import { withFindings } from "./linkCard";
import type { Match } from "./matchPlatform";
import { type Findings, notShownBy, type PlatformLink, Unavailable } from "./platforms/platform";
import { readResponse } from "./readResponse";
import { reasonOrRethrow } from "./reasonOrRethrow";

function knownFromLink({ platform, link }: Match<PlatformLink>): Omit<Capture, "status"> {
  const { kind, canonicalUrl, embedUrl, deepLink } = link;
  return { platform: platform.name, kind, canonicalUrl, embedUrl, deepLink };
}

/** Null when the handler found nothing, or broke on what it was served. */
async function askHandler(link: PlatformLink, http: Http): Promise<Findings | null> {
  try {
    return await link.fetch(http);
  } catch (error) {
    const isVerdict = isTemporaryFailure(error) || error instanceof Unavailable;
    if (isVerdict && !link.isTentative) throw error;
    return null;
  }
}

async function readMetadata(match: Match, address: string, http: Http): Promise<Findings> {
  const page = await readResponse(await http.open(address), address, http, match);
  if ("onwardUrl" in page) throw new Unavailable(notShownBy(match.platform));
  const { platform, canonicalUrl, status, ...findings } = page;
  if (status === "failed") throw new Unavailable(page.error);
  if (page.article) return findings;
  return { ...findings, error: `${match.platform.name} showed only a preview of this.` };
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
    const status = known.embedUrl || known.deepLink ? "partial" : "failed";
    return { ...known, status, error: reasonOrRethrow(error) };
  }
}
