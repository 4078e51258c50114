import type { Platform, PlatformLink } from "@/services/capture/platforms/platform";
import {
  firstFound,
  isHost,
  profileLink,
  shortLinkTo,
  unescaped,
  wrappedLink,
} from "@/services/capture/reading";

import { fetchProfile, fromDesktop } from "./desktop";
import { fromMobile } from "./mobile";
import { SITE } from "./post";

const postPath = /^\/(?:status|detail|(\d+))\/(\d{16,}|[A-Za-z\d]{8,9})\/?$/;
const sharePath = /^\/share\/\d+,(\d+)\.html$/;
const numberedProfilePath = /^(?:\/u|\/profile)?\/(\d{5,})(?:\/profile)?\/?$/;
const namedProfilePath = /^\/(?:n\/([^/]+)|([a-z]\w{3,}))\/?$/i;
const sitePages =
  /^(home|login|logout|message|mygroups|newlogin|search|settings|signup|sinaurl|sorry)$/;

export const weibo: Platform = {
  name: "Weibo",
  wallTitle: /^(Sina Visitor System|新浪通行证|登录 - 微博|微博( ?[-–].*)?)$/,
  match(url) {
    if (isHost(url, "t.cn")) return shortLinkTo(weibo, "link", url);
    if (isHost(url, "mapp.api.weibo.cn")) return shortLinkTo(weibo, "post", url);
    if (isHost(url, "share.api.weibo.cn")) {
      return matchPost(url.searchParams.get("weibo_id") ?? url.pathname.match(sharePath)?.[1]);
    }
    if (!isHost(url, "weibo.com", "m.weibo.com", "weibo.cn", "m.weibo.cn")) return null;
    if (url.pathname === "/sinaurl") return wrappedLink(url, "u");
    if (url.pathname.startsWith("/tv/show/")) return matchPost(url.searchParams.get("mid"));
    const [, userId, id] = url.pathname.match(postPath) ?? [];
    return matchPost(id, userId) ?? matchProfile(url);
  },
};

/** A post has two ids. Each route answers with both, which settles the canonical address. */
function matchPost(id: string | null | undefined, userId?: string): PlatformLink | null {
  if (!id || /\W/.test(id)) return null;
  return {
    kind: "post",
    canonicalUrl: `${SITE}/${userId ?? "detail"}/${id}`,
    fetch: (http) =>
      firstFound(
        () => fromMobile(http, id),
        () => fromDesktop(http, id),
      ),
  };
}

function matchProfile({ pathname }: URL): PlatformLink | null {
  const uid = pathname.match(numberedProfilePath)?.[1];
  if (uid) {
    return profileLink({
      canonicalUrl: `${SITE}/u/${uid}`,
      deepLink: `sinaweibo://userinfo?uid=${uid}`,
      fetch: (http) => fetchProfile(http, { uid }),
    });
  }
  const [, displayName, custom] = pathname.match(namedProfilePath) ?? [];
  const handle = unescaped(displayName) ?? custom?.toLowerCase();
  if (!handle || sitePages.test(handle)) return null;
  return profileLink({
    canonicalUrl: displayName ? `${SITE}/n/${displayName}` : `${SITE}/${handle}`,
    handle,
    fetch: (http) => fetchProfile(http, { [displayName ? "screen_name" : "custom"]: handle }),
  });
}
