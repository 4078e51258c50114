import {
  asBrowser,
  best,
  combine,
  count,
  date,
  fetchProfileTags,
  flag,
  isHost,
  jsonAfter,
  list,
  metaTag,
  numeric,
  parseDuration,
  parseJson,
  profileInTags,
  profileLink,
  type Read,
  read,
  reasonFor,
  reasons,
  segmentsOf,
  shape,
  text,
  unescaped,
  webUrl,
  withQuery,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { type Findings, type Platform, type PlatformLink, Unavailable } from "./platform";

const SITE = "https://www.youtube.com";
const HOSTS = ["youtube.com", "m.youtube.com", "music.youtube.com", "youtube-nocookie.com"];
const PLAYER_OPTIONS = { playsinline: "1", autoplay: "1" };

/** A playlist's player is at "/embed/videoseries", which has the length of an id. */
const videoId = /^(?!videoseries|live_stream)[\w-]{11}(?![\w-])/;
const videoPath = /^\/(?:shorts|live|embed|v|watch)\/([^/]+)/;
const channelPath = /^\/(@[^/]+|(?:channel|c|user)\/[^/]+)/;

const oEmbedSchema = shape({
  title: text,
  author_name: text,
  author_url: text,
  thumbnail_url: webUrl,
});

const pictureSchema = shape({ thumbnails: list(shape({ url: webUrl, width: numeric })) });
const ownerSchema = shape({ thumbnail: pictureSchema });
const playerSchema = shape({
  playabilityStatus: shape({ playableInEmbed: flag }),
  videoDetails: shape({
    videoId: text,
    title: text,
    shortDescription: text,
    lengthSeconds: numeric,
    viewCount: count,
    author: text,
    thumbnail: pictureSchema,
  }),
  microformat: shape({
    playerMicroformatRenderer: shape({
      publishDate: date,
      likeCount: count,
      ownerProfileUrl: text,
      thumbnail: pictureSchema,
    }),
  }),
});

export const youtube: Platform = {
  name: "YouTube",
  wallTitle: /^(- )?YouTube$|^Before you continue/,
  match(url) {
    if (isHost(url, "youtu.be")) return matchVideo(url, segmentsOf(url)[0]);
    if (!isHost(url, ...HOSTS)) return null;
    const writtenId = url.pathname.match(videoPath)?.[1] ?? url.searchParams.get("v");
    return matchVideo(url, writtenId) ?? matchPlaylist(url) ?? matchChannel(url);
  },
};

function matchVideo(url: URL, writtenId: string | null | undefined): PlatformLink | null {
  const id = writtenId?.match(videoId)?.[0];
  if (!id) return null;
  const canonicalUrl = `${SITE}/watch?v=${id}`;
  const start = parseDuration(url.href.match(/[?&#](?:t|start|time_continue)=(\w+)/)?.[1]);
  return {
    kind: "video",
    canonicalUrl,
    embedUrl: withQuery(`${SITE}/embed/${id}`, PLAYER_OPTIONS) + (start ? `&start=${start}` : ""),
    fetch: (http) => combine(fromWatchPage(http, canonicalUrl, id), fromOEmbed(http, canonicalUrl)),
  };
}

function matchPlaylist(url: URL): PlatformLink | null {
  const id = url.searchParams.get("list");
  if (!id) return null;
  const canonicalUrl = withQuery(`${SITE}/playlist`, { list: id });
  return {
    kind: "video",
    canonicalUrl,
    embedUrl: withQuery(`${SITE}/embed/videoseries`, { list: id, ...PLAYER_OPTIONS }),
    fetch: (http) => fromOEmbed(http, canonicalUrl),
  };
}

function matchChannel(url: URL): PlatformLink | null {
  const path = url.pathname.match(channelPath)?.[1];
  if (!path) return null;
  const canonicalUrl = `${SITE}/${path.startsWith("channel/") ? path : path.toLowerCase()}`;
  return profileLink({
    canonicalUrl,
    handle: handleIn(url.pathname),
    fetch: (http) => fetchChannel(http, `${SITE}/${path}`),
  });
}

function handleIn(address: string | undefined): string | undefined {
  return unescaped(address?.match(/\/@([^/?]+)/)?.[1]);
}

function widest(...pictures: (Read<typeof pictureSchema> | undefined)[]): string | undefined {
  const sizes = pictures.flatMap((picture) => picture?.thumbnails ?? []);
  return best(sizes, (size) => size.width)?.url;
}

async function fromOEmbed(http: Http, url: string): Promise<Findings | null> {
  const response = await http.getText(withQuery(`${SITE}/oembed`, { format: "json", url }));
  if (response.status === 401) return { error: reasons.notEmbeddable };
  if (response.status === 403) throw new Unavailable(reasons.videoGone);
  const embed = read(oEmbedSchema, parseJson(response.text));
  if (!embed?.title) return null;
  return {
    title: embed.title,
    authorName: embed.author_name,
    authorHandle: handleIn(embed.author_url),
    coverUrl: embed.thumbnail_url,
  };
}

/** Null for a consent page or a bot check, which are served as HTTP 200. */
async function fromWatchPage(http: Http, address: string, id: string): Promise<Findings | null> {
  const page = await http.getText(address, asBrowser);
  const player = read(playerSchema, jsonAfter(page.text, "ytInitialPlayerResponse"));
  if (player?.videoDetails?.videoId !== id) return null;

  const video = player.videoDetails;
  const more = player.microformat?.playerMicroformatRenderer;
  const owner = read(ownerSchema, jsonAfter(page.text, "videoOwnerRenderer"));
  return {
    title: video.title,
    text: video.shortDescription,
    authorName: video.author,
    authorHandle: handleIn(more?.ownerProfileUrl),
    avatarUrl: widest(owner?.thumbnail),
    postedAt: more?.publishDate,
    // A live stream's length is zero.
    durationSec: video.lengthSeconds || undefined,
    coverUrl: widest(video.thumbnail, more?.thumbnail),
    counts: { views: video.viewCount, likes: more?.likeCount },
    error: reasonFor({ notEmbeddable: player.playabilityStatus?.playableInEmbed === false }),
  };
}

async function fetchChannel(http: Http, address: string): Promise<Findings | null> {
  const tags = await fetchProfileTags(http, address, asBrowser);
  // A channel's handle and its old names all lead to one id.
  const id = metaTag(tags, "og:url")?.match(/\/channel\/([\w-]+)/)?.[1];
  if (!id) return null;
  return { ...profileInTags(tags, /(.+)/), canonicalUrl: `${SITE}/channel/${id}` };
}
