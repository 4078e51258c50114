import {
  type Findings,
  type Platform,
  type PlatformLink,
  Unavailable,
} from "@/services/capture/platforms/platform";
import { shortcodeDate } from "@/services/capture/platforms/shortcodeDate";
import {
  asApp,
  firstFound,
  isHost,
  optional,
  profileLink,
  reasons,
  shortLinkTo,
  wrappedLink,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { fetchEmbed, isBroken, postInEmbed, profileFromEmbed } from "./embed";
import { postFromTags, profileFromTags } from "./tags";

const SITE = "https://www.instagram.com";
const mediaHeaders = { Referer: `${SITE}/` };
const STORY = "Stories are only shown to people who are logged in.";
/** A private account's links have a key after the post's own code. */
const LONGEST_CODE = 11;

const postPath = /^(?:\/[\w.]+)?\/(p|reels?|tv)\/(?!audio(?:\/|$))([\w-]+)/;
const storyPath = /^\/stories\/(?!highlights\/)([\w.]+)(\/\d+)?/;
const profilePath = /^(?:\/_u)?\/([\w.]+)(?:\/(?:embed|profilecard|reels|tagged))?\/?$/;
const sitePages =
  /^(about|accounts|challenge|developer|direct|explore|legal|p|reels?|stories|tv|web)$/;

export const instagram: Platform = {
  name: "Instagram",
  wallTitle: /^(Log ?in|Sign up|Page not found) • Instagram$/i,
  match(url) {
    if (isHost(url, "l.instagram.com")) return wrappedLink(url, "u");
    if (!isHost(url, "instagram.com", "m.instagram.com", "instagr.am")) return null;
    // The code in a share link is not the post's.
    if (url.pathname.startsWith("/share/")) return shortLinkTo(instagram, "post", url, asApp);
    return matchPost(url) ?? matchStory(url) ?? matchProfile(url);
  },
};

function matchPost(url: URL): PlatformLink | null {
  const [, type, code] = url.pathname.match(postPath) ?? [];
  if (!code) return null;
  const canonicalUrl = `${SITE}/p/${code}/`;
  return {
    kind: type === "p" ? "post" : "video",
    canonicalUrl,
    fetch: (http) => fetchPost(http, canonicalUrl, code),
  };
}

function matchStory(url: URL): PlatformLink | null {
  const [, handle, id = ""] = url.pathname.toLowerCase().match(storyPath) ?? [];
  if (!handle) return null;
  return {
    kind: "post",
    canonicalUrl: `${SITE}/stories/${handle}${id}/`,
    fetch: (http) => fetchStory(http, handle),
  };
}

function matchProfile(url: URL): PlatformLink | null {
  const handle = url.pathname.match(profilePath)?.[1]?.toLowerCase();
  if (!handle || sitePages.test(handle)) return null;
  return profileLink({
    canonicalUrl: `${SITE}/${handle}/`,
    handle,
    deepLink: `instagram://user?username=${handle}`,
    fetch: (http) => fetchProfile(http, handle),
  });
}

async function fetchPost(http: Http, address: string, code: string): Promise<Findings | null> {
  const post = await firstFound(
    () => fromEmbed(http, address, code),
    () => postFromTags(http, address, code),
  );
  return post && { ...post, postedAt: shortcodeDate(code.slice(0, LONGEST_CODE)), mediaHeaders };
}

async function fromEmbed(http: Http, address: string, code: string): Promise<Findings | null> {
  const embed = await fetchEmbed(http, address);
  if (isBroken(embed)) {
    // A post that only forbids embedding still has its tags.
    const preview = await postFromTags(http, address, code);
    if (!preview) throw new Unavailable(reasons.deleted);
    return preview;
  }
  const post = postInEmbed(embed, code);
  if (!post || post.authorName) return post;
  // The embed lacks the author's name. If the page that has it is walled, only the name is lost.
  const preview = await postFromTags(http, address, code).catch(() => null);
  return { ...post, authorName: preview?.authorName };
}

async function fetchStory(http: Http, handle: string): Promise<Findings> {
  const author = await optional(profileFromEmbed(http, `${SITE}/${handle}/`));
  return { ...author, authorHandle: handle, mediaHeaders, error: STORY };
}

async function fetchProfile(http: Http, handle: string): Promise<Findings | null> {
  const address = `${SITE}/${handle}/`;
  const profile = await firstFound(
    () => profileFromTags(http, address),
    () => profileFromEmbed(http, address),
  );
  return profile && { ...profile, mediaHeaders };
}
