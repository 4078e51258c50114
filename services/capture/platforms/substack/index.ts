import type { Findings, Platform, PlatformLink } from "@/services/capture/platforms/platform";
import { getJson, isWithin, shape, text, webUrl } from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { fetchNote } from "./note";
import { fetchPost, fetchPostById } from "./post";

const SITE = "https://substack.com";
const postPath = /^(?:\/pub\/([\w-]+))?\/p\/([^/]+)(?:\/comments|\/comment\/\d+)?\/?$/;

const profileSchema = shape({ name: text, handle: text, bio: text, photo_url: webUrl });

export const substack: Platform = {
  name: "Substack",
  wallTitle: /^((Home|Sign in|Not Found)\W+)?Substack$|^Sign in to Substack$/,
  match(url) {
    const isSubstack = isWithin(url, "substack.com");
    const [, publication, slug] = url.pathname.match(postPath) ?? [];
    if (!slug) {
      return isSubstack ? (matchPostById(url) ?? matchNote(url) ?? matchProfile(url)) : null;
    }

    const origin = isSubstack
      ? `https://${publication ? `${publication}.substack.com` : url.host}`
      : url.origin;
    return {
      kind: "article",
      // Publications may have a domain of their own.
      isTentative: !isSubstack,
      canonicalUrl: `${origin}/p/${slug}`,
      fetch: (http) => fetchPost(http, origin, slug),
    };
  },
};

function matchPostById({ pathname, searchParams }: URL): PlatformLink | null {
  const inPath = pathname.match(/^\/(?:home\/post|inbox\/post|@[^/]+)\/(?:p-)?(\d+)\/?$/)?.[1];
  const id =
    pathname === "/app-link/post" ? searchParams.get("post_id")?.match(/^\d+$/)?.[0] : inPath;
  if (!id) return null;
  const canonicalUrl = `${SITE}/home/post/p-${id}`;
  return { kind: "article", canonicalUrl, fetch: (http) => fetchPostById(http, canonicalUrl, id) };
}

function matchNote({ pathname }: URL): PlatformLink | null {
  const id = pathname.match(/\/note\/c-(\d+)/)?.[1];
  if (!id) return null;
  return {
    kind: "post",
    canonicalUrl: `${SITE}/note/c-${id}`,
    fetch: (http) => fetchNote(http, SITE + pathname, id),
  };
}

function matchProfile({ pathname }: URL): PlatformLink | null {
  const handle = pathname.match(/^\/@([\w.-]+)(?:\/notes|\/posts)?\/?$/)?.[1]?.toLowerCase();
  if (!handle) return null;
  return {
    kind: "profile",
    canonicalUrl: `${SITE}/@${handle}`,
    fetch: (http) => fetchProfile(http, handle),
  };
}

async function fetchProfile(http: Http, handle: string): Promise<Findings | null> {
  const profile = await getJson(
    http,
    `${SITE}/api/v1/user/${handle}/public_profile`,
    profileSchema,
  );
  if (!profile?.name && !profile?.handle) return null;
  return {
    authorName: profile.name,
    authorHandle: profile.handle ?? handle,
    avatarUrl: profile.photo_url,
    text: profile.bio,
  };
}
