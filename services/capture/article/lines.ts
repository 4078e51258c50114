import { isTag, isText, type ChildNode, type Element } from "domhandler";

import { siteOf } from "@/lib/links";
import { paywall, speaksAs } from "@/services/capture/page/notices";
import {
  collapseSpaces,
  elementsIn,
  elementsNamed,
  HEADINGS,
  names,
  textOf,
} from "@/services/html/nodes";

import { weighText } from "./measureText";

/** A paragraph, heading or list of an article. */
export interface Line {
  element: Element;
  text: string;
}

const ADVERT_WORDS = names(`
  ad ads advert advertisement advertisements advertising advertentie annons anzeige iklan publicidad
  publicidade publicité pubblicità reklam reklama sponsored werbung реклама إعلان विज्ञापन
  广告 廣告 広告 スポンサーリンク 광고`);

const PROFILE_LINK =
  /\/\/(?:www\.)?(?:(?:twitter|x|facebook|instagram|patreon)\.com|t\.me)\/[@\w.]+\/?(?:\?|$)/i;
const PLEA =
  /^(?:follow|subscribe|sign up|like us|join us)\b|[.!?] (?:follow|subscribe|sign up)\b|\b(?:our|my|this|free) (?:\S+ ){0,3}newsletter/i;
const COPYRIGHT = /^\W*(?:©|copyright (?:©|\(c\)|\d{4}))|(?:^|[.,|\d] ?)all rights reserved/i;
const FILE_OR_ANCHOR = /\.(?:pdf|zip|docx?|xlsx?|csv|mp3|jpe?g|png)$|#/i;
/** What may stand around a teaser's link: a label such as "Read also:", and punctuation. */
const AROUND_A_TEASER = /^(?:.{0,30}[:：|>»])?[^\p{L}\p{N}]*$/u;
const TEASER_LABEL = /^(?:related|read (?:also|next)|also read)\b/i;

const MIN_HEADLINE_LENGTH = 20;
const MAX_LABEL_LENGTH = 60;
const MAX_DATELINE_LENGTH = 100;
const MAX_SIGN_OFF_LENGTH = 300;

const hrefOf = ({ attribs }: Element) => attribs.href ?? "";

export function isAdvertLabel({ text }: Line): boolean {
  if (text.length > MAX_LABEL_LENGTH) return false;
  const label = text.toLowerCase().replace(/^[\s–—-]+|[\s:–—-]+$/g, "");
  return ADVERT_WORDS.has(label) || /^(?:story|article) continues (?:below|after)/.test(label);
}

/** Such as "More on this:". */
export function isLeadIn({ text }: Line): boolean {
  return weighText(text) <= MAX_LABEL_LENGTH && /[:：]$/.test(text);
}

/** A short line that gives a year and a time of day, and is no sentence. */
export function isDateline({ element, text }: Line): boolean {
  if (text.length > MAX_DATELINE_LENGTH || !/(?:19|20)\d\d/.test(text)) return false;
  if (elementsNamed(element, "time").length > 0) return true;
  return /\d:\d\d/.test(text) && !/(?<!\.m)[.。]$/.test(text);
}

/** A copyright notice, a paywall's prompt, or a note of where to follow the writer. */
export function isSignOff({ element, text }: Line): boolean {
  if (text.length > MAX_SIGN_OFF_LENGTH) return false;
  if (COPYRIGHT.test(text) || speaksAs(paywall, text)) return true;
  const links = elementsNamed(element, "a").map(hrefOf);
  if (PLEA.test(text)) return links.length > 0 || text.includes("@");
  const contacts = links.filter((href) => href.startsWith("mailto:") || PROFILE_LINK.test(href));
  const italics = elementsIn(element, ({ name }) => name === "em" || name === "i");
  const isItalic = italics.map(textOf).join("").length > text.length / 2;
  return contacts.length >= (isItalic ? 1 : 2);
}

function unlinkedText(node: ChildNode): string {
  if (isText(node)) return node.data;
  return isTag(node) && node.name !== "a" ? node.children.map(unlinkedText).join("") : "";
}

/** Nothing but headlines that link to other pages of the same site. */
export function isTeaser({ element, text }: Line, site: string): boolean {
  const links = elementsNamed(element, "a");
  if (links.length === 0 || HEADINGS.has(element.name)) return false;
  if (element.name === "ul" || element.name === "ol") {
    const items = element.children.filter(isTag);
    return items.every((item) => isTeaser({ element: item, text: textOf(item) }, site));
  }

  const headlines = links.map(textOf);
  const isOwnStory = (href: string) =>
    `.${siteOf(href)}`.endsWith(`.${site}`) && !FILE_OR_ANCHOR.test(href);
  return (
    AROUND_A_TEASER.test(collapseSpaces(unlinkedText(element))) &&
    headlines.some(
      (headline) => weighText(headline) >= MIN_HEADLINE_LENGTH && !headline.includes("://"),
    ) &&
    (TEASER_LABEL.test(text) || links.map(hrefOf).every(isOwnStory))
  );
}
