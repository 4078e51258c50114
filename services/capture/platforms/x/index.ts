import { parseDate } from "@/lib/parseDate";
import type { Findings, Platform } from "@/services/capture/platforms/platform";
import {
  asApp,
  bioAndAvatarIn,
  firstFound,
  getJson,
  getTags,
  isHost,
  linesAt,
  metaTag,
  parseFragment,
  profileLink,
  reasons,
  shape,
  shortLinkTo,
  text,
  textAt,
  toWebUrl,
  withQuery,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { fromEmbed, postUrl } from "./embed";

const HOSTS = ["x.com", "mobile.x.com", "twitter.com", "mobile.twitter.com", "m.twitter.com"];
const postPath = /^(?:\/i\/web|\/\w+)?\/status(?:es)?\/(\d+)/;
const profilePath = /^\/@?(\w{1,15})(?:\/(?:with_replies|media|highlights))?\/?$/;
const ownPages =
  /^(home|i|search|explore|hashtag|settings|messages|notifications|compose|intent|share|login|logout|signup|tos|privacy|jobs)$/i;

const oEmbedSchema = shape({ url: text, author_name: text, author_url: text, html: text });

export const x: Platform = {
  name: "X",
  wallTitle: /^(X|Twitter|X \(formerly Twitter\)|Log in to X.*|X\. It.s what.s happening.*)$/,
  match(url) {
    // A browser is given a page in place of the redirect.
    if (isHost(url, "t.co")) return shortLinkTo(x, "link", url, asApp);
    if (!isHost(url, ...HOSTS)) return null;

    const id = url.pathname.match(postPath)?.[1];
    if (id) {
      return {
        kind: "post",
        // The handle in a link may be old or wrong, so it is taken from the post once that is read.
        canonicalUrl: postUrl(id),
        fetch: (http) =>
          firstFound(
            () => fromEmbed(http, id),
            () => fromOEmbed(http, id),
          ),
      };
    }

    const handle = url.pathname.match(profilePath)?.[1];
    if (!handle || ownPages.test(handle)) return null;
    return profileLink({
      handle,
      canonicalUrl: `https://x.com/${handle.toLowerCase()}`,
      deepLink: `twitter://user?screen_name=${handle}`,
      fetch: (http) => fetchProfile(http, handle),
    });
  },
};

async function fromOEmbed(http: Http, id: string): Promise<Findings | null> {
  const url = `https://twitter.com/i/status/${id}`;
  const embed = await getJson(
    http,
    withQuery("https://publish.twitter.com/oembed", { url }),
    oEmbedSchema,
  );
  if (!embed?.url?.endsWith(`/${id}`)) return null;
  const markup = parseFragment(embed.html);
  const authorHandle = embed.author_url?.split("/").at(-1);
  return {
    canonicalUrl: postUrl(id, authorHandle),
    text: linesAt(markup, "p"),
    authorName: embed.author_name,
    authorHandle,
    postedAt: parseDate(textAt(markup, "blockquote > a")),
    error: reasons.noMedia,
  };
}

async function fetchProfile(http: Http, handle: string): Promise<Findings | null> {
  const tags = await getTags(http, `https://x.com/${handle}`);
  const [, name, shownHandle] = metaTag(tags, "og:title")?.match(/^(.*) \(@(\w+)\)/) ?? [];
  if (shownHandle?.toLowerCase() !== handle.toLowerCase()) return null;
  return {
    ...bioAndAvatarIn(tags),
    authorName: name,
    authorHandle: shownHandle,
    coverUrl: toWebUrl(metaTag(tags, "twitter:image")),
  };
}
