import type { RemoteMedia } from "@/services/capture/capture";
import { type Findings, Unavailable } from "@/services/capture/platforms/platform";
import {
  asBrowser,
  asGallery,
  asVideo,
  cookiesSetBy,
  date,
  flag,
  identifier,
  imageAt,
  isAnother,
  jsonScripts,
  list,
  numeric,
  type Read,
  read,
  reasons,
  shape,
  text,
  throwIfRefused,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { addressOf, countsOf, dateOf, mediaHeaders, statsFields } from "./post";

const refusals = {
  10204: reasons.deleted,
  10216: reasons.deleted,
  10221: reasons.noProfile,
  10222: reasons.needsLogin,
};

const userSchema = shape({
  id: identifier,
  nickname: text,
  uniqueId: text,
  signature: text,
  avatarLarger: webUrl,
  avatarThumb: webUrl,
});
const photoSchema = shape({
  imageURL: shape({ urlList: list(webUrl) }),
  imageWidth: numeric,
  imageHeight: numeric,
});
const postSchema = shape({
  id: identifier,
  desc: text,
  contents: list(shape({ desc: text })),
  createTime: date,
  isContentClassified: flag,
  author: userSchema,
  stats: shape(statsFields),
  video: shape({
    playAddr: webUrl,
    cover: webUrl,
    originCover: webUrl,
    width: numeric,
    height: numeric,
    duration: numeric,
  }),
  imagePost: shape({ title: text, images: list(photoSchema) }),
});
const detailSchema = shape({ statusCode: numeric, itemInfo: shape({ itemStruct: postSchema }) });
const pageSchema = shape({
  __DEFAULT_SCOPE__: shape({
    "webapp.video-detail": detailSchema,
    "webapp.reflow.video.detail": detailSchema,
    "webapp.user-detail": shape({ statusCode: numeric, userInfo: shape({ user: userSchema }) }),
  }),
});

type Post = Read<typeof postSchema>;

function dataIn(html: string) {
  const [data] = jsonScripts(html, "__UNIVERSAL_DATA_FOR_REHYDRATION__");
  return read(pageSchema, data)?.__DEFAULT_SCOPE__ ?? {};
}

export async function postFromPage(
  http: Http,
  id: string,
  handle?: string,
): Promise<Findings | null> {
  // A photo post's data is also served only at "/video/".
  const page = await http.getText(addressOf(handle, "video", id), asBrowser);
  const data = dataIn(page.text);
  const detail = data["webapp.video-detail"] ?? data["webapp.reflow.video.detail"];
  const post = detail?.itemInfo?.itemStruct;
  throwIfRefused(detail?.statusCode, refusals);
  if (post?.isContentClassified && !post.author) throw new Unavailable(reasons.needsLogin);
  if (!(post?.author || post?.video) || isAnother(post.id, id)) return null;

  return {
    canonicalUrl: addressOf(post.author?.uniqueId, post.imagePost ? "photo" : "video", id),
    title: post.imagePost?.title,
    text: captionOf(post),
    ...authorOf(post.author),
    postedAt: post.createTime ?? dateOf(id),
    counts: countsOf(post.stats),
    ...contentsOf(post),
    // The video is served only to the visitor who was served the page.
    mediaHeaders: { ...mediaHeaders, ...cookiesSetBy(page) },
  };
}

/** `desc` has the same words, but on one line. */
function captionOf({ contents = [], desc }: Post): string | undefined {
  const lines = contents.map((line) => line.desc ?? "");
  return lines.join("\n").trim() || desc;
}

function authorOf(user: Read<typeof userSchema> = {}): Findings {
  return {
    authorName: user.nickname,
    authorHandle: user.uniqueId,
    avatarUrl: user.avatarLarger ?? user.avatarThumb,
  };
}

function contentsOf({ imagePost, video = {} }: Post): Findings {
  if (imagePost) return asGallery(imagePost.images, toPhoto);
  const { playAddr, cover, originCover, width, height, duration } = video;
  return asVideo(playAddr, {
    posterUrl: cover ?? originCover,
    width,
    height,
    durationSec: duration,
  });
}

function toPhoto({ imageURL, imageWidth, imageHeight }: Read<typeof photoSchema>): RemoteMedia[] {
  return imageAt(imageURL?.urlList?.[0], { width: imageWidth, height: imageHeight });
}

export async function profileFromPage(http: Http, address: string): Promise<Findings | null> {
  const page = await http.getText(address, asBrowser);
  const detail = dataIn(page.text)["webapp.user-detail"];
  const user = detail?.userInfo?.user;
  // A private account is refused too, but still shows who it is.
  if (!user?.uniqueId) {
    throwIfRefused(detail?.statusCode, refusals);
    return null;
  }
  const deepLink = user.id && `snssdk1233://user/profile/${encodeURIComponent(user.id)}`;
  return { ...authorOf(user), text: user.signature, deepLink };
}
