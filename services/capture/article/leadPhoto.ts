import { isTag, Text, type Element } from "domhandler";

import { parseWebUrl } from "@/lib/links";
import { readJsonLd } from "@/services/capture/page/jsonLd";
import { metaContents } from "@/services/capture/page/metaTags";
import { treeToText } from "@/services/html/htmlToText";
import {
  collapseSpaces,
  createElement,
  elementsNamed,
  pathOf,
  setChildren,
  textOf,
} from "@/services/html/nodes";
import type { ParsedPage } from "@/services/html/parsePage";
import { realImageSource } from "@/services/html/realImageSource";

import { isFurniture, isUnseen, showsWriter } from "./furniture";
import { describePicture } from "./pictures";
import { seemsSamePhoto } from "./samePhoto";

interface Photo {
  src: string;
  alt?: string;
  /** The figure that holds it on the page. */
  figure?: Element;
}

const MIN_PHOTO_WIDTH = 300;
/** A picture that comes after no more text than this opens the article. */
const MAX_OPENING_LENGTH = 100;
/** With more elements between them, a heading is the site's and not this text's. */
const MAX_HEADLINE_DISTANCE = 200;

/** What sites share when a story has no photo: their logo, or a card drawn from the title. */
const NOT_A_PHOTO = [
  /(?:logo|favicon|avatar)s?(?![a-z])/i,
  /[^a-z](?:icon|blank|placeholder|fallback|default)(?![a-z])[^/]*$/i,
  /\/(?:og|og-?image|opengraph-image|share|social-card)(?:\.\w+)?$/i,
  /\.svg$/i,
];

const mayBePhoto = (src: string) =>
  !NOT_A_PHOTO.some((pattern) => pattern.test(new URL(src).pathname));
const isWide = (image: Element) => (describePicture(image).width ?? Infinity) >= MIN_PHOTO_WIDTH;

/** Puts the lead photo at the top of a body that lacks it. `text` is the body's place on the page. */
export function addLeadPhoto(body: Element, page: ParsedPage, text: Element | undefined): void {
  const shared = sharedPhoto(page);
  const photo =
    (text && photoAbove(text, page, shared)) ?? (opensWithPhoto(body) ? undefined : shared);
  if (!photo) return;
  const { src, alt = "", figure } = photo;
  if (elementsNamed(body, "img").some(({ attribs }) => seemsSamePhoto(attribs.src ?? "", src))) {
    return;
  }

  const parts = [createElement("img", { src, alt })];
  const [caption] = figure ? elementsNamed(figure, "figcaption").map(treeToText) : [];
  if (caption) parts.push(createElement("figcaption", {}, [new Text(collapseSpaces(caption))]));
  setChildren(body, [createElement("figure", {}, parts), ...body.children]);
}

/** The photo that the page offers for previews of its link. */
function sharedPhoto(page: ParsedPage): Photo | undefined {
  const address =
    metaContents(page, "og:image", "twitter:image")[0] ?? readJsonLd(page.jsonLd).imageUrl;
  const src = address && parseWebUrl(address, page.baseUrl)?.href;
  const width = Number(metaContents(page, "og:image:width")[0]) || Infinity;
  return src && width >= MIN_PHOTO_WIDTH && mayBePhoto(src) ? { src } : undefined;
}

/** The photo that the page shows with its headline. */
function photoAbove(text: Element, page: ParsedPage, shared: Photo | undefined): Photo | undefined {
  const spine = pathOf(text);
  const images = headerOf(text, page.elements).filter(({ name }) => name === "img");
  const photos = images.filter(isWide).flatMap((image) => {
    const branch = pathOf(image).filter((element) => !spine.includes(element));
    if (branch.some((outer) => isUnseen(outer) || isFurniture(outer) || showsWriter(outer))) {
      return [];
    }
    const src = realImageSource(image, page.baseUrl);
    const figure = branch.find(({ name }) => name === "figure");
    return src && mayBePhoto(src) ? { src, alt: image.attribs.alt, figure } : [];
  });
  return (
    photos.find(({ figure }) => figure) ??
    photos.find(({ src }) => shared && seemsSamePhoto(src, shared.src))
  );
}

/** The elements from the article's start or its headline up to its text. */
function headerOf(text: Element, elements: Element[]): Element[] {
  const end = elements.indexOf(text);
  const before = elements.slice(Math.max(0, end - MAX_HEADLINE_DISTANCE), end);
  const article = pathOf(text).find(({ name }) => name === "article");
  const headline = before.findLast(({ name }) => name === "h1");
  const start = before.findIndex((element) => element === article || element === headline);
  return start < 0 ? [] : before.slice(start);
}

/** An opening photo is the lead photo, though its address may have nothing of the shared one. */
function opensWithPhoto(body: Element): boolean {
  let length = 0;
  for (const block of body.children.filter(isTag)) {
    if (elementsNamed(block, "img").some(isWide)) return true;
    length += textOf(block).length;
    if (length > MAX_OPENING_LENGTH) break;
  }
  return false;
}
