import {
  asBrowser,
  count,
  date,
  firstFound,
  getJson,
  identifier,
  isAnother,
  isHost,
  jsonAfter,
  list,
  numeric,
  parseDuration,
  profileLink,
  type Read,
  read,
  reasons,
  secureUrl,
  shape,
  shortLinkTo,
  text,
  throwIfRefused,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import type { Findings, Platform, PlatformLink } from "./platform";

const SITE = "https://www.bilibili.com";
const API = "https://api.bilibili.com/x/web-interface";
const fromSite = { headers: { ...asBrowser.headers, Referer: `${SITE}/` } };

const videoId = /(?:\/video\/|[?&]bvid=|^\/)(BV[A-Za-z\d]{10}|av\d+)(?:[/?&]|$)/;
const refusals: Record<number, string> = {
  [-404]: reasons.videoGone,
  [-403]: reasons.needsLogin,
  62002: reasons.videoGone,
};

interface VideoLink {
  /** "BV…" or the older "av…". */
  id: string;
  /** A video can have several parts, counted from 1. */
  part: number;
}

const ownerSchema = shape({ name: text, face: secureUrl, sign: text });
const videoSchema = shape({
  bvid: text,
  aid: identifier,
  title: text,
  desc: text,
  pic: secureUrl,
  pubdate: date,
  duration: numeric,
  owner: ownerSchema,
  stat: shape({ view: count, like: count, reply: count, share: count }),
  pages: list(shape({ page: numeric, part: text, duration: numeric })),
});
const viewSchema = shape({ code: numeric, data: videoSchema });
const stateSchema = shape({
  videoData: videoSchema,
  upData: ownerSchema,
  error: shape({ trueCode: numeric }),
});
const cardSchema = shape({ data: shape({ card: ownerSchema }) });

export const bilibili: Platform = {
  name: "Bilibili",
  wallTitle: /^(出错啦|验证码|视频去哪了呢|哔哩哔哩 \()/,
  match(url) {
    if (isHost(url, "b23.tv", "bili2233.cn")) return shortLinkTo(bilibili, "video", url);
    if (isHost(url, "space.bilibili.com")) return matchProfile(url.pathname.match(/^\/(\d+)/)?.[1]);
    if (!isHost(url, "bilibili.com", "m.bilibili.com")) return null;
    return matchVideo(url) ?? matchProfile(url.pathname.match(/^\/space\/(\d+)/)?.[1]);
  },
};

function matchVideo(url: URL): PlatformLink | null {
  const id = (url.pathname + url.search).match(videoId)?.[1];
  if (!id) return null;
  const link = { id, part: Number(url.searchParams.get("p")) || 1 };
  const start = parseDuration(url.searchParams.get("t") ?? undefined);
  const player = `https://player.bilibili.com/player.html?${idParameter(id)}&p=${link.part}&danmaku=0`;
  return {
    kind: "video",
    canonicalUrl: addressOf(link),
    embedUrl: start ? `${player}&t=${Math.floor(start)}` : player,
    fetch: (http) =>
      firstFound(
        () => fromApi(http, link),
        () => fromPage(http, link),
      ),
  };
}

function matchProfile(id: string | undefined): PlatformLink | null {
  if (!id) return null;
  return profileLink({
    canonicalUrl: `https://space.bilibili.com/${id}`,
    deepLink: `bilibili://space/${id}`,
    fetch: (http) => fetchProfile(http, id),
  });
}

const idParameter = (id: string) => (id.startsWith("av") ? `aid=${id.slice(2)}` : `bvid=${id}`);
const addressOf = ({ id, part }: VideoLink) => `${SITE}/video/${id}${part > 1 ? `?p=${part}` : ""}`;

async function fromApi(http: Http, link: VideoLink): Promise<Findings | null> {
  const view = await getJson(http, `${API}/view?${idParameter(link.id)}`, viewSchema, fromSite);
  throwIfRefused(view?.code, refusals);
  return toFindings(view?.data ?? {}, link);
}

async function fromPage(http: Http, link: VideoLink): Promise<Findings | null> {
  const page = await http.getText(addressOf(link), fromSite);
  const state = read(stateSchema, jsonAfter(page.text, "window.__INITIAL_STATE__"));
  throwIfRefused(state?.error?.trueCode, refusals);
  return toFindings({ owner: state?.upData, ...state?.videoData }, link);
}

function toFindings(video: Read<typeof videoSchema>, link: VideoLink): Findings | null {
  const { bvid, aid, title, stat, pages = [] } = video;
  const id = link.id.startsWith("av") ? aid && `av${aid}` : bvid;
  if (!title || isAnother(id, link.id)) return null;
  const part = pages.length > 1 ? pages.find(({ page }) => page === link.part) : undefined;
  return {
    canonicalUrl: addressOf({ ...link, id: bvid ?? link.id }),
    title: link.part > 1 && part?.part ? `${title} · ${part.part}` : title,
    text: video.desc === "-" ? undefined : video.desc,
    authorName: video.owner?.name,
    avatarUrl: video.owner?.face,
    postedAt: video.pubdate,
    durationSec: part?.duration ?? video.duration,
    coverUrl: video.pic,
    counts: { views: stat?.view, likes: stat?.like, replies: stat?.reply, reposts: stat?.share },
  };
}

async function fetchProfile(http: Http, id: string): Promise<Findings | null> {
  const answer = await getJson(http, `${API}/card?mid=${id}`, cardSchema, fromSite);
  const card = answer?.data?.card;
  return card?.name ? { authorName: card.name, avatarUrl: card.face, text: card.sign } : null;
}
