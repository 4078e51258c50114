import {
  asBrowser,
  audioAt,
  date,
  findDeep,
  firstFound,
  getJson,
  identifier,
  isHost,
  jsonScripts,
  list,
  metaTag,
  numeric,
  parseDuration,
  parseTags,
  read,
  shape,
  text,
  toSeconds,
  toWebUrl,
  videoAt,
  webUrl,
  withQuery,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import type { Findings, Platform } from "./platform";

const showPath = /^(?:\/([a-z]{2}))?\/podcast\/(?:[^/]+\/)?id(\d+)/i;

const NO_AUDIO = "The episode's audio isn't public, so it plays only online.";

const lookupSchema = shape({
  results: list(
    shape({
      trackId: identifier,
      trackName: text,
      collectionName: text,
      artistName: text,
      description: text,
      releaseDate: date,
      trackTimeMillis: numeric,
      artworkUrl600: webUrl,
      episodeUrl: webUrl,
      episodeContentType: text,
    }),
  ),
});

const shareButtonSchema = shape({
  model: shape({
    title: text,
    summary: text,
    showTitle: text,
    releaseDate: date,
    duration: numeric,
    playAction: shape({ episodeOffer: shape({ streamUrl: webUrl }) }),
  }),
});

interface Show {
  id: string;
  country: string;
}

export const applePodcasts: Platform = {
  name: "Apple Podcasts",
  wallTitle: /^\W*Apple\sPodcasts( - Web Player)?$/,
  match(url) {
    if (!isHost(url, "podcasts.apple.com", "embed.podcasts.apple.com", "itunes.apple.com")) {
      return null;
    }
    const [path, country = "us", id] = url.pathname.match(showPath) ?? [];
    if (!id) return null;

    const show = { id, country };
    // The country and the slug differ from one sharer to the next.
    const showUrl = `https://podcasts.apple.com/podcast/id${id}`;
    const episodeId = url.searchParams.get("i")?.match(/^\d+/)?.[0];
    if (!episodeId) {
      return { kind: "profile", canonicalUrl: showUrl, fetch: (http) => fetchShow(http, show) };
    }

    const start = parseDuration(url.searchParams.get("r") ?? undefined);
    return {
      kind: "episode",
      canonicalUrl: `${showUrl}?i=${episodeId}`,
      embedUrl: `https://embed.podcasts.apple.com${path}?i=${episodeId}${start ? `&r=${start}` : ""}`,
      fetch: (http) =>
        firstFound(
          () => fromLookup(http, show, episodeId),
          () => fromPage(http, `https://podcasts.apple.com${path}?i=${episodeId}`),
        ),
    };
  },
};

async function lookUp(http: Http, query: Record<string, string>, trackId: string) {
  const answer = await getJson(
    http,
    withQuery("https://itunes.apple.com/lookup", query),
    lookupSchema,
  );
  return answer?.results?.find((result) => result.trackId === trackId);
}

/** Lists only a show's newest 200 episodes. */
async function fromLookup(
  http: Http,
  { id, country }: Show,
  episodeId: string,
): Promise<Findings | null> {
  const episode = await lookUp(
    http,
    { id, entity: "podcastEpisode", limit: "200", country },
    episodeId,
  );
  if (!episode) return null;
  const durationSec = toSeconds(episode.trackTimeMillis);
  const fileAt = episode.episodeContentType === "video" ? videoAt : audioAt;
  return {
    title: episode.trackName,
    text: episode.description,
    authorName: episode.collectionName,
    postedAt: episode.releaseDate,
    coverUrl: episode.artworkUrl600,
    durationSec,
    media: fileAt(episode.episodeUrl, { durationSec }),
    error: episode.episodeUrl ? undefined : NO_AUDIO,
  };
}

async function fromPage(http: Http, address: string): Promise<Findings | null> {
  const page = await http.getText(address, asBrowser);
  const shareButton = findDeep(
    jsonScripts(page.text, "serialized-server-data"),
    (button) => button.$kind === "share" && button.modelType === "EpisodeLockup",
  );
  const episode = read(shareButtonSchema, shareButton)?.model;
  if (!episode?.title) return null;
  const file = episode.playAction?.episodeOffer?.streamUrl;
  return {
    title: episode.title,
    text: episode.summary,
    authorName: episode.showTitle,
    postedAt: episode.releaseDate,
    coverUrl: toWebUrl(metaTag(parseTags(page.text), "og:image")),
    durationSec: episode.duration,
    media: audioAt(file, { durationSec: episode.duration }),
    error: file ? undefined : NO_AUDIO,
  };
}

async function fetchShow(http: Http, { id, country }: Show): Promise<Findings | null> {
  const show = await lookUp(http, { id, country }, id);
  if (!show?.collectionName) return null;
  return { authorName: show.collectionName, avatarUrl: show.artworkUrl600, text: show.artistName };
}
