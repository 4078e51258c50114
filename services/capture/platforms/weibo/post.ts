import type { CapturedLink, CapturedPost, RemoteMedia } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  count,
  date,
  flag,
  identifier,
  type Read,
  reasonFor,
  secureUrl,
  shape,
  text,
} from "@/services/capture/reading";

export const SITE = "https://weibo.com";
export const mediaHeaders = { Referer: `${SITE}/` };

export const userSchema = shape({
  id: identifier,
  screen_name: text,
  description: text,
  avatar_large: secureUrl,
  profile_image_url: secureUrl,
});

/** What the mobile and the desktop site say alike. They differ in text and media. */
export const statusFields = {
  mid: identifier,
  bid: text,
  mblogid: text,
  created_at: date,
  isLongText: flag,
  pic_num: count,
  user: userSchema,
  attitudes_count: count,
  reposts_count: count,
  comments_count: count,
};

type Status = Read<ReturnType<typeof shape<typeof statusFields>>>;

/** A status with its text and media, as one of the two sites gave them. */
export interface Post {
  status: Status;
  text?: string;
  links?: CapturedLink[];
  media: RemoteMedia[];
  isTextCut: boolean;
  lacksVideo: boolean;
}

export function hasId({ mid, bid, mblogid }: Status, id: string): boolean {
  return [mid, bid, mblogid].includes(id);
}

export function authorOf(user: Read<typeof userSchema> = {}): CapturedPost {
  return { authorName: user.screen_name, avatarUrl: user.avatar_large ?? user.profile_image_url };
}

function addressOf({ user, bid, mblogid = bid }: Status): string | undefined {
  return user?.id && mblogid && `${SITE}/${user.id}/${mblogid}`;
}

function toCaptured(post: Post): CapturedPost {
  return {
    ...authorOf(post.status.user),
    // Weibo pads a text with zero-width spaces.
    text: post.text?.replaceAll("\u200b", "").trim() || undefined,
    postedAt: post.status.created_at,
    media: post.media,
  };
}

export function toFindings(post: Post, quoted: Post | undefined): Findings {
  const { status } = post;
  // In place of a deleted post there is a notice by nobody.
  const quote = quoted?.status.user?.screen_name ? quoted : undefined;
  const posts = quote ? [post, quote] : [post];
  return {
    ...toCaptured(post),
    canonicalUrl: addressOf(status),
    counts: {
      likes: status.attitudes_count,
      reposts: status.reposts_count,
      replies: status.comments_count,
    },
    links: post.links,
    quotedItem: quote && { ...toCaptured(quote), sourceUrl: addressOf(quote.status) },
    mediaHeaders,
    error: reasonFor({
      textCut: posts.some((each) => each.isTextCut),
      someMedia: posts.some((each) => each.media.length < (each.status.pic_num ?? 0)),
      noVideo: posts.some((each) => each.lacksVideo),
      noQuote: quote !== quoted,
    }),
  };
}
