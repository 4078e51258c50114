import type { Findings } from "@/services/capture/platforms/platform";
import {
  asBrowser,
  asGallery,
  asVideo,
  date,
  identifier,
  imageAt,
  isAnother,
  jsonScripts,
  list,
  numeric,
  type Read,
  read,
  shape,
  text,
  valuesOf,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { addressOf, countsOf, dateOf, mediaHeaders, SITE, statsFields } from "./post";

/** Several hosts of one file. */
const mirrors = list(webUrl);

const postSchema = shape({
  itemInfos: shape({
    ...statsFields,
    id: identifier,
    text,
    createTime: date,
    covers: mirrors,
    coversOrigin: mirrors,
    video: shape({
      urls: mirrors,
      videoMeta: shape({ width: numeric, height: numeric, duration: numeric }),
    }),
  }),
  authorInfos: shape({ nickName: text, uniqueId: text, covers: mirrors }),
  imagePostInfo: shape({
    displayImages: list(shape({ urlList: mirrors, width: numeric, height: numeric })),
  }),
});
const stateSchema = shape({ source: shape({ data: valuesOf(shape({ videoData: postSchema })) }) });

export async function fromEmbed(http: Http, id: string): Promise<Findings | null> {
  const page = await http.getText(`${SITE}/embed/v2/${id}`, asBrowser);
  const state = read(stateSchema, jsonScripts(page.text, "__FRONTITY_CONNECT_STATE__")[0]);
  const post = state?.source?.data?.find((route) => route.videoData)?.videoData;
  if (!post?.itemInfos || isAnother(post.itemInfos.id, id)) return null;

  const { itemInfos: item, authorInfos: author, imagePostInfo } = post;
  return {
    canonicalUrl: addressOf(author?.uniqueId, imagePostInfo ? "photo" : "video", id),
    text: item.text,
    authorName: author?.nickName,
    authorHandle: author?.uniqueId,
    avatarUrl: author?.covers?.[0],
    postedAt: item.createTime ?? dateOf(id),
    counts: countsOf(item),
    ...contentsOf(post),
    mediaHeaders,
  };
}

function contentsOf({ itemInfos: item, imagePostInfo }: Read<typeof postSchema>): Findings {
  if (imagePostInfo) {
    return asGallery(imagePostInfo.displayImages, ({ urlList, ...size }) =>
      imageAt(urlList?.[0], size),
    );
  }
  const { duration, ...size } = item?.video?.videoMeta ?? {};
  const posterUrl = item?.coversOrigin?.[0] ?? item?.covers?.[0];
  return asVideo(item?.video?.urls?.[0], { ...size, posterUrl, durationSec: duration });
}
