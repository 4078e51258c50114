import type { RemoteMedia } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  best,
  count,
  date,
  identifier,
  imageAt,
  joinParagraphs,
  linkTo,
  list,
  numeric,
  type Read,
  reasonFor,
  shape,
  text,
  toSeconds,
  total,
  valuesOf,
  videoAt,
  webUrl,
} from "@/services/capture/reading";

const fileFields = { url: webUrl, width: numeric, height: numeric };
const imagesSchema = valuesOf(shape(fileFields));
const videosSchema = shape({
  video_list: valuesOf(shape({ ...fileFields, thumbnail: webUrl, duration: numeric })),
});
const personSchema = shape({
  full_name: text,
  username: text,
  image_medium_url: webUrl,
  image_small_url: webUrl,
});
const blockSchema = shape({ text, image: shape({ images: imagesSchema }), video: videosSchema });

export const pinSchema = shape({
  id: identifier,
  title: text,
  grid_title: text,
  description: text,
  alt_text: text,
  link: webUrl,
  rich_metadata: shape({ title: text }),
  created_at: date,
  native_creator: personSchema,
  pinner: personSchema,
  repin_count: count,
  reaction_counts: valuesOf(count),
  aggregated_pin_data: shape({ comment_count: count }),
  images: imagesSchema,
  videos: videosSchema,
  carousel_data: shape({
    carousel_slots: list(shape({ images: imagesSchema, videos: videosSchema })),
  }),
  story_pin_data: shape({ pages: list(shape({ blocks: list(blockSchema) })) }),
});

export function toFindings(pin: Read<typeof pinSchema>): Findings {
  const author = pin.native_creator ?? pin.pinner;
  const blocks = pin.story_pin_data?.pages?.flatMap((page) => page.blocks ?? []) ?? [];
  const slots = pin.carousel_data?.carousel_slots ?? [];
  // Stories and carousels have `images` too, but that is only their cover.
  const media = [
    blocks.flatMap((block) => toMedia(block.video, block.image?.images)),
    slots.flatMap((slot) => toMedia(slot.videos, slot.images)),
    toMedia(pin.videos, pin.images).map((only) => ({ ...only, alt: pin.alt_text })),
  ].find((found) => found.length > 0);

  return {
    title: pin.title ?? pin.grid_title,
    text: joinParagraphs([pin.description, ...blocks.map((block) => block.text)]),
    authorName: author?.full_name,
    authorHandle: author?.username,
    avatarUrl: author?.image_medium_url ?? author?.image_small_url,
    postedAt: pin.created_at,
    counts: {
      likes: total(pin.reaction_counts),
      reposts: pin.repin_count,
      replies: pin.aggregated_pin_data?.comment_count,
    },
    media,
    isCarousel: media && media.length > 1,
    links: linkTo(pin.link, { title: pin.rich_metadata?.title }),
    error: reasonFor({ noMedia: !media }),
  };
}

function toMedia(
  videos: Read<typeof videosSchema> | undefined,
  images: Read<typeof imagesSchema> | undefined,
): RemoteMedia[] {
  const versions = videos?.video_list?.filter(({ url }) => url) ?? [];
  const file = best(
    versions.filter(({ url }) => url?.includes(".mp4")),
    ({ width }) => width,
  );
  const video = file ?? versions[0];
  if (!video) return toImage(images);
  const { url, width, height, thumbnail: posterUrl, duration } = video;
  return videoAt(url, { width, height, posterUrl, durationSec: toSeconds(duration), isHls: !file });
}

/** The upload if it is listed. Its address cannot be guessed, since its file type may differ. */
function toImage(sizes: Read<typeof imagesSchema> = []): RemoteMedia[] {
  const uncropped = sizes.filter(({ url }) => url && !url.includes("/600x315/"));
  const upload = uncropped.find(({ url }) => url?.includes("/originals/"));
  const { url, width, height } = upload ?? best(uncropped, (size) => size.width) ?? {};
  return imageAt(url, { width, height });
}
