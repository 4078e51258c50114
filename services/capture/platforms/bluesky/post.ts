import type { CapturedPost, CapturedQuote } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  count,
  date,
  distinctLinks,
  linkTo,
  list,
  type Read,
  reasons,
  shape,
  text,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { attachmentFields, attachmentSchema, mediaOf } from "./attachments";
import { labelledLinks, recordSchema, textWithWholeLinks } from "./record";

const viewFields = {
  uri: text,
  author: shape({ did: text, handle: text, displayName: text, avatar: webUrl }),
  indexedAt: date,
  labels: list(shape({ val: text })),
};

/** When a post has a quote and an attachment, each moves one level down: to `record` and `media`. */
const embedFields = { ...attachmentFields, media: attachmentSchema };
const quoteFields = {
  ...viewFields,
  $type: text,
  value: recordSchema,
  embeds: list(shape(embedFields)),
};
const quoteSchema = shape(quoteFields);

export const postSchema = shape({
  ...viewFields,
  record: recordSchema,
  embed: shape({ ...embedFields, record: shape({ ...quoteFields, record: quoteSchema }) }),
  likeCount: count,
  repostCount: count,
  replyCount: count,
});
type Post = Read<typeof postSchema>;

const warnings = new Map([
  ["porn", "Adult content"],
  ["sexual", "Sexually suggestive"],
  ["nudity", "Nudity"],
  ["graphic-media", "Graphic media"],
]);

export async function toFindings(http: Http, post: Post): Promise<Findings> {
  const quote = post.embed?.record?.record ?? post.embed?.record;
  const isQuoteGone = /#view(NotFound|Blocked|Detached)$/.test(quote?.$type ?? "");
  const card = (post.embed?.media ?? post.embed)?.external;
  return {
    ...(await toPost(http, post)),
    canonicalUrl: linkOf(post.uri),
    counts: { likes: post.likeCount, reposts: post.repostCount, replies: post.replyCount },
    // Feeds, lists and starter packs are embedded as quotes are, but have no `value`.
    quotedItem: quote?.value && (await toQuote(http, quote)),
    links: distinctLinks([
      ...linkTo(card?.uri, {
        title: card?.title,
        description: card?.description,
        imageUrl: card?.thumb,
      }),
      ...labelledLinks(post.record),
    ]),
    error: isQuoteGone ? reasons.noQuote : undefined,
  };
}

async function toPost(http: Http, post: Post): Promise<CapturedPost> {
  return {
    text: textWithWholeLinks(post.record),
    authorName: post.author?.displayName,
    authorHandle: post.author?.handle,
    avatarUrl: post.author?.avatar,
    postedAt: post.record?.createdAt ?? post.indexedAt,
    contentWarning: post.labels?.map(({ val = "" }) => warnings.get(val)).find(Boolean),
    media: await mediaOf(http, post.embed?.media ?? post.embed, post.author?.did),
  };
}

async function toQuote(http: Http, quote: Read<typeof quoteSchema>): Promise<CapturedQuote> {
  const post = await toPost(http, { ...quote, record: quote.value, embed: quote.embeds?.[0] });
  return { ...post, sourceUrl: linkOf(quote.uri) };
}

/** A post's URI names its author by DID, so this link outlives a change of handle. */
function linkOf(uri: string | undefined): string | undefined {
  const [, did, key] = uri?.match(/^at:\/\/([^/]+)\/app\.bsky\.feed\.post\/([^/]+)$/) ?? [];
  return key && `https://bsky.app/profile/${did}/post/${key}`;
}
