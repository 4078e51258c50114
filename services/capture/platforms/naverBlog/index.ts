import { parseDate } from "@/lib/parseDate";
import type { Findings, Platform, PlatformLink } from "@/services/capture/platforms/platform";
import {
  fetchProfileTags,
  firstFound,
  isHost,
  metaTag,
  parseMarkup,
  profileInTags,
  profileLink,
  read,
  secureUrl,
  shortLinkTo,
  textAt,
  withQuery,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { readBody } from "./body";

const SITE = "https://blog.naver.com";
const MOBILE_SITE = "https://m.blog.naver.com";
const KOREAN_TIME = "+0900";
const MINUTE_MS = 60_000;

/** The containers of Naver's editors, from the newest to the oldest. */
const BODIES = [
  ".se-main-container",
  ".se_component_wrap.sect_dsc",
  ".se_component_wrap",
  "#postViewArea",
  "#viewTypeSelector",
];

const blogPath = /^\/([\w-]+)(?:\/(\d+))?\/?$/;

export const naverBlog: Platform = {
  name: "Naver Blog",
  wallTitle: /^네이버 (블로그|: 로그인)$/,
  match(url) {
    if (isHost(url, "naver.me")) return shortLinkTo(naverBlog, "link", url);
    if (!isHost(url, "blog.naver.com", "m.blog.naver.com")) return null;
    const [, blogInPath, postInPath] = url.pathname.match(blogPath) ?? [];
    const blogId = (blogInPath ?? url.search.match(/[?&]blogId=([\w-]+)/)?.[1])?.toLowerCase();
    const logNo = postInPath ?? url.search.match(/[?&]logNo=(\d+)/)?.[1];
    if (!blogId) return null;
    return logNo ? postLink(blogId, logNo) : blogLink(blogId);
  },
};

/** The canonical address is only a frame around the post, so it is never the one that is read. */
function postLink(blogId: string, logNo: string): PlatformLink {
  const addresses = [
    `${MOBILE_SITE}/${blogId}/${logNo}`,
    withQuery(`${SITE}/PostView.naver`, { blogId, logNo }),
  ];
  return {
    kind: "article",
    canonicalUrl: `${SITE}/${blogId}/${logNo}`,
    async fetch(http) {
      const post = await firstFound(
        ...addresses.map((address) => () => fromPage(http, address, logNo)),
      );
      return post && { ...post, authorHandle: blogId };
    },
  };
}

function blogLink(blogId: string): PlatformLink {
  return profileLink({
    canonicalUrl: `${SITE}/${blogId}`,
    handle: blogId,
    fetch: async (http) =>
      profileInTags(
        await fetchProfileTags(http, `${MOBILE_SITE}/${blogId}`),
        /^(.+) : 네이버 블로그$/,
      ),
  });
}

async function fromPage(http: Http, address: string, logNo: string): Promise<Findings | null> {
  const response = await http.getText(address);
  const page = parseMarkup(response.text);
  const body = BODIES.map((selector) => page.querySelector(selector)).find(Boolean);
  // A post that is gone can be answered with the blog's newest one.
  if (!body || metaTag(page, "og:url")?.includes(logNo) === false) return null;
  const contents = await readBody(http, body, response.url);
  if (!contents.text && !contents.media?.length) return null;
  return {
    title: metaTag(page, "og:title"),
    authorName: metaTag(page, "naverblog:nickname"),
    avatarUrl: read(secureUrl, metaTag(page, "naverblog:profile_image")),
    coverUrl: read(secureUrl, metaTag(page, "og:image")),
    postedAt: readDate(textAt(page, ".blog_date, .se_publishDate, .se_date, ._postAddDate")),
    page: { url: response.url, html: response.text },
    ...contents,
  };
}

/** A new post says "방금 전" (just now), "3분 전" (minutes ago) or "2시간 전" (hours ago). */
function readDate(written = ""): number | undefined {
  const [isRelative, hours = 0, minutes = 0] =
    written.match(/^(?:방금|(\d+)시간|(\d+)분) 전/) ?? [];
  if (!isRelative) return parseDate(written, KOREAN_TIME);
  return Date.now() - (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}
