import { type Findings, Unavailable } from "@/services/capture/platforms/platform";
import {
  asBrowser,
  attributeAt,
  count,
  date,
  flag,
  jsonString,
  optional,
  parseCount,
  parseMarkup,
  read,
  reasonFor,
  reasons,
  selectAll,
  shape,
  text,
  textAt,
  toWebUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { contentOf, isDeletedTitle, type PostAddress, postUrlIn } from "./post";

const recordSchema = jsonString(
  shape({ post: shape({ id: text, url: text, type: text, nsfw: flag, created_timestamp: date }) }),
);

/** Keeps a selector out of the title and the body, which can say anything and mention anyone. */
const NOT_BY_AUTHOR = ':not(#embed-title *, [id$="-post-rtjson-content"] *)';

const typesWithMedia = ["image", "gif", "gallery", "video"];

export async function fromEmbed(http: Http, address: PostAddress): Promise<Findings | null> {
  const page = await fetchEmbed(http, address);
  const post = readEmbed(page, address);
  if (!post && isDeleted(page)) throw new Unavailable(reasons.deleted);

  const record = recordIn(page);
  const originalId = record?.url?.match(/\/(?:gallery|comments)\/([a-z\d]+)/)?.[1];
  if (!post || record?.type !== "crosspost" || !originalId) return post;

  // A crosspost has a title and an author of its own, and the original's content.
  const originalPage = await optional(fetchEmbed(http, { id: originalId }));
  const original = originalPage && readEmbed(originalPage, { id: originalId });
  if (!original) return { ...post, error: reasons.noMedia };
  return {
    ...post,
    text: original.text,
    media: original.media,
    links: original.links,
    error: original.error,
  };
}

/** Asked under another subreddit than the post's, Reddit sends a stub that names the right one. */
async function fetchEmbed(http: Http, { id, subreddit = "_" }: PostAddress): Promise<Document> {
  async function askUnder(name: string) {
    const response = await http.getText(
      `https://embed.reddit.com/r/${name}/comments/${id}/`,
      asBrowser,
    );
    return parseMarkup(response.text);
  }

  const page = await askUnder(subreddit);
  const named = canonicalIn(page)
    .replace("/user/", "/r/u_")
    .match(/\/r\/([\w.-]+)\/comments\//)?.[1];
  return named && named !== subreddit && !titleIn(page) ? askUnder(named) : page;
}

const canonicalIn = (page: Document) => attributeAt(page, "#canonical-url-updater", "value") ?? "";

const titleIn = (page: Document) => textAt(page, "shreddit-embed-title, h1");

const recordIn = (page: Document) =>
  read(recordSchema, attributeAt(page, "shreddit-screenview-data", "data"))?.post;

function isDeleted(page: Document): boolean {
  const notices = selectAll(page, `:is(p, span, div, h1, h2)${NOT_BY_AUTHOR}`)
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === node.TEXT_NODE);
  return (
    isDeletedTitle(titleIn(page)) ||
    notices.some((node) =>
      /This post (has been|was) (deleted|removed)/.test(node.textContent ?? ""),
    )
  );
}

function readEmbed(page: Document, address: PostAddress): Findings | null {
  const { id } = address;
  const record = recordIn(page);
  const title = titleIn(page);
  const isRequested = record?.id === `t3_${id}` || page.querySelector(`#t3_${id}-embed-wrapper`);
  if (!title || !isRequested || isDeleted(page)) return null;

  const content = contentOf(page, id, toWebUrl(record?.url));
  const comments = selectAll(page, "a").map(
    (link) => link.textContent?.match(/View (\S+) comments?/)?.[1],
  );
  return {
    ...content,
    canonicalUrl: postUrlIn(canonicalIn(page), address),
    title,
    authorHandle: attributeAt(page, `a[href*="/user/"]${NOT_BY_AUTHOR}`, "href")?.match(
      /\/user\/([\w-]+)/,
    )?.[1],
    postedAt: record?.created_timestamp,
    contentWarning: record?.nsfw ? "Adult content" : undefined,
    counts: {
      likes: read(count, attributeAt(page, "faceplate-number", "number")),
      replies: parseCount(comments.findLast(Boolean)),
    },
    error: reasonFor({
      noMedia: typesWithMedia.includes(record?.type ?? "") && !content.media?.length,
    }),
  };
}
