import type { Element } from "domhandler";
import { findOne, nextElementSibling, prevElementSibling, textContent } from "domutils";

import { names } from "@/services/html/nodes";
import { realImageSource } from "@/services/html/realImageSource";

import { isLazy } from "./pictures";

const BANNER_TAGS = names("aside dialog div section");
const CONSENT_BANNER = /(?:cookies?|consent|gdpr)[-_]?(?:banner|bar|consent|notice|overlay|popup)/i;
/** Anything with more text than this may be the page's own content. */
const NOTICE_LENGTH = 1500;

const visibleText = (element: Element) => textContent(element).replace(/\s+/g, "");

function isConsentBanner(element: Element): boolean {
  const { name, attribs } = element;
  if (!BANNER_TAGS.has(name) || !CONSENT_BANNER.test(`${attribs.id} ${attribs.class}`))
    return false;
  return visibleText(element).length < NOTICE_LENGTH;
}

const imageIn = (element: Element | null) =>
  element && findOne(({ name }) => name === "img", [element]);

function repeatsLazyPicture(noscript: Element, baseUrl: string): boolean {
  if (!imageIn(noscript)) return false;
  return [prevElementSibling(noscript), nextElementSibling(noscript)].some((neighbour) => {
    const image = neighbour?.name === "noscript" ? null : imageIn(neighbour);
    return image && isLazy(image) && realImageSource(image, baseUrl);
  });
}

/**
 * Whether an element only gets in the way without scripts: a banner that nothing could close, a plea
 * to turn JavaScript on, or the stand-in for a lazy picture that we show anyway.
 */
export function isScriptLeftover(element: Element, baseUrl: string): boolean {
  if (element.name !== "noscript") return isConsentBanner(element);
  const text = visibleText(element);
  if (!text) return repeatsLazyPicture(element, baseUrl);
  return text.length < NOTICE_LENGTH && /javascript/i.test(text);
}
