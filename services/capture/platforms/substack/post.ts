import { escapeText } from "entities";

import type { Findings } from "@/services/capture/platforms/platform";
import {
  audioAt,
  count,
  date,
  findDeep,
  findJsonLd,
  firstFound,
  flag,
  getJson,
  identifier,
  interactions,
  list,
  numeric,
  oneOrMany,
  optional,
  parseMarkup,
  read,
  type Read,
  reasons,
  shape,
  text,
  toCounts,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { readBody } from "./body";
import { preloadsIn } from "./preloads";

const ONLY_PREVIEW = "This post is for subscribers, so only its preview was kept.";
const NO_BODY = "Substack showed only a preview of this post.";

const bylineSchema = shape({
  name: text,
  handle: text,
  photo_url: webUrl,
  publicationUsers: list(shape({ publication: shape({ id: identifier, name: text }) })),
});

const postSchema = shape({
  id: identifier,
  publication_id: identifier,
  slug: text,
  canonical_url: webUrl,
  audience: text,
  language: text,
  title: text,
  subtitle: text,
  body_html: text,
  cover_image: webUrl,
  post_date: date,
  publishedBylines: list(bylineSchema),
  reaction_count: count,
  restacks: count,
  comment_count: count,
  podcast_url: webUrl,
  podcast_duration: numeric,
  video_upload_id: identifier,
});
type Post = Read<typeof postSchema>;

const byIdSchema = shape({ post: postSchema });

const jsonLdSchema = shape({
  url: webUrl,
  headline: text,
  description: text,
  datePublished: date,
  isAccessibleForFree: flag,
  image: oneOrMany(shape({ url: webUrl })),
  author: oneOrMany(shape({ name: text })),
  publisher: shape({ name: text, identifier: text }),
  interactionStatistic: interactions,
});

export function fetchPost(http: Http, origin: string, slug: string): Promise<Findings | null> {
  const address = `${origin}/p/${slug}`;
  return firstFound(
    async () => {
      const post = await getJson(http, `${origin}/api/v1/posts/${slug}`, postSchema);
      const isSubstackPost = post?.slug === slug && (post.publication_id ?? post.audience);
      return isSubstackPost ? withPage(http, post, address) : null;
    },
    () => fromPage(http, address, slug),
  );
}

export function fetchPostById(http: Http, address: string, id: string): Promise<Findings | null> {
  return firstFound(
    async () => {
      const answer = await getJson(
        http,
        `https://substack.com/api/v1/posts/by-id/${id}`,
        byIdSchema,
      );
      return answer?.post?.id === id ? withPage(http, answer.post, address) : null;
    },
    () => fromPage(http, address, id),
  );
}

/** The page is fetched as well, for the snapshot. */
async function withPage(http: Http, post: Post, address: string): Promise<Findings> {
  const response = await optional(http.getText(post.canonical_url ?? address));
  const page = response?.ok ? { url: response.url, html: response.text } : undefined;
  return { ...toFindings(post, address, publicationOf(post)), page };
}

async function fromPage(http: Http, address: string, slugOrId: string): Promise<Findings | null> {
  const { url, text: html } = await http.getText(address);
  const found = findDeep(
    preloadsIn(html),
    (post) => "body_html" in post && [post.slug, read(identifier, post.id)].includes(slugOrId),
  );
  const described = read(jsonLdSchema, findJsonLd(html, "NewsArticle"));
  const post = read(postSchema, found) ?? (described && fromMarkup(described, html));
  if (!post) return null;
  const siteName = described?.publisher?.name ?? publicationOf(post);
  return { ...toFindings(post, url, siteName), page: { url, html } };
}

/** For a page without preloads. Only Substack calls a publisher "pub:123". */
function fromMarkup(described: Read<typeof jsonLdSchema>, html: string): Post | undefined {
  if (!described.publisher?.identifier?.startsWith("pub:")) return undefined;
  const counts = toCounts(described.interactionStatistic);
  return {
    canonical_url: described.url,
    audience: described.isAccessibleForFree === false ? "only_paid" : "everyone",
    title: described.headline,
    subtitle: described.description,
    body_html: parseMarkup(html).querySelector("div.body.markup")?.innerHTML,
    cover_image: described.image?.[0]?.url,
    post_date: described.datePublished,
    publishedBylines: described.author,
    reaction_count: counts.likes,
    restacks: counts.reposts,
    comment_count: counts.replies,
  };
}

function publicationOf(post: Post): string | undefined {
  const memberships = post.publishedBylines?.flatMap((byline) => byline.publicationUsers ?? []);
  return memberships?.find(({ publication }) => publication?.id === post.publication_id)
    ?.publication?.name;
}

function withSubtitle({ subtitle, body_html: body }: Post): string | undefined {
  return body && subtitle ? `<p>${escapeText(subtitle)}</p>${body}` : body;
}

function toFindings(post: Post, address: string, siteName: string | undefined): Findings {
  const body = readBody(withSubtitle(post), post.canonical_url ?? address, siteName);
  const bylines = post.publishedBylines ?? [];
  const recording = audioAt(post.podcast_url, { durationSec: post.podcast_duration });
  return {
    kind: post.podcast_url ? "episode" : "article",
    canonicalUrl: post.canonical_url,
    title: post.title,
    text: body.text ?? post.subtitle,
    authorName: bylines.flatMap(({ name }) => name ?? []).join(", ") || siteName,
    authorHandle: bylines[0]?.handle,
    avatarUrl: bylines[0]?.photo_url,
    postedAt: post.post_date,
    counts: { likes: post.reaction_count, reposts: post.restacks, replies: post.comment_count },
    coverUrl: post.cover_image,
    durationSec: post.podcast_duration,
    media: [...recording, ...(body.media ?? [])],
    article: body.article,
    isRightToLeft: /^(ar|fa|he|ur)\b/.test(post.language ?? ""),
    error: whatIsMissing(post, body),
  };
}

function whatIsMissing(post: Post, body: Findings): string | undefined {
  if (post.audience && post.audience !== "everyone") return ONLY_PREVIEW;
  if (post.video_upload_id) return reasons.noVideo;
  return body.article || post.podcast_url ? body.error : NO_BODY;
}
