import type { Findings, Platform, PlatformLink } from "@/services/capture/platforms/platform";
import {
  asVideo,
  firstFound,
  getJson,
  identifier,
  imageAt,
  isAnother,
  isHost,
  profileLink,
  reasons,
  shape,
  shortLinkTo,
  text,
  webUrl,
  withQuery,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { fromEmbed } from "./embed";
import { postFromPage, profileFromPage } from "./page";
import { addressOf, dateOf, SITE } from "./post";

const postPath = /^\/(?:@([\w.-]*)\/(video|photo)|v|share\/video|embed(?:\/v2)?|player\/v1)\/(\d+)/;
const profilePath = /^\/@([\w.]+)\/?$/;

interface PostLink {
  handle?: string;
  isPhoto: boolean;
  id: string;
}

const oEmbedSchema = shape({
  title: text,
  author_name: text,
  author_unique_id: text,
  thumbnail_url: webUrl,
  embed_product_id: identifier,
});

export const tiktok: Platform = {
  name: "TikTok",
  wallTitle: /^(TikTok - Make Your Day|Log in \| TikTok|Please wait|Visit TikTok to discover)/,
  match(url) {
    if (isHost(url, "vm.tiktok.com", "vt.tiktok.com")) return shortLinkTo(tiktok, "video", url);
    if (!isHost(url, "tiktok.com", "m.tiktok.com", "tiktokv.com")) return null;
    if (url.pathname.startsWith("/t/")) return shortLinkTo(tiktok, "video", url);
    return matchPost(url) ?? matchProfile(url);
  },
};

function matchPost(url: URL): PlatformLink | null {
  const [, handle, type, id] = url.pathname.match(postPath) ?? [];
  if (!id) return null;
  const isPhoto = type === "photo";
  return {
    kind: isPhoto ? "post" : "video",
    canonicalUrl: addressOf(handle, isPhoto ? "photo" : "video", id),
    fetch: (http) => fetchPost(http, { handle, isPhoto, id }),
  };
}

function matchProfile(url: URL): PlatformLink | null {
  const handle = url.pathname.match(profilePath)?.[1]?.toLowerCase();
  if (!handle) return null;
  const canonicalUrl = `${SITE}/@${handle}`;
  return profileLink({
    canonicalUrl,
    handle,
    fetch: (http) =>
      firstFound(
        () => profileFromPage(http, canonicalUrl),
        () => profileFromOEmbed(http, canonicalUrl),
      ),
  });
}

async function fetchPost(http: Http, link: PostLink): Promise<Findings | null> {
  const post = await firstFound(
    () => postFromPage(http, link.id),
    () => fromEmbed(http, link.id),
    // The bot check comes and goes, so the page gets a second try, under the link's own handle.
    async () => (link.handle ? postFromPage(http, link.id, link.handle) : null),
    () => postFromOEmbed(http, link),
  );
  // The player stands in whenever the file is not kept.
  return post?.kind === "video" ? { ...post, embedUrl: `${SITE}/player/v1/${link.id}` } : post;
}

const fetchOEmbed = (http: Http, url: string) =>
  getJson(http, withQuery(`${SITE}/oembed`, { url }), oEmbedSchema);

async function postFromOEmbed(
  http: Http,
  { handle, isPhoto, id }: PostLink,
): Promise<Findings | null> {
  // oEmbed refuses "/photo/" addresses.
  const embed = await fetchOEmbed(http, addressOf(handle, "video", id));
  if (!(embed?.title || embed?.thumbnail_url) || isAnother(embed.embed_product_id, id)) return null;
  const authorHandle = embed.author_unique_id ?? (handle || undefined);
  return {
    canonicalUrl: addressOf(authorHandle, isPhoto ? "photo" : "video", id),
    text: embed.title,
    authorName: embed.author_name,
    authorHandle,
    postedAt: dateOf(id),
    ...(isPhoto
      ? { media: imageAt(embed.thumbnail_url), error: reasons.onlyPreview }
      : asVideo(undefined, { posterUrl: embed.thumbnail_url })),
  };
}

async function profileFromOEmbed(http: Http, address: string): Promise<Findings | null> {
  const embed = await fetchOEmbed(http, address);
  return embed?.author_name ? { authorName: embed.author_name } : null;
}
