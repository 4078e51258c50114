import {
  type Findings,
  type Platform,
  type PlatformLink,
  Unavailable,
} from "@/services/capture/platforms/platform";
import {
  asApp,
  firstFound,
  isHost,
  optional,
  profileLink,
  reasons,
  shortLinkTo,
  withQuery,
  wrappedLink,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { postInEmbed } from "./embed";
import { canonicalOf, type PostLink, SITE, toPostLink } from "./links";
import { postFromTags, profileFromTags, wallTitle } from "./tags";

const NO_CAPTION = "The video's caption couldn't be had.";

const namedProfilePath = /^\/([\w.-]+)(?:\/(?:about|photos|posts|reels|videos))?\/?$/;
const numberedProfilePath = /^\/(?:(?:people|pages)\/[^/]+\/|p\/[^/]+-)?(\d+)\/?$/;
const sitePages =
  /\.php$|^(about|ads|business|checkpoint|events|friends|gaming|groups|help|login|marketplace|messages|notifications|pages|photos?|policies|privacy|reels?|search|settings|share|stories|unsupportedbrowser|watch)$/;

export const facebook: Platform = {
  name: "Facebook",
  wallTitle,
  match(url) {
    if (isHost(url, "fb.watch")) return shortLinkTo(facebook, "video", url, asApp);
    if (!isFacebook(url)) return null;
    if (url.pathname === "/l.php") return wrappedLink(url, "u");
    if (/^\/login(\.php|\/|$)/.test(url.pathname)) return wrappedLink(url, "next");
    if (url.pathname.startsWith("/share/")) {
      const kind = /^\/share\/[rv]\//.test(url.pathname) ? "video" : "post";
      return shortLinkTo(facebook, kind, url, asApp);
    }
    return matchPost(url) ?? matchProfile(url);
  },
};

/** Its mobile and language hosts count, but not sites of their own such as developers.facebook.com. */
function isFacebook({ hostname }: URL): boolean {
  return /^((www|web|m|mbasic|touch|lm?|[a-z]{2}-[a-z]{2})\.)?(facebook|fb)\.com$/.test(hostname);
}

function matchPost(url: URL): PlatformLink | null {
  const link = toPostLink(url);
  if (!link) return null;
  return {
    kind: link.type === "video" ? "video" : "post",
    canonicalUrl: canonicalOf(link),
    fetch: (http) => fetchPost(http, link),
  };
}

function matchProfile({ pathname, searchParams }: URL): PlatformLink | null {
  const id =
    pathname === "/profile.php" ? searchParams.get("id") : pathname.match(numberedProfilePath)?.[1];
  if (id) return profileAt(withQuery(`${SITE}/profile.php`, { id }));
  const handle = pathname.match(namedProfilePath)?.[1]?.toLowerCase();
  return handle && !sitePages.test(handle) ? profileAt(`${SITE}/${handle}`, handle) : null;
}

function profileAt(canonicalUrl: string, handle?: string): PlatformLink {
  return profileLink({
    canonicalUrl,
    handle,
    fetch: (http) => profileFromTags(http, canonicalUrl),
  });
}

function fetchPost(http: Http, link: PostLink): Promise<Findings | null> {
  return firstFound(
    () => fromEmbed(http, link),
    () => fromPlayer(http, link),
    () => postFromTags(http, link),
  );
}

async function fetchPlugin(
  http: Http,
  name: "post" | "video",
  { address }: PostLink,
): Promise<string> {
  const response = await http.getText(
    withQuery(`${SITE}/plugins/${name}.php`, { href: address }),
    asApp,
  );
  return response.text;
}

async function fromEmbed(http: Http, link: PostLink): Promise<Findings | null> {
  const html = await fetchPlugin(http, "post", link);
  const post = postInEmbed(html, link);
  if (post || !html.includes("post is no longer available")) return post;
  // The embed says the same of a public post that may not be embedded.
  const rest = await firstFound(
    () => fromPlayer(http, link),
    () => postFromTags(http, link),
  );
  if (!rest) throw new Unavailable(reasons.deleted);
  return rest;
}

/** The player has a video's file but not its caption, which the tags may have. */
async function fromPlayer(http: Http, link: PostLink): Promise<Findings | null> {
  if (link.type !== "video") return null;
  const video = postInEmbed(await fetchPlugin(http, "video", link), link);
  if (!video) return null;
  const preview = await optional(postFromTags(http, link));
  if (!preview) return { ...video, error: video.error ?? NO_CAPTION };
  return { ...video, text: preview.text, counts: preview.counts };
}
