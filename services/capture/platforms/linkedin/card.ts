import type { CapturedPost, RemoteMedia } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  attributeAt,
  best,
  imageAt,
  jsonString,
  linesAt,
  list,
  type Markup,
  numeric,
  parseCount,
  read,
  removeAll,
  selectAll,
  shape,
  text,
  textAt,
  urlAt,
  videoAt,
  webUrl,
} from "@/services/capture/reading";

const sourcesSchema = jsonString(list(shape({ src: webUrl, type: text, "data-bitrate": numeric })));

const AUTHOR = 'a[data-tracking-control-name$="actor-name"]';
const NO_DOCUMENT = "The attached document isn't offered without a login.";

export function handleIn(profileUrl: string | undefined): string | undefined {
  return profileUrl?.match(/\/(?:in|company|school|showcase)\/([^/?]+)/)?.[1];
}

/** A post's markup, which its page and its embed have in common. */
export function readCard(card: Markup): Findings {
  removeAll(card, ".comment");
  const quote = card?.querySelector('[data-test-id="feed-reshare-content"]');
  quote?.remove();
  const countIn = (name: string) => parseCount(attributeAt(card, `[${name}]`, name));
  return {
    ...toPost(card),
    counts: { likes: countIn("data-num-reactions"), replies: countIn("data-num-comments") },
    quotedItem: quote ? toPost(quote) : undefined,
    error: card?.querySelector("[data-native-document-config]") ? NO_DOCUMENT : undefined,
  };
}

function toPost(post: Markup): CapturedPost {
  const pictures = selectAll(post, '[data-test-id="feed-images-content"] img').flatMap((image) =>
    imageAt(read(webUrl, image.getAttribute("data-delayed-url")), { alt: altOf(image) }),
  );
  return {
    text: linesAt(post, '[data-test-id$="__commentary"]'),
    authorName: textAt(post, AUTHOR),
    authorHandle: handleIn(attributeAt(post, AUTHOR, "href")),
    avatarUrl: urlAt(post, 'a[data-tracking-control-name$="actor-image"] img', "data-delayed-url"),
    media: [...pictures, ...selectAll(post, "video[data-sources]").flatMap(toVideo)],
  };
}

function altOf(image: Element): string | undefined {
  const alt = read(text, image.getAttribute("alt"));
  return alt?.startsWith("No alt") ? undefined : alt;
}

function toVideo(video: Element): RemoteMedia[] {
  const sources = read(sourcesSchema, video.getAttribute("data-sources"));
  const files = sources?.filter(({ src, type }) => src && type === "video/mp4");
  return videoAt(best(files, (file) => file["data-bitrate"])?.src, {
    posterUrl: read(webUrl, video.getAttribute("data-poster-url")),
  });
}
