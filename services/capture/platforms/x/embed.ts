import { decodeXML } from "entities";

import type { CapturedLink, CapturedPost, RemoteMedia } from "@/services/capture/capture";
import { type Findings, Unavailable } from "@/services/capture/platforms/platform";
import {
  asBrowser,
  best,
  count,
  date,
  flag,
  getJson,
  imageAt,
  jsonAfter,
  linkTo,
  list,
  numeric,
  optional,
  read,
  type Read,
  reasonFor,
  reasons,
  shape,
  text,
  toSeconds,
  videoAt,
  webUrl,
  withQuery,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

const mediaSchema = shape({
  type: text,
  media_url_https: webUrl,
  ext_alt_text: text,
  original_info: shape({ width: numeric, height: numeric }),
  video_info: shape({
    duration_millis: numeric,
    variants: list(shape({ content_type: text, bitrate: numeric, url: webUrl })),
  }),
});

const postFields = {
  id_str: text,
  text,
  created_at: date,
  possibly_sensitive: flag,
  user: shape({ name: text, screen_name: text, profile_image_url_https: webUrl }),
  entities: shape({
    urls: list(shape({ url: text, expanded_url: webUrl })),
    media: list(shape({ url: text })),
  }),
  mediaDetails: list(mediaSchema),
  /** Present when the post is long and `text` is only its start. */
  note_tweet: shape({}),
};

const cardText = shape({ string_value: text });
const postSchema = shape({
  ...postFields,
  __typename: text,
  tombstone: shape({ text: shape({}) }),
  favorite_count: count,
  conversation_count: count,
  quoted_tweet: shape(postFields),
  card: shape({
    url: text,
    binding_values: shape({
      title: cardText,
      description: cardText,
      thumbnail_image_large: shape({ image_value: shape({ url: webUrl }) }),
    }),
  }),
});
type Post = Read<typeof postSchema>;

/** Reads the JSON behind the posts that other sites embed. */
export async function fromEmbed(http: Http, id: string): Promise<Findings | null> {
  const query = { id, lang: "en", token: tokenFor(id) };
  const address = withQuery("https://cdn.syndication.twimg.com/tweet-result", query);
  const post = await getJson(http, address, postSchema);
  if (post?.__typename === "TweetTombstone") {
    // A tombstone that gives no reason stands for an age-restricted post.
    throw new Unavailable(post.tombstone?.text ? reasons.deleted : reasons.needsLogin);
  }
  if (post?.id_str !== id) return null;

  const quote = post.quoted_tweet;
  const own = await readPost(http, post);
  const quoted = quote?.id_str ? await readPost(http, quote) : undefined;
  return {
    ...own.post,
    canonicalUrl: linkOf(post),
    counts: { likes: post.favorite_count, replies: post.conversation_count },
    quotedItem: quote && quoted && { ...quoted.post, sourceUrl: linkOf(quote) },
    links: cardOf(post),
    error: own.error ?? quoted?.error,
  };
}

/** No secret: every embed works this out from the id. */
function tokenFor(id: string): string {
  return ((Number(id) / 1e15) * Math.PI).toString(36).replace(/[0.]/g, "");
}

/** X goes by the id alone, so "i" can stand for a handle that is not known. */
export function postUrl(id: string, handle = "i"): string {
  return `https://x.com/${handle}/status/${id}`;
}

const linkOf = ({ id_str = "", user }: Post) => postUrl(id_str, user?.screen_name);

async function readPost(http: Http, post: Post): Promise<{ post: CapturedPost; error?: string }> {
  const shownText = withRealLinks(decodeXML(post.text ?? ""), post);
  const wholeText = post.note_tweet ? await fetchLongText(http, post, shownText) : shownText;
  const media = post.mediaDetails?.flatMap(toMedia) ?? [];
  const lacksMedia = media.length < (post.mediaDetails?.length ?? 0);
  return {
    post: {
      text: wholeText || shownText || undefined,
      authorName: post.user?.name,
      authorHandle: post.user?.screen_name,
      avatarUrl: post.user?.profile_image_url_https?.replace(/_normal\b/, "_400x400"),
      postedAt: post.created_at,
      contentWarning: post.possibly_sensitive ? "Sensitive content" : undefined,
      media,
    },
    error: reasonFor({ textCut: wholeText === undefined, someMedia: lacksMedia }),
  };
}

/** Swaps by string, since the entities' offsets do not all count in the same units. */
function withRealLinks(written: string, { entities }: Post): string {
  const realLink = (short: string) => {
    if (entities?.media?.some(({ url }) => url === short)) return "";
    return entities?.urls?.find(({ url }) => url === short)?.expanded_url ?? short;
  };
  return written.replace(/https?:\/\/t\.co\/\w+/g, realLink).trim();
}

/** The post's page holds its whole text, among those of its long replies. */
async function fetchLongText(http: Http, post: Post, cutText: string): Promise<string | undefined> {
  const page = await optional(http.getText(linkOf(post), asBrowser));
  // A reply's cut text begins with the handles that it answers, and its whole text does not.
  const start = cutText.replace(/^(@\w+ )+/, "").slice(0, 60);
  return notesIn(page?.text ?? "")
    .map((note) => withRealLinks(note, post))
    .find((candidate) => candidate.replace(/^(@\w+ )+/, "").startsWith(start));
}

/** Long texts are in a script, as JavaScript or as JSON inside a string. */
function notesIn(html: string): string[] {
  const [, ...notes] = html.split(/"NoteTweet\\?",/);
  return notes
    .map((note) => (note.startsWith("\\") ? note.replace(/\\(["\\])/g, "$1") : note))
    .flatMap((note) => read(text, jsonAfter(note, "text")) ?? []);
}

function toMedia(media: Read<typeof mediaSchema>): RemoteMedia[] {
  const { media_url_https: picture, video_info: video } = media;
  const details = { alt: media.ext_alt_text, ...media.original_info };
  if (!video && media.type !== "video") return imageAt(picture && `${picture}?name=large`, details);

  const files = video?.variants?.filter(
    (variant) => variant.url && variant.content_type === "video/mp4",
  );
  return videoAt(best(files, (file) => file.bitrate)?.url, {
    ...details,
    posterUrl: picture,
    durationSec: toSeconds(video?.duration_millis),
  });
}

function cardOf({ card, entities }: Post): CapturedLink[] {
  const values = card?.binding_values;
  if (!values?.title) return [];
  return linkTo(entities?.urls?.find(({ url }) => url === card?.url)?.expanded_url, {
    title: values.title.string_value,
    description: values.description?.string_value,
    imageUrl: values.thumbnail_image_large?.image_value?.url,
  });
}
