import { parseWebUrl } from "@/lib/links";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  asApp,
  asVideo,
  countNamed,
  imageAt,
  metaTag,
  parseTags,
  reasons,
  toWebUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { type PostLink, toPostLink } from "./links";

export const wallTitle =
  /^(Facebook( [-–] log in or sign up)?|Error|Log in or sign up to view|Log in ?to Facebook|Content Not Found|Security Check Required)( \| Facebook)?$/i;

/** "Fern Moss. 1,204 likes · 30 talking about this. " comes before a page's own words. */
const stockOpening = /^.*?\d[KM]? (likes?|followers?)( · [\d.,]+[KM]? [a-z ]+)*\.\s*/;
const countsPart = /^[\d.,]+[KMB]? (views?|reactions?|comments?|shares?)( ·|$)/;

async function fetchTags(http: Http, address: string) {
  const response = await http.getText(address, asApp);
  const tags = parseTags(response.text);
  const title = metaTag(tags, "og:title");
  return response.ok && title && !wallTitle.test(title) ? { tags, title } : null;
}

export async function postFromTags(http: Http, link: PostLink): Promise<Findings | null> {
  const page = await fetchTags(http, link.address);
  const ownUrl = parseWebUrl(metaTag(page?.tags, "og:url") ?? link.address);
  // A post that is not public can be answered with its group or its author.
  if (!page || !ownUrl || !toPostLink(ownUrl)) return null;

  const description = metaTag(page.tags, "og:description");
  const picture = toWebUrl(metaTag(page.tags, "og:image"));
  if (link.type !== "video") {
    return {
      authorName: page.title,
      text: description,
      media: imageAt(picture),
      error: reasons.onlyPreview,
    };
  }
  const video = readVideoTitle(page.title);
  return {
    ...video,
    text: video.text ?? description,
    ...asVideo(undefined, { posterUrl: picture }),
  };
}

/** "1.2M views · 3K reactions | Low tide | Fern Moss" */
function readVideoTitle(title: string): Findings {
  const parts = title.replace(/ \| Facebook$/, "").split(" | ");
  const tallies = parts[0]?.match(countsPart) ? parts.shift()?.split(" · ") : [];
  const author = parts.length > 1 ? parts.pop() : undefined;
  return {
    authorName: author?.replace(/^By /, ""),
    text: parts.join(" | ") || undefined,
    counts: {
      views: countNamed("view", tallies),
      likes: countNamed("reaction", tallies),
      replies: countNamed("comment", tallies),
      reposts: countNamed("share", tallies),
    },
  };
}

export async function profileFromTags(http: Http, address: string): Promise<Findings | null> {
  const page = await fetchTags(http, address);
  if (!page) return null;
  return {
    authorName: page.title.replace(/ \| Facebook$/, ""),
    text: metaTag(page.tags, "og:description")?.replace(stockOpening, "") || undefined,
    avatarUrl: toWebUrl(metaTag(page.tags, "og:image")),
    deepLink: metaTag(page.tags, "al:ios:url")?.match(/^fb:\/\/(profile|page)\/\d+$/)?.[0],
  };
}
