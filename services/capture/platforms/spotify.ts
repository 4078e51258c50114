import { parseDate } from "@/lib/parseDate";
import {
  asApp,
  best,
  date,
  findDeep,
  firstFound,
  getJson,
  getTags,
  isHost,
  jsonScripts,
  list,
  metaTag,
  numeric,
  optional,
  parseDuration,
  read,
  shape,
  shortLinkTo,
  text,
  toSeconds,
  toWebUrl,
  webUrl,
  withQuery,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import type { Findings, Platform } from "./platform";

const SITE = "https://open.spotify.com";
const itemPath =
  /^(?:\/intl-[\w-]+)?(?:\/embed(?:-podcast)?)?\/(episode|show|artist)\/([A-Za-z\d]{22})(?:\/|$)/;
const stockOpening = /^Listen to (?:this episode from )?(.+?) on Spotify\.\s*/;

const oEmbedSchema = shape({ title: text, thumbnail_url: webUrl, iframe_url: webUrl });

const coversSchema = list(shape({ url: webUrl, maxWidth: numeric }));
const episodeSchema = shape({
  title: text,
  subtitle: text,
  releaseDate: shape({ isoString: date }),
  duration: numeric,
  relatedEntityCoverArt: coversSchema,
  visualIdentity: shape({ image: coversSchema }),
});

export const spotify: Platform = {
  name: "Spotify",
  wallTitle: /^(Spotify( [-–] Web Player.*)?|Page not found)$/,
  match(url) {
    if (isHost(url, "spotify.link", "spotify.app.link", "spoti.fi")) {
      return { kind: "episode", resolve: (http) => resolveShortLink(http, url) };
    }
    if (!isHost(url, "open.spotify.com", "play.spotify.com")) return null;
    const [, type, id] = url.pathname.match(itemPath) ?? [];
    if (!id) return null;

    const canonicalUrl = `${SITE}/${type}/${id}`;
    if (type !== "episode") {
      return {
        kind: "profile",
        canonicalUrl,
        deepLink: `spotify://${type}/${id}`,
        fetch: (http) => fetchProfile(http, canonicalUrl),
      };
    }
    const start = parseDuration(url.searchParams.get("t") ?? undefined);
    return {
      kind: "episode",
      canonicalUrl,
      embedUrl: `${SITE}/embed/episode/${id}${start ? `?t=${start}` : ""}`,
      fetch: (http) => fetchEpisode(http, canonicalUrl, id),
    };
  },
};

/** A short link may stop at a page that offers the app. oEmbed knows where it leads. */
async function resolveShortLink(http: Http, url: URL): Promise<string> {
  const target = await shortLinkTo(spotify, "episode", url, asApp).resolve(http);
  if (isHost(new URL(target), "open.spotify.com")) return target;
  return (await getOEmbed(http, url.href))?.iframe_url ?? target;
}

function getOEmbed(http: Http, url: string) {
  return getJson(http, withQuery(`${SITE}/oembed`, { url }), oEmbedSchema);
}

/** The player's data has the best details, and only the page has the description. */
async function fetchEpisode(http: Http, address: string, id: string): Promise<Findings | null> {
  const details = await firstFound(
    () => fromPlayer(http, id),
    () => fromOEmbed(http, address),
  );
  if (!details) return fromPage(http, address);
  return { ...(await optional(fromPage(http, address))), ...details };
}

async function fromPlayer(http: Http, id: string): Promise<Findings | null> {
  const player = await http.getText(`${SITE}/embed/episode/${id}`);
  const found = findDeep(
    jsonScripts(player.text, "__NEXT_DATA__"),
    (entity) => "title" in entity && (entity.id === id || entity.uri === `spotify:episode:${id}`),
  );
  const episode = read(episodeSchema, found);
  if (!episode?.title) return null;
  const covers = episode.relatedEntityCoverArt ?? episode.visualIdentity?.image;
  return {
    title: episode.title,
    authorName: episode.subtitle,
    postedAt: episode.releaseDate?.isoString,
    durationSec: toSeconds(episode.duration),
    coverUrl: best(covers, (cover) => cover.maxWidth)?.url,
  };
}

async function fromOEmbed(http: Http, url: string): Promise<Findings | null> {
  const embed = await getOEmbed(http, url);
  return embed?.title ? { title: embed.title, coverUrl: embed.thumbnail_url } : null;
}

async function fromPage(http: Http, address: string): Promise<Findings | null> {
  const page = await getTags(http, address);
  // An item that does not exist can get the front page in its place.
  if (!metaTag(page, "og:url")?.includes(new URL(address).pathname)) return null;
  const descriptions = [metaTag(page, "og:description"), metaTag(page, "description")];
  const description =
    descriptions.find((written) => written?.match(stockOpening)) ?? descriptions[0];
  return {
    title: metaTag(page, "og:title"),
    text: description?.replace(stockOpening, "") || undefined,
    authorName: description?.match(stockOpening)?.[1],
    postedAt: parseDate(metaTag(page, "music:release_date")),
    durationSec: parseDuration(metaTag(page, "music:duration")),
    coverUrl: toWebUrl(metaTag(page, "og:image")),
  };
}

async function fetchProfile(http: Http, address: string): Promise<Findings | null> {
  const details = await fromOEmbed(http, address);
  const profile = { ...details, ...(await optional(fromPage(http, address))) };
  if (!profile.title) return null;
  return { authorName: profile.title, avatarUrl: profile.coverUrl, text: profile.text };
}
