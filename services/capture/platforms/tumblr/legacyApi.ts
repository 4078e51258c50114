import type { RemoteMedia } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  count,
  date,
  distinctLinks,
  filesOnly,
  htmlText,
  identifier,
  imageAt,
  jsonAfter,
  jsonString,
  linkTo,
  list,
  mediaOfElement,
  numeric,
  parseFragment,
  parseJson,
  proseOf,
  type Read,
  read,
  reasons,
  selectAll,
  shape,
  text,
  webUrl,
  widestIn,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { blockSchema, linksOfBlock, mediaOfBlock } from "./blocks";

const photoFields = { "photo-url-1280": webUrl, width: numeric, height: numeric, caption: text };

const postSchema = shape({
  ...photoFields,
  id: identifier,
  "unix-timestamp": date,
  "note-count": count,
  tumblelog: shape({ name: text, title: text, avatar_url_512: webUrl }),
  photos: list(shape(photoFields)),
  "regular-title": htmlText,
  "conversation-title": htmlText,
  "conversation-text": text,
  "link-url": webUrl,
  "link-text": htmlText,
  "video-source": webUrl,
  // Each type of post keeps its HTML under names of its own.
  "regular-body": text,
  "photo-caption": text,
  "video-player": text,
  "video-caption": text,
  "audio-player": text,
  "audio-caption": text,
  "link-description": text,
  "quote-text": text,
  "quote-source": text,
  question: text,
  answer: text,
});
type Post = Read<typeof postSchema>;

const answerSchema = shape({ posts: list(postSchema) });

export async function fromLegacyApi(
  http: Http,
  origin: string,
  id: string,
): Promise<Findings | null> {
  const response = await http.getText(`${origin}/api/read/json?id=${id}`);
  const answer = jsonAfter(response.text, "var tumblr_api_read") ?? parseJson(response.text);
  const post = read(answerSchema, answer)?.posts?.find((candidate) => candidate.id === id);
  if (!post) return null;

  const blog = post.tumblelog;
  const body = bodyOf(post);
  const media = [...photosOf(post), ...selectAll(body, "img, video").flatMap(toMedia)];
  const blocks = selectAll(body, "[data-npf]").flatMap((element) => blockAround(element) ?? []);
  // These links only credit a reblog's writers, whose names stay in the text.
  for (const credit of selectAll(body, "a.tumblr_blog")) credit.removeAttribute("href");
  const prose = proseOf(body);
  return {
    canonicalUrl: blog?.name && `https://www.tumblr.com/${blog.name}/${id}`,
    title: post["regular-title"] ?? post["conversation-title"],
    text: prose.text ?? post["conversation-text"],
    authorName: blog?.title,
    authorHandle: blog?.name,
    avatarUrl: blog?.avatar_url_512,
    postedAt: post["unix-timestamp"],
    // This route gives likes, reblogs and replies as one total.
    counts: { likes: post["note-count"] },
    media,
    mediaHeaders: filesOnly,
    links: distinctLinks([
      ...linkTo(post["link-url"] ?? post["video-source"], { title: post["link-text"] }),
      ...blocks.flatMap(linksOfBlock),
      ...prose.links,
    ]),
    error: post["audio-player"] && reasons.noAudio,
  };
}

function bodyOf(post: Post): Element {
  const parts = [
    post["video-player"] ?? post["quote-text"] ?? post.question,
    post["regular-body"] ?? post["quote-source"] ?? post.answer ?? post["link-description"],
    post["photo-caption"] ?? post["video-caption"] ?? post["audio-caption"],
  ];
  return parseFragment(parts.filter(Boolean).join("<hr>"));
}

function photosOf(post: Post): RemoteMedia[] {
  const photos = post.photos?.length ? post.photos : [post];
  return photos.flatMap((photo) =>
    imageAt(photo["photo-url-1280"], {
      width: photo.width,
      height: photo.height,
      alt: photo.caption,
    }),
  );
}

/** Newer posts carry the block that a piece of their HTML was made from. */
function blockAround(element: Element) {
  return read(jsonString(blockSchema), element.closest("[data-npf]")?.getAttribute("data-npf"));
}

function toMedia(element: Element): RemoteMedia[] {
  const fromBlock = mediaOfBlock(blockAround(element) ?? {});
  if (fromBlock.length > 0) return fromBlock;

  return mediaOfElement(element).map((media) => ({
    ...media,
    remoteUrl: widestIn(element.getAttribute("srcset")) ?? media.remoteUrl,
    width: read(numeric, element.getAttribute("data-orig-width")),
    height: read(numeric, element.getAttribute("data-orig-height")),
  }));
}
