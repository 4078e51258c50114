import { withQuery } from "@/services/capture/reading";

export const SITE = "https://www.facebook.com";

export interface PostLink {
  type: "post" | "photo" | "video";
  id: string;
  /** The address in a form that the embed knows: no tracking, and no words before the id. */
  address: string;
}

const reelPath = /^\/reels?\/(\d+)/;
const videoPath = /^\/([^/]+)\/videos\/(?:[^/]+\/)?(\d+)\/?$/;
const watchPath = /^\/(?:watch(?:\/live)?|video\.php)\/?$/;
const postPath = /^\/((?:groups\/)?[^/]+)\/(?:posts|permalink)\/(?:[^/]+\/)?(\d+|pfbid\w+)\/?$/;
const photoPath = /^\/[^/]+\/photos\/(?:[^/]+\/)?(\d+)\/?$/;

function toVideoLink({ pathname, searchParams }: URL): PostLink | null {
  const reel = pathname.match(reelPath)?.[1];
  if (reel) return { type: "video", id: reel, address: `${SITE}/reel/${reel}/` };
  const [, owner, id] = pathname.match(videoPath) ?? [];
  if (id) return { type: "video", id, address: `${SITE}/${owner}/videos/${id}/` };
  const v = watchPath.test(pathname) && searchParams.get("v");
  return v ? { type: "video", id: v, address: withQuery(`${SITE}/watch/`, { v }) } : null;
}

function toStoryLink({ pathname, searchParams }: URL): PostLink | null {
  const [, owner, id] = pathname.match(postPath) ?? [];
  if (owner && id) {
    return { type: "post", id, address: `${SITE}/${owner.toLowerCase()}/posts/${id}` };
  }
  const story = searchParams.get("story_fbid");
  const author = searchParams.get("id");
  if (!story || !author) return null;
  const address = withQuery(`${SITE}/permalink.php`, { story_fbid: story, id: author });
  return { type: "post", id: story, address };
}

function toPhotoLink({ pathname, searchParams }: URL): PostLink | null {
  const fbid = pathname.match(photoPath)?.[1] ?? searchParams.get("fbid");
  if (fbid) return { type: "photo", id: fbid, address: withQuery(`${SITE}/photo.php`, { fbid }) };
  const set = pathname.startsWith("/media/set") && searchParams.get("set");
  return set ? { type: "photo", id: set, address: withQuery(`${SITE}/media/set/`, { set }) } : null;
}

export function toPostLink(url: URL): PostLink | null {
  return toVideoLink(url) ?? toStoryLink(url) ?? toPhotoLink(url);
}

/** One video is at once a reel, a page's video and an entry in Watch. */
export function canonicalOf({ type, id, address }: PostLink): string {
  return type === "video" ? withQuery(`${SITE}/watch/`, { v: id }) : address;
}
