import { parseWebUrl } from "@/lib/links";
import type { RemoteMedia } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  type Field,
  getJson,
  imageAt,
  isWithin,
  list,
  numeric,
  optional,
  parseFragment,
  proseOf,
  type Read,
  read,
  secureUrl,
  selectAll,
  shape,
  text,
  videoAt,
  webUrl,
  withQuery,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { hasId, type Post, statusFields, toFindings } from "./post";

const MOBILE = "https://m.weibo.cn";
const READ_MORE = "全文";
const WEB_LINK = "网页链接";

const pictureSchema = shape({
  url: secureUrl,
  type: text,
  videoSrc: secureUrl,
  large: shape({ url: secureUrl, geo: shape({ width: numeric, height: numeric }) }),
});
const fields = {
  ...statusFields,
  text,
  pics: list(pictureSchema),
  page_info: shape({
    type: text,
    page_pic: shape({ url: secureUrl }),
    urls: shape({ mp4_720p_mp4: secureUrl, mp4_hd_mp4: secureUrl, mp4_ld_mp4: secureUrl }),
    media_info: shape({ stream_url: secureUrl, duration: numeric }),
  }),
};
const statusSchema = shape(fields);
const showSchema = shape({ data: shape({ ...fields, retweeted_status: statusSchema }) });
const longTextSchema = shape({ data: shape({ longTextContent: text }) });

type Status = Read<typeof statusSchema>;

function ask<T>(http: Http, route: string, id: string, schema: Field<T>): Promise<T | undefined> {
  const headers = {
    Referer: `${MOBILE}/detail/${encodeURIComponent(id)}`,
    "X-Requested-With": "XMLHttpRequest",
    "MWeibo-Pwa": "1",
  };
  return getJson(http, withQuery(`${MOBILE}/statuses/${route}`, { id }), schema, { headers });
}

export async function fromMobile(http: Http, id: string): Promise<Findings | null> {
  const status = (await ask(http, "show", id, showSchema))?.data;
  if (!status || !hasId(status, id)) return null;
  const quoted = status.retweeted_status;
  return toFindings(await toPost(http, status), quoted && (await toPost(http, quoted)));
}

async function toPost(http: Http, status: Status): Promise<Post> {
  const longText = await fetchLongText(http, status);
  const hasVideo = status.page_info?.type === "video";
  const pictures = status.pics?.flatMap(toMedia) ?? [];
  // A post of photos and videos lists its videos among the pictures.
  const isListed = pictures.some(({ type }) => type === "video");
  const video = hasVideo && !isListed ? videoOf(status) : [];
  return {
    status,
    ...readText(longText ?? status.text),
    media: [...pictures, ...video],
    isTextCut: status.isLongText === true && !longText,
    lacksVideo: hasVideo && !isListed && video.length === 0,
  };
}

async function fetchLongText(http: Http, { isLongText, mid }: Status): Promise<string | undefined> {
  if (!isLongText || !mid) return undefined;
  return (await optional(ask(http, "extend", mid, longTextSchema)))?.data?.longTextContent;
}

function readText(html: string | undefined) {
  const body = parseFragment(html);
  for (const emoji of selectAll(body, "img")) emoji.replaceWith(emoji.getAttribute("alt") ?? "");
  for (const anchor of selectAll(body, "a")) {
    const target = outsideTarget(anchor);
    anchor.setAttribute("href", target ?? "");
    if (anchor.textContent === READ_MORE) anchor.remove();
    if (anchor.textContent === WEB_LINK && target) anchor.textContent = ` ${target} `;
  }
  return proseOf(body);
}

/** Undefined for Weibo's own links to people, topics and places. */
function outsideTarget(anchor: Element): string | undefined {
  const url = parseWebUrl(anchor.getAttribute("href") ?? "");
  if (url?.pathname === "/sinaurl") return read(webUrl, url.searchParams.get("u"));
  const isOwn = url && isWithin(url, "weibo.cn", "weibo.com") && anchor.textContent !== WEB_LINK;
  return isOwn ? undefined : url?.href;
}

function toMedia({ url, large, type, videoSrc }: Read<typeof pictureSchema>): RemoteMedia[] {
  const picture = large?.url ?? url;
  return type === "video" && videoSrc
    ? videoAt(videoSrc, { posterUrl: picture })
    : imageAt(picture, large?.geo);
}

function videoOf({ page_info: card = {} }: Status): RemoteMedia[] {
  const { urls, media_info: info } = card;
  const file = urls?.mp4_720p_mp4 ?? urls?.mp4_hd_mp4 ?? urls?.mp4_ld_mp4 ?? info?.stream_url;
  return videoAt(file, { posterUrl: card.page_pic?.url, durationSec: info?.duration });
}
