import type { Counts } from "@/lib/item";
import { parseWebUrl } from "@/lib/links";
import { parseDate } from "@/lib/parseDate";
import type { CapturedLink, RemoteMedia } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  asVideo,
  attributeAt,
  distinctLinks,
  imageAt,
  jsonAfter,
  linkTo,
  list,
  numeric,
  parseCount,
  parseFragment,
  parseMarkup,
  proseOf,
  read,
  reasonFor,
  removeAll,
  selectAll,
  shape,
  text,
  textAt,
  urlAt,
  webUrl,
} from "@/services/capture/reading";

import { canonicalOf, type PostLink, SITE, toPostLink } from "./links";

const MESSAGE = '[data-testid="post_message"]';
const OUTSIDE_LINK = 'a[href*="facebook.com/l.php"]';
const avatarPath = /\/t[\d.]+-1\//;
const stockAlt = /^(No photo description available|未提供相片說明)/;

const videosSchema = list(
  shape({ hd_src: webUrl, sd_src: webUrl, original_width: numeric, original_height: numeric }),
);

/** Judged by what it holds, since a working video's page also has a hidden "unavailable" notice. */
export function postInEmbed(html: string, link: PostLink): Findings | null {
  const page = parseMarkup(html);
  const video = read(videosSchema, jsonAfter(html, '"videoData"'))?.[0];
  const file = video?.hd_src ?? video?.sd_src;
  const images = selectAll(page, "img");
  const avatar = images.find(isAvatar);
  const photos = images.filter(isPhoto).flatMap(toPhoto);
  const message = messageIn(page);
  const ownLink = permalinkIn(page);
  if (!(avatar || message.text || file) || isAnotherPost(ownLink, link)) return null;

  const post = {
    canonicalUrl: canonicalOf(ownLink ?? link),
    text: message.text,
    links: distinctLinks([...linkCardIn(page), ...message.links]),
    authorName: read(text, avatar?.getAttribute("aria-label")),
    avatarUrl: sourceOf(avatar),
    postedAt: parseDate(attributeAt(page, "abbr[data-utime]", "data-utime")),
    counts: countsIn(page),
  };
  if (!video && !page.querySelector("video")) {
    return {
      ...post,
      kind: "post",
      media: photos,
      error: reasonFor({ someMedia: isAlbumCut(page) }),
    };
  }
  const details = {
    posterUrl: photos[0]?.remoteUrl,
    width: video?.original_width,
    height: video?.original_height,
  };
  return {
    ...post,
    title: textAt(page, 'video ~ div a[href*="/watch/?"]'),
    ...asVideo(file, details),
  };
}

const sourceOf = (image: Element | undefined) => read(webUrl, image?.getAttribute("src"));
const isAvatar = (image: Element) => avatarPath.test(sourceOf(image) ?? "");
const isPhoto = (image: Element) =>
  sourceOf(image)?.includes("//scontent") && !isAvatar(image) && !image.closest(OUTSIDE_LINK);

function toPhoto(image: Element): RemoteMedia[] {
  const alt = read(text, image.getAttribute("alt"));
  return imageAt(sourceOf(image), { alt: alt?.match(stockAlt) ? undefined : alt });
}

/** A large album shows its first photos, and "+12" over the last of them. */
function isAlbumCut(page: Document): boolean {
  return selectAll(page, "div").some(
    (box) => !box.firstElementChild && /^\+\d+$/.test(box.textContent ?? ""),
  );
}

function targetOf(anchor: Element | undefined): string | undefined {
  return read(webUrl, parseWebUrl(anchor?.getAttribute("href") ?? "")?.searchParams.get("u"));
}

function messageIn(page: Document) {
  const message = parseFragment(page.querySelector(MESSAGE)?.innerHTML);
  // The folded text is all there. These are only the dots and "See more".
  removeAll(message, ".text_exposed_hide");
  // Mentions lose their address, and so stay plain names.
  for (const anchor of selectAll(message, "a")) anchor.setAttribute("href", targetOf(anchor) ?? "");
  return proseOf(message);
}

function linkCardIn(page: Document): CapturedLink[] {
  const card = selectAll(page, `${OUTSIDE_LINK}[aria-label]`).find(
    (anchor) => !anchor.closest(MESSAGE),
  );
  return linkTo(targetOf(card), {
    title: read(text, card?.getAttribute("aria-label")),
    description: textAt(card, ".accessible_elem"),
    imageUrl: urlAt(card, "img", "src"),
  });
}

const buttonsIn = (page: Document) => page.querySelector(".embeddedLikeButton")?.closest("tr");

/** The buttons' titles follow the page's language, so they are told apart by their order. */
function countsIn(page: Document): Counts {
  const [likes, replies, reposts] = selectAll(buttonsIn(page), "[title]").map((button) =>
    parseCount(button.textContent ?? undefined),
  );
  return { likes, replies, reposts };
}

/** The Comment button leads to the post's numeric address, also when it was shared as "pfbid…". */
function permalinkIn(page: Document): PostLink | null {
  const url = parseWebUrl(attributeAt(buttonsIn(page), "a", "href") ?? "", SITE);
  return url && toPostLink(url);
}

/** A post, its photo and its video each have an id, so only numeric ids of one type compare. */
function isAnotherPost(found: PostLink | null, wanted: PostLink): boolean {
  return (
    found?.type === wanted.type && /^\d+$/.test(found.id + wanted.id) && found.id !== wanted.id
  );
}
