import {
  asGallery,
  asVideo,
  cookiesSetBy,
  count,
  date,
  firstFound,
  getJson,
  identifier,
  imageAt,
  isHost,
  jsonAfter,
  list,
  numeric,
  profileLink,
  type Read,
  read,
  reasons,
  secureUrl,
  shape,
  shortLinkTo,
  text,
  toSeconds,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { type Findings, type Platform, type PlatformLink, Unavailable } from "./platform";

const SITE = "https://www.douyin.com";
const SHARE_SITE = "https://www.iesdouyin.com";
const HOSTS = ["douyin.com", "m.douyin.com", "jingxuan.douyin.com", "iesdouyin.com"];

const postPath = /^(?:\/share|\/m)?\/(video|note|slides)\/(\d+)/;
const postInQuery = /[?&](?:modal_id|aweme_id)=(\d+)/;
const profilePath = /^(?:\/share)?\/user\/(?!self\b)([\w-]+)/;

/** Several hosts and formats of one file. */
const fileSchema = shape({ url_list: list(secureUrl), width: numeric, height: numeric });
const postSchema = shape({
  aweme_id: identifier,
  desc: text,
  create_time: date,
  author: shape({ nickname: text, unique_id: text, avatar_thumb: fileSchema }),
  // `play_count` is left out, because it is always zero.
  statistics: shape({ digg_count: count, comment_count: count, share_count: count }),
  images: list(fileSchema),
  video: shape({
    play_addr: fileSchema,
    cover: fileSchema,
    width: numeric,
    height: numeric,
    duration: numeric,
  }),
});
const slidesSchema = shape({ aweme_details: list(postSchema) });
const shareSchema = shape({ item_list: list(postSchema), filter_list: list(shape({})) });
const selectionSchema = shape({
  result: shape({
    title: text,
    abstract: text,
    cover_image_url: secureUrl,
    publish_time: date,
    media_user: shape({ screen_name: text, avatar_url: secureUrl }),
  }),
});
const playerSchema = shape({ data: shape({ video_title: text }) });

type Post = Read<typeof postSchema>;

export const douyin: Platform = {
  name: "Douyin",
  wallTitle: /^(抖音(-记录美好生活)?|验证码中间页|在抖音记录美好生活.*)$/,
  match(url) {
    if (isHost(url, "v.douyin.com", "jx.douyin.com")) return shortLinkTo(douyin, "video", url);
    return isHost(url, ...HOSTS) ? (matchPost(url) ?? matchProfile(url)) : null;
  },
};

const addressOf = (id: string, isVideo: boolean) => `${SITE}/${isVideo ? "video" : "note"}/${id}`;

function matchPost(url: URL): PlatformLink | null {
  const [, type = "video", idInPath] = url.pathname.match(postPath) ?? [];
  const id = url.search.match(postInQuery)?.[1] ?? idInPath;
  if (!id) return null;
  const isVideo = type === "video";
  return {
    kind: isVideo ? "video" : "post",
    canonicalUrl: addressOf(id, isVideo),
    fetch: (http) => fetchPost(http, id),
  };
}

function matchProfile(url: URL): PlatformLink | null {
  const id = url.pathname.match(profilePath)?.[1];
  if (!id) return null;
  return profileLink({
    canonicalUrl: `${SITE}/user/${url.search.match(/[?&]sec_uid=([\w-]+)/)?.[1] ?? id}`,
    deepLink: /^\d+$/.test(id) ? `snssdk1128://user/profile/${id}` : undefined,
    // Every source of a profile's data wants a signature, which leaves the page's metadata.
    fetch: async () => null,
  });
}

async function fetchPost(http: Http, id: string): Promise<Findings | null> {
  const slides = `${SHARE_SITE}/web/api/v2/aweme/slidesinfo/?aweme_ids=%5B${id}%5D`;
  const post = await firstFound(
    () => fromSlides(http, slides, id),
    // Photo posts are listed only for this source.
    () => fromSlides(http, `${slides}&request_source=200`, id),
    () => fromSharePage(http, id),
    () => fromSelection(http, id),
    () => fromPlayer(http, id),
  );
  // The player stands in whenever the file is not kept.
  const embedUrl = `https://open.douyin.com/player/video?vid=${id}&autoplay=0`;
  return post?.kind === "video" ? { ...post, embedUrl } : post;
}

async function fromSlides(http: Http, address: string, id: string): Promise<Findings | null> {
  return postAmong((await getJson(http, address, slidesSchema))?.aweme_details, id);
}

async function fromSharePage(http: Http, id: string): Promise<Findings | null> {
  const html = await fetchSharePage(http, `${SHARE_SITE}/share/video/${id}`);
  const share = read(shareSchema, jsonAfter(html, '"videoInfoRes"'));
  const post = postAmong(share?.item_list, id);
  if (!post && share?.filter_list?.length) throw new Unavailable(reasons.deleted);
  return post;
}

/** A first visit may get only a guest cookie, and the next one the post. */
async function fetchSharePage(http: Http, address: string): Promise<string> {
  const page = await http.getText(address);
  const headers = cookiesSetBy(page);
  if (page.text.includes('"videoInfoRes"') || !headers.Cookie) return page.text;
  return (await http.getText(page.url, { headers })).text;
}

function postAmong(posts: Post[] | undefined, id: string): Findings | null {
  const post = posts?.find((each) => each.aweme_id === id);
  if (!post) return null;
  const { author, statistics: counts } = post;
  const contents = contentsOf(post);
  return {
    canonicalUrl: addressOf(id, contents.kind === "video"),
    text: post.desc,
    authorName: author?.nickname,
    authorHandle: author?.unique_id,
    avatarUrl: author?.avatar_thumb?.url_list?.[0],
    postedAt: post.create_time,
    counts: {
      likes: counts?.digg_count,
      replies: counts?.comment_count,
      reposts: counts?.share_count,
    },
    ...contents,
  };
}

/** A photo post has a `video` too, which is only its background music. */
function contentsOf({ images, video = {} }: Post): Findings {
  if (images?.length) {
    return asGallery(images, ({ url_list, ...size }) => imageAt(url_list?.[0], size));
  }
  const { play_addr: file, cover, duration, ...size } = video;
  return asVideo(file?.url_list?.[0], {
    ...size,
    posterUrl: cover?.url_list?.[0],
    durationSec: toSeconds(duration),
  });
}

/** Douyin's site of selected videos has details, but no file. */
async function fromSelection(http: Http, id: string): Promise<Findings | null> {
  const page = await http.getText(`https://jingxuan.douyin.com/m/video/${id}`);
  const video = read(selectionSchema, jsonAfter(page.text, '"videoData"'))?.result;
  if (!video?.title) return null;
  return {
    title: video.title,
    text: video.abstract,
    authorName: video.media_user?.screen_name,
    avatarUrl: video.media_user?.avatar_url,
    postedAt: video.publish_time,
    ...asVideo(undefined, { posterUrl: video.cover_image_url }),
  };
}

async function fromPlayer(http: Http, id: string): Promise<Findings | null> {
  const address = `https://open.douyin.com/api/douyin/v1/video/get_iframe_by_video?video_id=${id}`;
  const caption = (await getJson(http, address, playerSchema))?.data?.video_title;
  return caption ? { text: caption, ...asVideo(undefined) } : null;
}
