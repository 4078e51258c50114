import type { Platform, PlatformLink } from "@/services/capture/platforms/platform";
import { firstFound, isHost, shortLinkTo } from "@/services/capture/reading";

import { fromLegacyApi } from "./legacyApi";
import { postFromPage, profileFromPage } from "./page";

const dashboardPath = /^(?:\/blog(?:\/view)?)?\/([a-z\d-]+)(?:\/(\d+)(?:\/.*)?|\/)?$/i;
const blogPostPath = /^\/(?:post|image)\/(\d+)/;
/** Other sites have "/post/12" too, but few have ids this long. */
const customDomainPath = /^\/post\/(\d{9,})(?:\/|$)/;
const ownPages =
  /^(dashboard|explore|search|tagged|settings|login|register|likes|following|inbox|new|communities|policy|about|apps)$/;

export const tumblr: Platform = {
  name: "Tumblr",
  wallTitle: /^(Tumblr|(Log in|Sign up|Not found)\W+Tumblr|Checking your browser.*)$/i,
  match(url) {
    if (isHost(url, "tmblr.co", "at.tumblr.com")) return shortLinkTo(tumblr, "post", url);

    if (isHost(url, "tumblr.com")) {
      const [, blog, id] = url.pathname.toLowerCase().match(dashboardPath) ?? [];
      if (!blog || ownPages.test(blog)) return null;
      return id ? postLink(blog, id) : blogLink(blog);
    }

    const blog = url.hostname.match(/^([a-z\d-]+)\.tumblr\.com$/)?.[1];
    if (!blog) return matchCustomDomain(url);
    const id = url.pathname.match(blogPostPath)?.[1];
    if (id) return postLink(blog, id);
    return url.pathname === "/" ? blogLink(blog) : null;
  },
};

function postLink(blog: string, id: string): PlatformLink {
  const canonicalUrl = `https://www.tumblr.com/${blog}/${id}`;
  return {
    kind: "post",
    canonicalUrl,
    fetch: (http) =>
      firstFound(
        () => postFromPage(http, canonicalUrl, id),
        () => fromLegacyApi(http, `https://${blog}.tumblr.com`, id),
      ),
  };
}

function blogLink(blog: string): PlatformLink {
  const canonicalUrl = `https://www.tumblr.com/${blog}`;
  return {
    kind: "profile",
    canonicalUrl,
    deepLink: `tumblr://x-callback-url/blog?blogName=${blog}`,
    fetch: (http) => profileFromPage(http, canonicalUrl, blog),
  };
}

function matchCustomDomain({ origin, pathname }: URL): PlatformLink | null {
  const id = pathname.match(customDomainPath)?.[1];
  if (!id) return null;
  return {
    kind: "post",
    isTentative: true,
    canonicalUrl: `${origin}/post/${id}`,
    fetch: (http) => fromLegacyApi(http, origin, id),
  };
}
