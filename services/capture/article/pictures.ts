import { isTag, Text, type ChildNode, type Element } from "domhandler";

import {
  collapseSpaces,
  createElement,
  elementsNamed,
  isBlank,
  names,
  rewrite,
} from "@/services/html/nodes";
import { realImageSource } from "@/services/html/realImageSource";

import { isSamePhoto } from "./samePhoto";

export interface ArticlePicture {
  url: string;
  alt?: string;
  width?: number;
  height?: number;
}

export const PICTURE = names("img");

const MAX_TRACKER_SIZE = 3;
const ADVERT = /\/adserver\/|doubleclick\.net\//;
const EMOJI =
  /^(?:\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}\u{1f3fb}-\u{1f3ff}\u200d\ufe0f])+$/u;

/** Undefined for a size such as "100%" or "auto". */
const pixels = (size = ""): number | undefined =>
  /^[1-9]\d*(?:px)?$/.test(size) ? parseInt(size, 10) : undefined;

/** Besides `<img>`, an empty box that a script would fill with the picture that it names. */
export function isPicture({ name, attribs, children }: Element): boolean {
  if (name === "img" || name === "amp-img") return true;
  return /\.(?:jpe?g|png|webp)/i.test(attribs["data-src"] ?? "") && children.every(isBlank);
}

/** An `<img>` with one plain source. A drawn emoji becomes text, and a tracking pixel nothing. */
export function copyPicture(image: Element, baseUrl: string): Element | Text | null {
  const alt = collapseSpaces(image.attribs.alt ?? "");
  if (EMOJI.test(alt)) return new Text(alt);
  const src = realImageSource(image, baseUrl);
  if (!src || ADVERT.test(src)) return null;

  const width = pixels(image.attribs.width);
  const height = pixels(image.attribs.height);
  const isDot =
    image.attribs.width === "0" || [width, height].some((size) => size && size <= MAX_TRACKER_SIZE);
  // A lazy picture may state the size of its placeholder.
  if (isDot) return image.attribs["data-src"] ? createElement("img", { src, alt }) : null;
  return createElement("img", { src, alt, width: `${width ?? ""}`, height: `${height ?? ""}` });
}

/** Of one picture twice in a row, the first is a blurred or lazy stand-in for the second. */
export function dropStandIns(body: Element): void {
  const standIns = new Set<Element>();
  let previous: Element | undefined;
  function visit(node: ChildNode): void {
    if (!isTag(node)) previous = isBlank(node) ? previous : undefined;
    else if (node.name !== "img") node.children.forEach(visit);
    else {
      if (previous && isSamePhoto(previous.attribs.src ?? "", node.attribs.src ?? "")) {
        standIns.add(previous);
      }
      previous = node;
    }
  }
  visit(body);
  if (standIns.size > 0) rewrite(body, (element) => (standIns.has(element) ? [] : element));
}

export function describePicture({ attribs }: Element): ArticlePicture {
  const { src = "", alt, width, height } = attribs;
  return { url: src, alt: alt || undefined, width: pixels(width), height: pixels(height) };
}

export function listPictures(body: Element): ArticlePicture[] {
  const pictures = elementsNamed(body, "img").map(describePicture);
  return [...new Map(pictures.map((picture) => [picture.url, picture])).values()];
}
