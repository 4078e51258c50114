import render from "dom-serializer";
import { Document, Text, type Element } from "domhandler";
import { prependChild } from "domutils";

import { yieldToScreen } from "@/lib/yieldToScreen";
import { metaContents } from "@/services/capture/page/metaTags";
import { chooseTitle, siteNameTest } from "@/services/capture/page/title";
import { treeToText } from "@/services/html/htmlToText";
import {
  createElement,
  elementsNamed,
  isNamed,
  names,
  pathOf,
  textOf,
} from "@/services/html/nodes";
import type { ParsedPage } from "@/services/html/parsePage";
import { sanitizeHtml } from "@/services/html/sanitize";

import { findByline } from "./byline";
import { countWords } from "./countWords";
import { readsRightToLeft } from "./direction";
import { findBody } from "./findBody";
import { flatten } from "./flatten";
import { hiddenPageIn } from "./hiddenPage";
import { addLeadPhoto } from "./leadPhoto";
import { dropLeftovers } from "./leftovers";
import { resolveLinks } from "./links";
import { listsOtherStories } from "./listing";
import { listPictures, type ArticlePicture } from "./pictures";
import { missingStandfirst } from "./standfirst";

export interface ExtractedArticle {
  title?: string;
  byline?: string;
  siteName?: string;
  /** As the page wrote it. */
  publishedTime?: string;
  /** The element of the page in which the text was found. */
  container?: Element;
  isRightToLeft: boolean;
  /** Sanitised, with absolute links and one plain `src` on each picture. */
  cleanHtml: string;
  text: string;
  wordCount: number;
  /** The pictures in `cleanHtml`, in order and each once. */
  pictures: ArticlePicture[];
}

const MIN_WORDS = 30;
const MIN_PHOTOS = 3;
const MIN_VERSE_BREAKS = 2;
const FIGURES = names("figcaption figure");

/** Null when the page holds no article. The screen gets a turn between the steps. */
export async function extractArticle(page: ParsedPage): Promise<ExtractedArticle | null> {
  const article = await extractShown(page);
  if (article) return article;
  const hidden = hiddenPageIn(page);
  return hidden && extractShown(hidden);
}

async function extractShown(page: ParsedPage): Promise<ExtractedArticle | null> {
  await yieldToScreen();
  const { body, start, container } = await findBody(page);
  await yieldToScreen();

  const siteNames = metaContents(page, "og:site_name");
  const headings = page.headlines.map(textOf);
  const declared = [...metaContents(page, "og:title"), page.title];
  const title = chooseTitle(declared, headings, siteNameTest(page.url, siteNames)) ?? headings[0];
  // A page's only first-level heading is its title too, in other words.
  const titles = [title ?? "", ...(headings.length === 1 ? headings : [])];
  resolveLinks(body, page);
  flatten(body);
  dropLeftovers(body, page.url, titles);
  const bodyText = textFromFirstLine(body);
  const bodyWords = countWords(bodyText);
  if (bodyWords < MIN_WORDS && !isPoemOrPhotoEssay(body, container)) return null;
  if (listsOtherStories(body, bodyWords, page)) return null;
  await yieldToScreen();

  const standfirst = missingStandfirst(body, page);
  if (standfirst) prependChild(body, createElement("p", {}, [new Text(standfirst)]));
  addLeadPhoto(body, page, start);
  const text = standfirst ? `${standfirst}\n\n${bodyText}` : bodyText;
  return {
    title,
    byline: metaContents(page, "author")[0] ?? findByline(page.elements),
    siteName: siteNames[0],
    publishedTime: metaContents(page, "article:published_time")[0],
    container,
    isRightToLeft: readsRightToLeft(text, page.dir),
    cleanHtml: sanitizeHtml(render(body.children, { encodeEntities: "utf8" })),
    text,
    wordCount: bodyWords + countWords(standfirst ?? ""),
    pictures: listPictures(body),
  };
}

/** These say much in few words, which counts only if the page marks them as an article. */
function isPoemOrPhotoEssay(body: Element, container: Element | undefined): boolean {
  if (!container || !pathOf(container).some(({ name }) => name === "article")) return false;
  return (
    elementsNamed(body, "img").length >= MIN_PHOTOS ||
    elementsNamed(body, "br").length >= MIN_VERSE_BREAKS
  );
}

/** A card shows how the text opens, which is not with a caption, unless the photos tell the story. */
function textFromFirstLine({ children }: Element): string {
  const first = children.findIndex((child) => !isNamed(child, FIGURES) && textOf(child) !== "");
  const opening = children.slice(0, Math.max(first, 0));
  const isPhotoEssay = opening.filter((child) => isNamed(child, FIGURES)).length >= MIN_PHOTOS;
  return treeToText(new Document(isPhotoEssay ? children : children.slice(opening.length)));
}
