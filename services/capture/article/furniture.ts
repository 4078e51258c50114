import { isTag, type Element } from "domhandler";
import { nextElementSibling, prevElementSibling } from "domutils";

import { elementsIn, elementsNamed, HEADINGS, names, textOf } from "@/services/html/nodes";

import { isLabelled } from "./labels";

const UNSEEN_TAGS = names(`
  base canvas datalist dialog input link meta option script select source style svg template
  textarea title`);
const HIDING_STYLE = /display:\s*none|visibility:\s*hidden/i;
const HIDING_CLASS = /sr-only|screen-?reader|visually-?hidden|off-?screen|print-(?:only|block)/i;

const FURNITURE_TAGS = names("aside footer nav");
const FURNITURE = names(`
  advert advertisement advertising bio breadcrumb breadcrumbs comment commentlist comments
  complementary consent contentinfo cookie cookies dialog disqus footer gdpr masthead menu modal nav
  navbar navigation outbrain pager pagination popular popup promo recirc recommendations
  recommended related relatedposts replies respond sidebar taboola trending`);

/** Sites also use these words for parts of the article, so they only count on a small block. */
const TRIMMINGS = names(`
  ad ads adsense adv author authors avatar banner btn button buttons byline categories counter cta
  date dateline disclaimer disclosure donate editsection follow headerlink like likes login logo
  meta metadata newsletter next noprint postinfo posted prev previous print published rating search
  share sharedaddy shares sharing signup skip social sponsor sponsored submitted subscribe
  subscription tags timestamp toolbar tools updated`);

const NOTES = names(
  "admonition callout endnotes footnote footnotes ingredients note sidenote tip warning",
);
const FOLDED_TEXTS = names("content more readmore");
const PULL_QUOTES = names("pull pullquote quote");
const PHOTO_FRAMES = names("modal popup share sharing");
const WRITER = names("author avatar byline");
const SUBSTANCE = names("blockquote figure pre table");
const PHOTO_WIDTH = 400;
const OPENING_NODES = 6;

/** Whether a browser shows none of the element's text. */
export function isUnseen(element: Element): boolean {
  const { name, attribs } = element;
  if (UNSEEN_TAGS.has(name)) return true;
  // Pages hide themselves whole until their scripts have run.
  if (name === "html" || name === "body") return false;
  if (attribs.style && HIDING_STYLE.test(attribs.style)) return !isFoldedText(element);
  if (attribs["aria-hidden"] === "true") return name !== "img";
  // React streams the late parts of a page in hidden blocks "S:0", "S:1"… and then shows them.
  const isShownLater =
    attribs.id?.startsWith("S:") || attribs.hidden === "until-found" || attribs.role === "tabpanel";
  return attribs.hidden !== undefined && !isShownLater;
}

/** Paragraphs that a script shows once it has run, or at a tap on "Read more". */
function isFoldedText(element: Element): boolean {
  const paragraphs = openingOf(element).filter(({ name }) => name === "p" || name === "section");
  return paragraphs.length > 1 && isLabelled(element, FOLDED_TEXTS);
}

export function isNote(element: Element): boolean {
  return FURNITURE_TAGS.has(element.name) && (isLabelled(element, NOTES) || isDigression(element));
}

/** An `<aside>` of plain paragraphs, in the run of the text. */
function isDigression(element: Element): boolean {
  if (element.name !== "aside" || prevElementSibling(element)?.name !== "p") return false;
  const isCalledOtherwise = [FURNITURE, TRIMMINGS, PULL_QUOTES].some((words) =>
    isLabelled(element, words),
  );
  return !isCalledOtherwise && openingOf(element).some(({ name }) => name === "p");
}

/** Whether the page itself calls this a menu, a side bar, comments or the like. */
export function isFurniture(element: Element): boolean {
  if (FURNITURE_TAGS.has(element.name)) return !isNote(element);
  return isLabelled(element, FURNITURE) && !isNamedAfterItsText(element);
}

/** Whether a block with little prose is a byline, a row of share buttons or the like. */
export function isTrimming(element: Element): boolean {
  const isCalledSo = element.name === "form" || isLabelled(element, TRIMMINGS);
  if (!isCalledSo || isNamedAfterItsText(element)) return false;
  return !isSubstance(element) && elementsIn(element, isSubstance).length === 0;
}

export function isForScreenReadersOrPrint({ attribs }: Element): boolean {
  return attribs.class !== undefined && HIDING_CLASS.test(attribs.class);
}

/** Whether this only lets its one photo be enlarged or shared, whatever else its name suggests. */
export function isPhotoFrame(element: Element): boolean {
  if (!isLabelled(element, PHOTO_FRAMES) || showsWriter(element)) return false;
  const images = element.name === "img" ? [element] : elementsNamed(element, "img");
  const isPhoto = (image: Element) =>
    isSubstance(image) || /\.(?:jpe?g|webp)/i.test(image.attribs.src ?? "");
  return images.length === 1 && images.every(isPhoto);
}

export function showsWriter(element: Element): boolean {
  return isLabelled(element, WRITER);
}

/** Such as the heading "Related work" or its section, with the id "related-work". */
export function isNamedAfterItsText(element: Element): boolean {
  const { name, attribs } = element;
  if (attribs.id === undefined) return false;
  if (HEADINGS.has(name) || name === "dt") return true;
  if (name === "section" && !attribs.class && !FURNITURE.has(attribs.id)) return true;
  // "Comments" may be a chapter of a manual, if it stands among others that are named alike.
  const neighbours = [prevElementSibling(element), nextElementSibling(element)];
  return isChapter(element) && neighbours.some((other) => other && isChapter(other));
}

const lettersOf = (text: string) => text.toLowerCase().replace(/[^a-z]/g, "");

const openingOf = ({ children }: Element) => children.slice(0, OPENING_NODES).filter(isTag);

function isChapter(element: Element): boolean {
  const { id } = element.attribs;
  const heading = openingOf(element).find(({ name }) => HEADINGS.has(name));
  return !!id && !!heading && lettersOf(id) === lettersOf(textOf(heading));
}

function isSubstance({ name, attribs }: Element): boolean {
  return SUBSTANCE.has(name) || (name === "img" && Number(attribs.width) >= PHOTO_WIDTH);
}
