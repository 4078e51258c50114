import type { CapturedLink, CapturedPost, RemoteMedia } from "@/services/capture/capture";
import { type Findings, Unavailable } from "@/services/capture/platforms/platform";
import {
  best,
  count,
  date,
  escapedText,
  firstFound,
  flag,
  identifier,
  imageAt,
  isAnother,
  linkTo,
  list,
  numeric,
  type Read,
  read,
  reasonFor,
  reasons,
  shape,
  text,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { answerTo, fetchPage, SITE } from "./page";

/** Old photos have no width, only one of these letters, from the smallest to the largest. */
const SIZE_TYPES = "smopqrxyzw";
const FILE_TYPES = ["video", "clip", "audio", "doc", "album"];

export const ownerSchema = shape({
  id: numeric,
  name: escapedText,
  first_name: escapedText,
  last_name: escapedText,
  screen_name: text,
  description: escapedText,
  photo_200: webUrl,
  photo_100: webUrl,
});
const photoSchema = shape({
  sizes: list(shape({ url: webUrl, type: text, width: numeric, height: numeric })),
});
const postFields = {
  id: identifier,
  owner_id: numeric,
  from_id: numeric,
  is_deleted: flag,
  date,
  text: escapedText,
  attachments: list(
    shape({
      type: text,
      photo: photoSchema,
      link: shape({
        url: webUrl,
        title: escapedText,
        description: escapedText,
        photo: photoSchema,
      }),
      video: shape({
        id: numeric,
        owner_id: numeric,
        title: escapedText,
        image: list(shape({ url: webUrl, width: numeric })),
      }),
    }),
  ),
};
const postSchema = shape(postFields);
const counter = shape({ count });
const wallSchema = shape({
  items: list(
    shape({
      ...postFields,
      copy_history: list(postSchema),
      likes: counter,
      reposts: counter,
      comments: counter,
      views: counter,
    }),
  ),
  groups: list(ownerSchema),
  profiles: list(ownerSchema),
});

type Post = Read<typeof postSchema>;
type Wall = Read<typeof wallSchema>;

export function fetchPost(http: Http, id: string): Promise<Findings | null> {
  const fromPage = async () => postInPage(await fetchPage(http, `wall${id}`), id);
  // VK leaves the data out of some visits at random, so a second one may have it.
  return firstFound(fromPage, fromPage);
}

const idOf = ({ owner_id, id }: Post) => (owner_id && id ? `${owner_id}_${id}` : undefined);

function postInPage(html: string, id: string): Findings | null {
  const wall = read(wallSchema, answerTo("wall.getById", html));
  if (!wall?.items) return null;
  const post = wall.items.find((item) => !isAnother(idOf(item), id));
  const quoted = post?.copy_history?.[0];
  if (!post || post.is_deleted || !(post.text || post.attachments?.length || quoted)) {
    throw new Unavailable(reasons.deleted);
  }

  const attachments = [post, quoted].flatMap((each) => each?.attachments ?? []);
  return {
    ...toCaptured(post, wall),
    counts: {
      likes: post.likes?.count,
      reposts: post.reposts?.count,
      replies: post.comments?.count,
      views: post.views?.count,
    },
    quotedItem: quoted && {
      ...toCaptured(quoted, wall),
      sourceUrl: idOf(quoted) && `${SITE}/wall${idOf(quoted)}`,
    },
    links: linksAmong(attachments),
    error: reasonFor({ someMedia: attachments.some(({ type = "" }) => FILE_TYPES.includes(type)) }),
  };
}

function toCaptured(post: Post, { groups, profiles }: Wall): CapturedPost {
  const authorId = post.from_id ?? post.owner_id ?? 0;
  // A negative id is a community's.
  const author = (authorId < 0 ? groups : profiles)?.find(({ id }) => id === Math.abs(authorId));
  return {
    ...authorOf(author),
    text: withoutMarks(post.text),
    postedAt: post.date,
    media: post.attachments?.flatMap(({ photo }) => toPhoto(photo)),
  };
}

export function authorOf(owner: Read<typeof ownerSchema> = {}): CapturedPost {
  const fullName = [owner.first_name, owner.last_name].filter(Boolean).join(" ");
  return {
    authorName: owner.name ?? (fullName || undefined),
    authorHandle: owner.screen_name,
    avatarUrl: owner.photo_200 ?? owner.photo_100,
  };
}

/** "[#alias|label|address]" is a link, and "[id1|Name]" a mention. */
function withoutMarks(marked: string | undefined): string | undefined {
  return marked
    ?.replace(/\[#alias\|[^|[\]]*\|([^[\]]+)\]/g, "$1")
    .replace(/\[(?:id|club|public)\d+\|([^[\]]+)\]/g, "$1")
    .replace(/\[(https?:[^|[\]]+)\|([^[\]]+)\]/g, "$2 ($1)");
}

function toPhoto(photo: Read<typeof photoSchema> | undefined): RemoteMedia[] {
  const size = best(photo?.sizes, ({ width, type = "s" }) => width || SIZE_TYPES.indexOf(type));
  return imageAt(size?.url, { width: size?.width || undefined, height: size?.height || undefined });
}

/** A video's file is not served to visitors, so it is kept as a link with its cover. */
function linksAmong(attachments: Post["attachments"] = []): CapturedLink[] {
  return attachments.flatMap(({ link, video }) => {
    if (video?.id && video.owner_id) {
      const imageUrl = best(video.image, (size) => size.width)?.url;
      return linkTo(`${SITE}/video${video.owner_id}_${video.id}`, { title: video.title, imageUrl });
    }
    const { url, photo, ...preview } = link ?? {};
    return linkTo(url, { ...preview, imageUrl: toPhoto(photo)[0]?.remoteUrl });
  });
}
