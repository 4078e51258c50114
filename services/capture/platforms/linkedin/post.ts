import { parseDate } from "@/lib/parseDate";
import type { RemoteMedia } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  asApp,
  attributeAt,
  count,
  date,
  findJsonLd,
  imageAt,
  interactions,
  isJsonObject,
  linkTo,
  parseDuration,
  parseMarkup,
  read,
  type Read,
  reasonFor,
  shape,
  text,
  toCounts,
  videoAt,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { handleIn, readCard } from "./card";

/** A post has an "activity" id, and another as a "share" or a "ugcPost". */
interface PostId {
  type: string;
  id: string;
}

const STOCK_PICTURES = "https://static.licdn.com/";

const authorSchema = shape({ name: text, url: text, image: shape({ url: webUrl }) });
const postingSchema = shape({
  "@id": text,
  "@type": text,
  articleBody: text,
  description: text,
  author: authorSchema,
  creator: authorSchema,
  datePublished: date,
  commentCount: count,
  interactionStatistic: interactions,
  contentUrl: webUrl,
  thumbnailUrl: webUrl,
  duration: text,
  sharedContent: shape({ url: webUrl, headline: text, articleBody: text, author: authorSchema }),
});
type Posting = Read<typeof postingSchema>;

export function postUrl({ type, id }: PostId): string {
  return `https://www.linkedin.com/feed/update/urn:li:${type}:${id}/`;
}

/** The page's JSON-LD is always there. Its markup, when it has any, adds to the media. */
export async function fromPage(
  http: Http,
  address: string,
  post: PostId,
): Promise<Findings | null> {
  const { text: html } = await http.getText(address, asApp);
  const entity =
    findJsonLd(html, "SocialMediaPosting", "DiscussionForumPosting") ??
    findJsonLd(html, "VideoObject");
  const posting = read(postingSchema, entity);
  if (!posting) return null;

  const page = parseMarkup(html);
  const canonical = attributeAt(page, 'link[rel="canonical"]', "href") ?? posting["@id"];
  const activityId = canonical?.match(/activity[-:](\d{15,})/)?.[1];
  if (post.type === "activity" && !html.includes(post.id)) return null;
  const activity = activityId ? { type: "activity", id: activityId } : post;

  const card = readCard(page.querySelector(`article[data-activity-urn$=":${activity.id}"]`));
  const author = posting.author ?? posting.creator;
  const isVideo = posting["@type"] === "VideoObject";
  const described = isVideo ? videoOf(posting) : picturesOf(entity?.image);
  // On a repost, the JSON-LD's picture is the quoted post's.
  const media = card.media?.length || card.quotedItem ? card.media : described;
  const counts = toCounts(posting.interactionStatistic);
  const shared = sharedBy(posting);
  return {
    canonicalUrl: postUrl(activity),
    text: posting.articleBody ?? (isVideo ? posting.description : card.text),
    authorName: author?.name ?? card.authorName,
    authorHandle: handleIn(author?.url) ?? canonical?.match(/\/posts\/([a-z\d-]+)_/i)?.[1],
    avatarUrl: author?.image?.url ?? card.avatarUrl,
    postedAt: posting.datePublished ?? timeOf(activity),
    counts: { ...counts, replies: posting.commentCount ?? counts.replies },
    media,
    quotedItem: card.quotedItem ?? shared.quotedItem,
    links: shared.links,
    error: card.error ?? reasonFor({ noVideo: isVideo && media?.[0]?.type === "image" }),
  };
}

export async function fromEmbed(http: Http, post: PostId): Promise<Findings | null> {
  const address = `https://www.linkedin.com/embed/feed/update/urn:li:${post.type}:${post.id}`;
  const response = await http.getText(address, asApp);
  const card = readCard(parseMarkup(response.text));
  return card.text || card.media?.length ? { ...card, postedAt: timeOf(post) } : null;
}

/** An id's high bits are the time at which it was given out. */
const timeOf = ({ id }: PostId) => parseDate(Number(BigInt(id) >> 22n));

function videoOf({ contentUrl, thumbnailUrl, duration }: Posting): RemoteMedia[] {
  if (!contentUrl) return imageAt(thumbnailUrl);
  return videoAt(contentUrl, { posterUrl: thumbnailUrl, durationSec: parseDuration(duration) });
}

/** One picture or several, each an address or an object that holds one. */
function picturesOf(image: unknown): RemoteMedia[] {
  return [image]
    .flat()
    .flatMap((picture) => imageAt(read(webUrl, isJsonObject(picture) ? picture.url : picture)))
    .filter(({ remoteUrl }) => !remoteUrl.startsWith(STOCK_PICTURES));
}

/** A post may share another post, which has an author, or a link. */
function sharedBy({ sharedContent = {} }: Posting): Findings {
  const { url, headline, articleBody, author } = sharedContent;
  if (!author?.name) return { links: linkTo(url, { title: headline }) };
  return {
    quotedItem: {
      sourceUrl: url,
      text: articleBody ?? headline,
      authorName: author.name,
      authorHandle: handleIn(author.url),
    },
  };
}
