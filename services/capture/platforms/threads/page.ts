import type { CapturedPost, RemoteMedia } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  asBrowser,
  count,
  date,
  findDeep,
  flag,
  imageAt,
  isHost,
  jsonScripts,
  linkTo,
  list,
  numeric,
  read,
  type Read,
  reasonFor,
  shape,
  text,
  toWebUrl,
  videoAt,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

const slideFields = {
  media_type: numeric,
  accessibility_caption: text,
  original_width: numeric,
  original_height: numeric,
  image_versions2: shape({ candidates: list(shape({ url: webUrl })) }),
  video_versions: list(shape({ url: webUrl })),
};
const mediaFields = { ...slideFields, carousel_media: list(shape(slideFields)) };

const basicFields = {
  ...mediaFields,
  code: text,
  taken_at: date,
  caption: shape({ text }),
  user: shape({ username: text, full_name: text, profile_pic_url: webUrl }),
};
const quoteSchema = shape({
  ...basicFields,
  text_post_app_info: shape({ linked_inline_media: shape(mediaFields) }),
});

const postSchema = shape({
  ...basicFields,
  like_count: count,
  text_post_app_info: shape({
    direct_reply_count: count,
    repost_count: count,
    linked_inline_media: shape(mediaFields),
    link_preview_attachment: shape({ url: webUrl, title: text, image_url: webUrl }),
    share_info: shape({
      quoted_post: quoteSchema,
      quoted_attachment_post: quoteSchema,
      reposted_post: quoteSchema,
      quoted_attachment_post_unavailable: flag,
    }),
  }),
});
type Post = Read<typeof postSchema>;

const VIDEO = 2;

export async function fromPage(
  http: Http,
  address: string,
  code: string,
): Promise<Findings | null> {
  const page = await http.getText(address, asBrowser);
  // The page also holds replies and strangers' posts, even when this one is gone.
  const found = findDeep(
    jsonScripts(page.text, "data-sjs"),
    (post) => post.code === code && "user" in post && ("caption" in post || "taken_at" in post),
  );
  const post = read(postSchema, found);
  if (!post) return null;

  const info = post.text_post_app_info ?? {};
  const { share_info: shared, link_preview_attachment: card } = info;
  const quote = shared?.quoted_post ?? shared?.quoted_attachment_post ?? shared?.reposted_post;
  return {
    ...toPost(post),
    counts: {
      likes: post.like_count,
      reposts: info.repost_count,
      replies: info.direct_reply_count,
    },
    quotedItem: quote && {
      ...toPost(quote),
      sourceUrl: quote.code && `https://www.threads.com/t/${quote.code}`,
    },
    isCarousel: slidesOf(post).length > 1,
    links: linkTo(unwrapped(card?.url), { title: card?.title, imageUrl: card?.image_url }),
    error: reasonFor({
      noVideo: slidesOf(post).some((slide) => slide.media_type === VIDEO && !videoUrlOf(slide)),
      noQuote: shared?.quoted_attachment_post_unavailable,
    }),
  };
}

function toPost(post: Post): CapturedPost {
  const own = slidesOf(post).flatMap(toMedia);
  const fromInstagram = post.text_post_app_info?.linked_inline_media;
  return {
    text: post.caption?.text,
    authorName: post.user?.full_name,
    authorHandle: post.user?.username,
    avatarUrl: post.user?.profile_pic_url,
    postedAt: post.taken_at,
    media: own.length === 0 && fromInstagram ? slidesOf(fromInstagram).flatMap(toMedia) : own,
  };
}

const slidesOf = (post: Post): Post[] =>
  post.carousel_media?.length ? post.carousel_media : [post];

const videoUrlOf = (slide: Post) => slide.video_versions?.[0]?.url;

function toMedia(slide: Post): RemoteMedia[] {
  // The first candidate is the whole picture. Later ones are smaller, or cropped square.
  const picture = slide.image_versions2?.candidates?.[0]?.url;
  const video = videoUrlOf(slide);
  const details = {
    alt: slide.accessibility_caption,
    width: slide.original_width,
    height: slide.original_height,
  };
  return video ? videoAt(video, { ...details, posterUrl: picture }) : imageAt(picture, details);
}

/** Links to other sites pass through a page that counts the taps. */
function unwrapped(link: string | undefined): string | undefined {
  if (!link) return undefined;
  const url = new URL(link);
  const isWrapped = isHost(url, "l.threads.com", "l.threads.net");
  return isWrapped ? toWebUrl(url.searchParams.get("u") ?? link) : link;
}
