import { parseDate } from "@/lib/parseDate";
import {
  asBrowser,
  count,
  date,
  fetchProfileTags,
  findJsonLd,
  isHost,
  metaTag,
  oneOrMany,
  parseDuration,
  parseTags,
  profileInTags,
  profileLink,
  read,
  reasons,
  segmentsOf,
  shape,
  text,
  toWebUrl,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import type { Findings, Platform, PlatformLink } from "./platform";

const SITE = "https://www.twitch.tv";
const CLIPS = "https://clips.twitch.tv";

const broadcastPath = /^\/(?:videos|\w+\/(?:v|video))\/(\d+)/;
const clipPath = /^(?:\/\w+)?\/clip\/([\w-]+)/;
const channelPath = /^\/(\w+)(?:\/(?:about|clips|home|profile|schedule|videos))?\/?$/;
const sitePages =
  /^(directory|downloads|drops|inventory|jobs|login|p|prime|search|settings|signup|store|subscriptions|turbo|videos|wallet)$/;

const videoObjectSchema = shape({
  name: text,
  description: text,
  thumbnailUrl: oneOrMany(webUrl),
  uploadDate: date,
  duration: text,
  author: shape({ name: text }),
  interactionStatistic: oneOrMany(shape({ userInteractionCount: count })),
});

export const twitch: Platform = {
  name: "Twitch",
  match(url) {
    if (isHost(url, "clips.twitch.tv")) {
      return matchClip(url, url.searchParams.get("clip") ?? segmentsOf(url)[0]);
    }
    if (isHost(url, "player.twitch.tv")) {
      const id = url.searchParams.get("video")?.match(/\d+/)?.[0];
      return matchBroadcast(url, id) ?? matchChannel(`/${url.searchParams.get("channel") ?? ""}`);
    }
    if (!isHost(url, "twitch.tv", "m.twitch.tv", "go.twitch.tv")) return null;
    return (
      matchBroadcast(url, url.pathname.match(broadcastPath)?.[1]) ??
      matchClip(url, url.pathname.match(clipPath)?.[1]) ??
      matchChannel(url.pathname)
    );
  },
};

const channelIn = (url: URL) => url.pathname.match(/^\/(\w+)\/(?:clip|v|video)\//)?.[1];

function matchBroadcast(url: URL, id: string | undefined): PlatformLink | null {
  if (!id) return null;
  const canonicalUrl = `${SITE}/videos/${id}`;
  const start = parseDuration(url.searchParams.get("t") ?? undefined);
  return {
    kind: "video",
    canonicalUrl,
    embedUrl: `https://player.twitch.tv/?video=${id}${start ? `&time=${toPlayerTime(start)}` : ""}`,
    fetch: (http) =>
      fetchVideo(http, canonicalUrl, { title: `Video ${id}`, authorHandle: channelIn(url) }),
  };
}

function toPlayerTime(seconds: number): string {
  return `${Math.floor(seconds / 3600)}h${Math.floor(seconds / 60) % 60}m${Math.floor(seconds % 60)}s`;
}

function matchClip(url: URL, slug: string | undefined): PlatformLink | null {
  if (!slug || !/^[\w-]+$/.test(slug)) return null;
  const canonicalUrl = `${CLIPS}/${slug}`;
  return {
    kind: "video",
    canonicalUrl,
    embedUrl: `${CLIPS}/embed?clip=${slug}`,
    fetch: (http) => fetchVideo(http, canonicalUrl, { title: slug, authorHandle: channelIn(url) }),
  };
}

function matchChannel(path: string): PlatformLink | null {
  const handle = path.match(channelPath)?.[1]?.toLowerCase();
  if (!handle || sitePages.test(handle)) return null;
  const canonicalUrl = `${SITE}/${handle}`;
  return profileLink({
    canonicalUrl,
    handle,
    deepLink: `twitch://stream/${handle}`,
    fetch: async (http) =>
      profileInTags(
        await fetchProfileTags(http, canonicalUrl, asBrowser),
        /^(?!Twitch$)(.+?)(?: - (?:Live on )?Twitch)?$/,
      ),
  });
}

async function fetchVideo(http: Http, address: string, fromLink: Findings): Promise<Findings> {
  const page = await http.getText(address, asBrowser);
  const tags = parseTags(page.text);
  const video = read(videoObjectSchema, findJsonLd(page.text, "VideoObject"));
  const heading = metaTag(tags, "og:title");
  const [, titleInTags = heading, channel] = heading?.match(/^(.+) - (\S+) on Twitch$/) ?? [];
  const title = video?.name ?? titleInTags;
  // Twitch often serves a shell with only its own name and logo, also for a video that plays.
  if (!page.ok || !title || title === "Twitch") return { ...fromLink, error: reasons.noDetails };

  return {
    title,
    text: video?.description ?? metaTag(tags, "og:description"),
    authorName: video?.author?.name ?? channel,
    authorHandle: fromLink.authorHandle,
    postedAt: video?.uploadDate ?? parseDate(metaTag(tags, "og:video:release_date")),
    durationSec: parseDuration(video?.duration ?? metaTag(tags, "og:video:duration")),
    coverUrl: [toWebUrl(metaTag(tags, "og:image")), video?.thumbnailUrl?.at(-1)].find(isCover),
    counts: { views: video?.interactionStatistic?.[0]?.userInteractionCount },
  };
}

const isCover = (url: string | undefined) =>
  url !== undefined && !url.includes("/ttv-static-metadata/");
