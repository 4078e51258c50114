import type { RemoteMedia } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  asApp,
  asVideo,
  attributeAt,
  count,
  flag,
  imageAt,
  jsonAfter,
  jsonString,
  list,
  numeric,
  parseCount,
  parseFragment,
  parseMarkup,
  proseOf,
  type Read,
  read,
  reasonFor,
  removeAll,
  selectAll,
  shape,
  text,
  textAt,
  urlAt,
  videoAt,
  webUrl,
  widestIn,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

const slideFields = {
  is_video: flag,
  display_url: webUrl,
  video_url: webUrl,
  video_duration: numeric,
  accessibility_caption: text,
  dimensions: shape({ width: numeric, height: numeric }),
};
const slideSchema = shape(slideFields);
const userSchema = shape({ username: text, full_name: text, profile_pic_url: webUrl });
const postSchema = shape({
  ...slideFields,
  shortcode: text,
  owner: userSchema,
  video_view_count: count,
  edge_liked_by: shape({ count }),
  edge_media_to_comment: shape({ count }),
  edge_media_to_caption: shape({ edges: list(shape({ node: shape({ text }) })) }),
  edge_sidecar_to_children: shape({ edges: list(shape({ node: slideSchema })) }),
});
const contextSchema = jsonString(
  shape({ context: userSchema, gql_data: shape({ shortcode_media: postSchema }) }),
);

type Slide = Read<typeof slideSchema>;

/** Every post is in the markup. Videos and carousels are also there as data, which says more. */
interface Embed {
  page: Document;
  data: Read<typeof postSchema>;
}

const contextIn = (html: string) => read(contextSchema, jsonAfter(html, '"contextJSON"'));

export async function fetchEmbed(http: Http, address: string): Promise<Embed> {
  const response = await http.getText(`${address}embed/captioned/`, asApp);
  return {
    page: parseMarkup(response.text),
    data: contextIn(response.text)?.gql_data?.shortcode_media ?? {},
  };
}

export function isBroken({ page }: Embed): boolean {
  return page.querySelector(".EmbedBrokenMedia") !== null;
}

export function postInEmbed(embed: Embed, code: string): Findings | null {
  const { page, data } = embed;
  const permalink = attributeAt(page, ".Embed", "data-permalink");
  const ownCode = data.shortcode ?? permalink?.match(/\/(?:p|reel|tv)\/([\w-]+)/)?.[1];
  const authorHandle = data.owner?.username ?? textAt(page, ".UsernameText");
  const isRequested = ownCode ? code.startsWith(ownCode) : authorHandle !== undefined;
  if (!isRequested) return null;
  return {
    text: data.edge_media_to_caption?.edges?.[0]?.node?.text ?? captionIn(page),
    authorName: data.owner?.full_name,
    authorHandle,
    avatarUrl: data.owner?.profile_pic_url ?? avatarIn(page, authorHandle),
    counts: {
      likes: data.edge_liked_by?.count ?? likesIn(page),
      replies: data.edge_media_to_comment?.count ?? parseCount(textAt(page, ".CaptionComments")),
      views: data.video_view_count,
    },
    ...slidesIn(embed),
  };
}

function captionIn(page: Document): string | undefined {
  const caption = parseFragment(page.querySelector(".Caption")?.innerHTML);
  removeAll(caption, ".CaptionUsername, .CaptionComments");
  return proseOf(caption).text;
}

function likesIn(page: Document): number | undefined {
  const written = textAt(page, ".SocialProof");
  return written?.includes("view") ? undefined : parseCount(written);
}

/** A joint post shows the avatars of all its authors. */
function avatarIn(page: Document, handle: string | undefined): string | undefined {
  const own = selectAll(page, ".CollabAvatar img").find(
    (image) => image.getAttribute("alt") === handle,
  );
  return read(webUrl, own?.getAttribute("src")) ?? urlAt(page, ".Avatar img", "src");
}

/** Square crops follow the whole picture at the same widths, so the first of the widest is taken. */
function pictureIn(page: Document): string | undefined {
  const picture = ".EmbeddedMediaImage";
  return widestIn(attributeAt(page, picture, "srcset")) ?? urlAt(page, picture, "src");
}

function slidesIn({ page, data }: Embed): Findings {
  const slides = data.edge_sidecar_to_children?.edges?.flatMap((edge) => edge.node ?? []) ?? [];
  if (slides.length > 0) {
    const error = reasonFor({ someMedia: slides.some((slide) => !fileOf(slide)) });
    return { kind: "post", isCarousel: true, media: slides.flatMap(toMedia), error };
  }

  const type = attributeAt(page, "[data-media-type]", "data-media-type");
  const slide = { ...data, display_url: data.display_url ?? pictureIn(page) };
  if (slide.is_video || type === "GraphVideo") return asVideo(slide.video_url, videoDetails(slide));

  const isCarousel = type === "GraphSidecar";
  const error = reasonFor({ someMedia: isCarousel || !slide.display_url });
  return { kind: "post", isCarousel, media: toMedia(slide), error };
}

const fileOf = (slide: Slide) => (slide.is_video ? slide.video_url : slide.display_url);

function videoDetails(slide: Slide) {
  return {
    ...slide.dimensions,
    posterUrl: slide.display_url,
    durationSec: slide.video_duration,
    alt: slide.accessibility_caption,
  };
}

/** A slide whose video is withheld keeps its place as a picture. */
function toMedia(slide: Slide): RemoteMedia[] {
  if (slide.video_url) return videoAt(slide.video_url, videoDetails(slide));
  return imageAt(slide.display_url, { ...slide.dimensions, alt: slide.accessibility_caption });
}

export async function profileFromEmbed(http: Http, address: string): Promise<Findings | null> {
  const response = await http.getText(`${address}embed/`, asApp);
  const user = contextIn(response.text)?.context;
  if (!user?.username) return null;
  return {
    authorName: user.full_name,
    authorHandle: user.username,
    avatarUrl: user.profile_pic_url,
  };
}
