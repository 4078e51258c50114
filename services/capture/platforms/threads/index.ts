import type { Findings, Platform } from "@/services/capture/platforms/platform";
import {
  asBrowser,
  findDeep,
  firstFound,
  isHost,
  jsonScripts,
  list,
  read,
  shape,
  shortLinkTo,
  text,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { fromEmbed } from "./embed";
import { fromPage } from "./page";
import { postFromTags, profileFromTags } from "./tags";

const SITE = "https://www.threads.com";
const postPath = /^\/(?:@([\w.]+)\/post|t)\/([\w-]+)/;
const profilePath = /^\/@([\w.]+)(?:\/(?:replies|media|reposts))?\/?$/;

const userSchema = shape({
  username: text,
  full_name: text,
  biography: text,
  profile_pic_url: webUrl,
  hd_profile_pic_versions: list(shape({ url: webUrl })),
});

export const threads: Platform = {
  name: "Threads",
  wallTitle: /^Threads( • Log in)?$/,
  match(url) {
    if (!isHost(url, "threads.com", "threads.net")) return null;
    const path = url.pathname.replace("%40", "@");
    if (path.startsWith("/share/")) return shortLinkTo(threads, "post", url);

    const [, author, code] = path.match(postPath) ?? [];
    if (code) {
      return {
        kind: "post",
        // Some links name no author, so the author is taken from the post once that is read.
        canonicalUrl: postUrl(code),
        fetch: (http) => fetchPost(http, postUrl(code, author), code),
      };
    }

    const handle = path.match(profilePath)?.[1]?.toLowerCase();
    if (!handle) return null;
    const address = `${SITE}/@${handle}`;
    return {
      kind: "profile",
      canonicalUrl: address,
      deepLink: `barcelona://user?username=${handle}`,
      fetch: (http) =>
        firstFound(
          () => profileFromPage(http, address, handle),
          () => profileFromTags(http, address),
        ),
    };
  },
};

function postUrl(code: string, author?: string): string {
  return author ? `${SITE}/@${author.toLowerCase()}/post/${code}` : `${SITE}/t/${code}`;
}

async function fetchPost(http: Http, address: string, code: string): Promise<Findings | null> {
  const post = await firstFound(
    () => fromPage(http, address, code),
    () => fromEmbed(http, address, code),
    () => postFromTags(http, address, code),
  );
  return post && { ...post, canonicalUrl: postUrl(code, post.authorHandle) };
}

async function profileFromPage(
  http: Http,
  address: string,
  handle: string,
): Promise<Findings | null> {
  const page = await http.getText(address, asBrowser);
  const found = findDeep(
    jsonScripts(page.text, "data-sjs"),
    (candidate) => candidate.username === handle && "biography" in candidate,
  );
  const user = read(userSchema, found);
  if (!user) return null;
  return {
    authorName: user.full_name,
    authorHandle: user.username,
    avatarUrl: user.hd_profile_pic_versions?.at(-1)?.url ?? user.profile_pic_url,
    text: user.biography,
  };
}
