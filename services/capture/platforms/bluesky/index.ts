import { type Findings, type Platform, Unavailable } from "@/services/capture/platforms/platform";
import {
  firstFound,
  getJson,
  isHost,
  list,
  reasons,
  segmentsOf,
  shape,
  shortLinkTo,
  text,
  webUrl,
  withQuery,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { postSchema, toFindings } from "./post";

const API = "https://public.api.bsky.app/xrpc";

const threadSchema = shape({ error: text, thread: shape({ post: postSchema }) });
const postsSchema = shape({ posts: list(postSchema) });
const profileSchema = shape({
  error: text,
  did: text,
  handle: text,
  displayName: text,
  description: text,
  avatar: webUrl,
  banner: webUrl,
});

const profileUrl = (actor: string) => `https://bsky.app/profile/${actor}`;

export const bluesky: Platform = {
  name: "Bluesky",
  wallTitle: /^Bluesky( Social)?$/,
  match(url) {
    if (isHost(url, "go.bsky.app")) return shortLinkTo(bluesky, "post", url);
    const [first, name, section, key] = segmentsOf(url);
    if (!isHost(url, "bsky.app") || first !== "profile" || !name) return null;

    const actor = name.toLowerCase().replaceAll("%3a", ":").replace(/^@/, "");
    if (section === "post" && key) {
      return {
        kind: "post",
        canonicalUrl: `${profileUrl(actor)}/post/${key}`,
        fetch: (http) => fetchPost(http, actor, key),
      };
    }
    if (section) return null;
    return {
      kind: "profile",
      canonicalUrl: profileUrl(actor),
      deepLink: `bluesky://profile/${actor}`,
      fetch: (http) => fetchProfile(http, actor),
    };
  },
};

function fetchPost(http: Http, actor: string, key: string): Promise<Findings | null> {
  const uri = `at://${actor}/app.bsky.feed.post/${key}`;
  return firstFound(
    () => fromThread(http, uri, key),
    () => fromPostList(http, uri, key),
  );
}

async function fromThread(http: Http, uri: string, key: string): Promise<Findings | null> {
  const query = { uri, depth: "0", parentHeight: "0" };
  const address = withQuery(`${API}/app.bsky.feed.getPostThread`, query);
  const answer = await getJson(http, address, threadSchema);
  if (answer?.error === "NotFound") throw new Unavailable(reasons.deleted);
  const post = answer?.thread?.post;
  return post?.uri?.endsWith(`/${key}`) ? toFindings(http, post) : null;
}

async function fromPostList(http: Http, uri: string, key: string): Promise<Findings | null> {
  const address = withQuery(`${API}/app.bsky.feed.getPosts`, { uris: uri });
  const answer = await getJson(http, address, postsSchema);
  const post = answer?.posts?.find((candidate) => candidate.uri?.endsWith(`/${key}`));
  return post ? toFindings(http, post) : null;
}

async function fetchProfile(http: Http, actor: string): Promise<Findings | null> {
  const address = withQuery(`${API}/app.bsky.actor.getProfile`, { actor });
  const profile = await getJson(http, address, profileSchema);
  if (profile?.error) throw new Unavailable(reasons.noProfile);
  if (!profile?.handle) return null;
  return {
    // Handles change, and a DID does not.
    canonicalUrl: profileUrl(profile.did ?? actor),
    authorName: profile.displayName,
    authorHandle: profile.handle,
    avatarUrl: profile.avatar,
    coverUrl: profile.banner,
    text: profile.description,
  };
}
