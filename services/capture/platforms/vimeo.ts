import {
  asBrowser,
  combine,
  date,
  escapedText,
  fetchProfileTags,
  findJsonLd,
  getJson,
  identifier,
  interactions,
  isAnother,
  isHost,
  numeric,
  oneOrMany,
  optional,
  parseDuration,
  profileInTags,
  profileLink,
  read,
  reasonFor,
  shape,
  text,
  toCounts,
  webUrl,
  withQuery,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import type { Findings, Platform, PlatformLink } from "./platform";

const SITE = "https://vimeo.com";

const videoPath =
  /^(?:\/video|\/manage\/videos|\/(?:channels|ondemand)\/[^/]+|\/(?:groups|album|showcase)\/[^/]+\/videos?)?\/(\d+)(?:\/([\da-f]{6,}))?\/?$/;
const profilePath = /^\/([a-z]\w*)(?:\/(?:videos|about))?\/?$/i;
const sitePages =
  /^(about|blog|categories|channels|create|features|groups|help|home|join|log_in|manage|ondemand|privacy|search|settings|stock|terms|upgrade|upload|watch)$/;

interface VideoLink {
  id: string;
  /** An unlisted video needs it, both for its details and to play. */
  hash?: string;
  startSec?: number;
}

const oEmbedSchema = shape({
  video_id: identifier,
  title: text,
  description: text,
  author_name: text,
  author_url: text,
  duration: numeric,
  upload_date: date,
  thumbnail_url: webUrl,
  html: text,
  domain_status_code: numeric,
});

const videoObjectSchema = shape({
  name: escapedText,
  description: escapedText,
  embedUrl: text,
  thumbnailUrl: oneOrMany(webUrl),
  uploadDate: date,
  duration: text,
  author: shape({ name: escapedText, url: text, image: webUrl }),
  interactionStatistic: interactions,
});

export const vimeo: Platform = {
  name: "Vimeo",
  wallTitle: /^(Private Video on Vimeo|VimeUhOh|Verify to Continue)$/i,
  match(url) {
    if (!isHost(url, "vimeo.com", "m.vimeo.com", "player.vimeo.com")) return null;
    return matchVideo(url) ?? matchProfile(url);
  },
};

function matchVideo(url: URL): PlatformLink | null {
  const [, id, hash = hashIn(url.search)] = url.pathname.match(videoPath) ?? [];
  if (!id) return null;
  const link = { id, hash, startSec: parseDuration(url.hash.match(/^#t=([\w:]+)/)?.[1]) };
  return {
    kind: "video",
    canonicalUrl: addressOf(link),
    embedUrl: playerOf(link),
    fetch: (http) => fetchVideo(http, link),
  };
}

function matchProfile(url: URL): PlatformLink | null {
  const handle = url.pathname.match(profilePath)?.[1]?.toLowerCase();
  if (!handle || sitePages.test(handle)) return null;
  const canonicalUrl = `${SITE}/${handle}`;
  return profileLink({
    canonicalUrl,
    handle,
    fetch: async (http) =>
      profileInTags(await fetchProfileTags(http, canonicalUrl), /^(?!Vimeo$)(.+?)(?: on Vimeo)?$/),
  });
}

const hashIn = (address: string | undefined) => address?.match(/[?&;]h=([\da-f]+)/)?.[1];
const handleIn = (address: string | undefined) => address?.match(/vimeo\.com\/(\w+)/)?.[1];
const addressOf = ({ id, hash }: VideoLink) => (hash ? `${SITE}/${id}/${hash}` : `${SITE}/${id}`);

function playerOf({ id, hash, startSec }: VideoLink): string {
  const options = { ...(hash && { h: hash }), playsinline: "1", autoplay: "1", dnt: "1" };
  const player = withQuery(`https://player.vimeo.com/video/${id}`, options);
  return startSec ? `${player}#t=${startSec}s` : player;
}

/** oEmbed has the whole description, but only the page's date names a time zone. */
async function fetchVideo(http: Http, link: VideoLink): Promise<Findings | null> {
  const page = fromPage(http, link);
  const video = await combine(fromOEmbed(http, link), page);
  return video && { ...video, postedAt: (await optional(page))?.postedAt ?? video.postedAt };
}

async function fromOEmbed(http: Http, link: VideoLink): Promise<Findings | null> {
  const address = withQuery(`${SITE}/api/oembed.json`, { url: addressOf(link), width: "1280" });
  const embed = await getJson(http, address, oEmbedSchema);
  if (!embed?.title || isAnother(embed.video_id, link.id)) return null;
  return {
    title: embed.title,
    text: embed.description,
    authorName: embed.author_name,
    authorHandle: handleIn(embed.author_url),
    postedAt: embed.upload_date,
    durationSec: embed.duration,
    coverUrl: embed.thumbnail_url,
    embedUrl: playerOf({ ...link, hash: hashIn(embed.html) ?? link.hash }),
    error: reasonFor({ notEmbeddable: embed.domain_status_code === 403 }),
  };
}

async function fromPage(http: Http, link: VideoLink): Promise<Findings | null> {
  const page = await http.getText(addressOf(link), asBrowser);
  const video = read(videoObjectSchema, findJsonLd(page.text, "VideoObject"));
  if (!video?.name || isAnother(video.embedUrl?.match(/\/video\/(\d+)/)?.[1], link.id)) return null;
  return {
    title: video.name,
    text: video.description,
    authorName: video.author?.name,
    authorHandle: handleIn(video.author?.url),
    avatarUrl: video.author?.image,
    postedAt: video.uploadDate,
    durationSec: parseDuration(video.duration),
    coverUrl: video.thumbnailUrl?.[0],
    embedUrl: playerOf({ ...link, hash: hashIn(video.embedUrl) ?? link.hash }),
    counts: toCounts(video.interactionStatistic),
  };
}
