import { isTag, type Element } from "domhandler";
import { parseSrcset, type SrcSetDefinition } from "srcset";

import { parseWebUrl } from "@/lib/links";

/** Sharp across a phone or a tablet, without keeping a print-size original. */
const WANTED_WIDTH = 1200;
const WANTED_DENSITY = 2;
/** The srcset parser slows down sharply on far longer values, which are inline pictures anyway. */
const MAX_SRCSET_LENGTH = 10_000;

/** Where lazy loaders keep the address until their script moves it to `src`. */
const LAZY_SOURCE =
  /^(?:data-)?(?:(?:lazy|lazyload|orig|original|actual|real)[-_]?(?:src|url)?)$|^data-src$/;
const LAZY_SRCSET = /.src-?set$/;
const IMAGE_FILE = /^[^\s{[]+\.(?:jpe?g|png|webp|gif|avif)(?:[?#]\S*)?$/i;
const PLACEHOLDER =
  /(?:^|[/_.-])(?:blank|spacer|pixel|transparent|placeholder|lazy|lazyload|1x1)\.(?:gif|png|svg)(?:\?|$)/i;
const ADDRESS_IN_JSON = /(?:https?:)?\/\/[^"]+/;
const UNUSUAL_FORMAT = /avif|jxl|jp2|heic|ms-photo/;

/**
 * The absolute address of the picture that an `<img>` would end up showing, given its lazy-loading
 * attributes, its `srcset` and its `<picture>`. Null when it has none on the web.
 */
export function realImageSource(image: Element, baseUrl: string): string | null {
  for (const candidate of candidates(image)) {
    // Some lazy loaders keep their addresses in a piece of JSON.
    const address = /^[{[]/.test(candidate)
      ? ADDRESS_IN_JSON.exec(candidate)?.[0]
      : candidate.trim();
    if (!address || /^(?:data:|#)/.test(address) || PLACEHOLDER.test(address)) continue;
    const url = parseWebUrl(address, baseUrl);
    if (url) return url.href;
  }
  return null;
}

/** Best first. */
function* candidates(image: Element): Generator<string> {
  yield* fromSrcsets(image);
  yield* valuesNamed(image, LAZY_SOURCE);
  for (const source of pictureSources(image)) yield* fromSrcsets(source);

  const otherFiles = valuesNamed(image, /^(?!src$|alt$|title$)/).filter(
    (value) => value.includes("/") && IMAGE_FILE.test(value),
  );
  if (/lazy/i.test(image.attribs.class ?? "")) yield* otherFiles;
  yield image.attribs.src ?? "";
  yield* otherFiles;
}

function valuesNamed({ attribs }: Element, pattern: RegExp): string[] {
  return Object.entries(attribs).flatMap(([name, value]) => (pattern.test(name) ? value : []));
}

/** Leaves out the crops for narrow screens, and formats that an older phone cannot show. */
function pictureSources({ parent }: Element): Element[] {
  if (!parent || !isTag(parent) || parent.name !== "picture") return [];
  return parent.children.filter(isTag).filter(({ name, attribs: { type = "", media = "" } }) => {
    return name === "source" && !UNUSUAL_FORMAT.test(type) && !media.includes("max-width");
  });
}

function* fromSrcsets(element: Element): Generator<string> {
  for (const srcset of [...valuesNamed(element, LAZY_SRCSET), element.attribs.srcset]) {
    if (srcset) yield bestSize(srcset);
  }
}

export function sizesIn(srcset: string): SrcSetDefinition[] {
  return srcset.length <= MAX_SRCSET_LENGTH ? parseSrcset(srcset) : [];
}

/** The smallest size that is sharp enough, or else the largest. */
function bestSize(srcset: string): string {
  const sizes = sizesIn(srcset)
    .map(({ url, width, density = 1 }) => ({
      url,
      sharpness: width ? width / WANTED_WIDTH : density / WANTED_DENSITY,
    }))
    .sort((a, b) => a.sharpness - b.sharpness);
  return (sizes.find(({ sharpness }) => sharpness >= 1) ?? sizes.at(-1))?.url ?? "";
}
