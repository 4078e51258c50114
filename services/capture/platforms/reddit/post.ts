import type { RemoteMedia } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  best,
  distinctLinks,
  filesOnly,
  imageAt,
  isWithin,
  jsonString,
  linkTo,
  list,
  type Markup,
  numeric,
  proseAt,
  read,
  selectAll,
  shape,
  urlAt,
  videoAt,
  webUrl,
} from "@/services/capture/reading";

export interface PostAddress {
  id: string;
  subreddit?: string;
}

export function postUrl({ id, subreddit }: PostAddress): string {
  return `https://www.reddit.com${subreddit ? `/r/${subreddit}` : ""}/comments/${id}/`;
}

/** The post's address as Reddit's answer spells it. A link's own subreddit may be missing or wrong. */
export function postUrlIn(answer: string, { id, subreddit }: PostAddress): string {
  const links = [...answer.matchAll(/\/(r|user)\/([\w.-]+)\/comments\/([a-z\d]+)/g)];
  const [, section, name] = links.find((link) => link[3] === id) ?? [];
  return postUrl({ id, subreddit: subredditOf(section, name) ?? subreddit });
}

/** Posts on a profile are kept in a subreddit named after it. */
export function subredditOf(
  section: string | undefined,
  name: string | undefined,
): string | undefined {
  return name && (section === "r" ? name : `u_${name}`);
}

export function isDeletedTitle(title = ""): boolean {
  return /^\[ ?(deleted|removed)( by \w+)? ?\]$/i.test(title);
}

const packagedSchema = jsonString(
  shape({
    playbackMp4s: shape({
      duration: numeric,
      permutations: list(
        shape({
          source: shape({ url: webUrl, dimensions: shape({ width: numeric, height: numeric }) }),
        }),
      ),
    }),
  }),
);

/**
 * The words, pictures and video of a post, which the embed and the page mark up alike. `target` is
 * what the post points at: its picture, its video, another site, or itself.
 */
export function contentOf(post: Markup, id: string, target: string | undefined): Findings {
  const body = `#t3_${id}-post-rtjson-content`;
  const shown = [...picturesIn(post, body), ...selectAll(post, "shreddit-player").flatMap(videoIn)];
  const isOwnPicture = target?.startsWith("https://i.redd.it/");
  const isElsewhere = target && !isWithin(new URL(target), "reddit.com", "redd.it");
  const imageUrl = urlAt(post, '[src*="external-preview.redd.it"]', "src");
  const prose = proseAt(post, body);
  return {
    text: prose.text,
    media: isOwnPicture ? imageAt(target) : shownOrStreamed(shown, target),
    mediaHeaders: filesOnly,
    isCarousel: selectAll(post, "gallery-carousel li").length > 1,
    links: distinctLinks([...(isElsewhere ? linkTo(target, { imageUrl }) : []), ...prose.links]),
  };
}

/** A crosspost shows no player, but points at the original's video. */
function shownOrStreamed(shown: RemoteMedia[], target: string | undefined): RemoteMedia[] {
  if (shown.length > 0 || !target?.startsWith("https://v.redd.it/")) return shown;
  return videoAt(`${target}/HLSPlaylist.m3u8`, { isHls: true });
}

function picturesIn(post: Markup, body: string): RemoteMedia[] {
  const holders = `gallery-carousel li, figure.rte-media, ${body} a[href*="preview.redd.it/"]`;
  const addresses = selectAll(post, holders)
    .filter((holder) => !holder.querySelector("shreddit-player"))
    .map(uploadShownBy);
  return [...new Set(addresses)].flatMap((address) => imageAt(address));
}

function uploadShownBy(holder: Element): string | undefined {
  const preview =
    urlAt(holder, "[src]", "src") ??
    urlAt(holder, "[data-lazy-src]", "data-lazy-src") ??
    read(webUrl, holder.getAttribute("href"));
  // A preview's name ends in that of the upload.
  const upload = preview?.match(
    /^https:\/\/(?:cf\.)?preview\.redd\.it\/(?:[^?]*-)?(\w+\.\w+)/,
  )?.[1];
  return upload ? `https://i.redd.it/${upload}` : preview;
}

function videoIn(player: Element): RemoteMedia[] {
  const packaged = read(packagedSchema, player.getAttribute("packaged-media-json"))?.playbackMp4s;
  const files = packaged?.permutations?.flatMap(({ source }) => (source?.url ? source : []));
  const file = best(files, ({ dimensions }) => dimensions?.height);
  const posterUrl = read(webUrl, player.getAttribute("poster"));
  if (file) {
    return videoAt(file.url, { posterUrl, durationSec: packaged?.duration, ...file.dimensions });
  }

  // Until Reddit has packaged a video, only its stream has sound.
  const stream = read(webUrl, player.getAttribute("src"));
  return videoAt(stream, { posterUrl, isHls: stream?.includes(".m3u8") });
}
