import type { Element } from "domhandler";

import { parseWebUrl } from "@/lib/links";
import { isInside } from "@/services/html/nodes";
import { realImageSource } from "@/services/html/realImageSource";

import type { Rewrite } from "./wantedFiles";

const UNSEEN_STYLE = /display:\s*none|visibility:\s*hidden|(?:^|[;\s])(?:width|height):\s*[01]px/i;
const PHOTO_FILE = /\.(?:jpe?g|png|webp|avif)\b/i;
/** Sites fade a picture in from their scripts, once it has loaded. */
const LOADED_STYLE = "opacity:1!important;visibility:visible!important;filter:none!important";

export const isLazy = ({ attribs }: Element): boolean =>
  /lazy/i.test(attribs.class ?? "") ||
  Object.keys(attribs).some((name) => /^data-.*(?:src|lazy|original)/.test(name));

function isTrackingPixel(image: Element): boolean {
  if (isLazy(image)) return false;
  const { width = "", height = "", style = "", src = "", alt, srcset } = image.attribs;
  if (/^[01](?:px)?$/.test(width) || /^[01](?:px)?$/.test(height)) return true;
  if (UNSEEN_STYLE.test(style)) return true;
  const looksLikeContent = alt || width || srcset || PHOTO_FILE.test(src);
  return !looksLikeContent && isInside(image, "noscript");
}

function showAsLoaded({ attribs }: Element): void {
  attribs.style = [attribs.style, LOADED_STYLE].filter(Boolean).join(";");
  attribs.class &&= attribs.class.replace(/(^|\s)lazy(?:-?load)?(?=\s|$)/g, "$1lazyloaded");
}

function rewriteImage(image: Element, baseUrl: string): Rewrite[] {
  const url = isTrackingPixel(image) ? null : realImageSource(image, baseUrl);
  if (!url) return [];
  return [
    {
      files: [{ url, role: "picture" }],
      apply(links) {
        image.attribs.src = links.get(url) ?? "";
        if (isLazy(image)) showAsLoaded(image);
      },
    },
  ];
}

function rewriteAddress({ attribs }: Element, name: string, baseUrl: string): Rewrite[] {
  const url = attribs[name] && parseWebUrl(attribs[name], baseUrl)?.href;
  if (!url) return [];
  return [
    { files: [{ url, role: "picture" }], apply: (links) => (attribs[name] = links.get(url) ?? "") },
  ];
}

/** Points an element's picture, if it has one, at a kept file. */
export function rewritePicture(element: Element, baseUrl: string): Rewrite[] {
  switch (element.name) {
    case "img":
      return rewriteImage(element, baseUrl);
    case "video":
      return rewriteAddress(element, "poster", baseUrl);
    case "image":
      return rewriteAddress(element, element.attribs.href ? "href" : "xlink:href", baseUrl);
    default:
      return rewriteAddress(element, "background", baseUrl);
  }
}
