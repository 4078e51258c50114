import render from "dom-serializer";
import { Document, type Element } from "domhandler";

import { yieldToScreen } from "@/lib/yieldToScreen";
import { metaContents } from "@/services/capture/page/metaTags";
import { chooseTitle, siteNameTest } from "@/services/capture/page/title";
import { treeToText } from "@/services/html/htmlToText";
import { isNamed, names, textOf } from "@/services/html/nodes";
import type { ParsedPage } from "@/services/html/parsePage";
import { sanitizeHtml } from "@/services/html/sanitize";

import { findByline } from "./byline";
import { countWords } from "./countWords";
import { readsRightToLeft } from "./direction";
import { findBody } from "./findBody";
import { flatten } from "./flatten";
import { addLeadPhoto } from "./leadPhoto";
import { dropLeftovers } from "./leftovers";
import { resolveLinks } from "./links";
import { listsOtherStories } from "./listing";
import { listPictures, type ArticlePicture } from "./pictures";

export interface ExtractedArticle {
  title?: string;
  byline?: string;
  siteName?: string;
  /** As the page wrote it. */
  publishedTime?: string;
  isRightToLeft: boolean;
  /** Sanitised, with absolute links and one plain `src` on each picture. */
  cleanHtml: string;
  text: string;
  wordCount: number;
  /** The pictures in `cleanHtml`, in order and each once. */
  pictures: ArticlePicture[];
}

const MIN_WORDS = 30;
const FIGURES = names("figcaption figure");

/** Null when the page holds no article. The screen gets a turn between the steps. */
export async function extractArticle(page: ParsedPage): Promise<ExtractedArticle | null> {
  await yieldToScreen();
  const headlines = page.elements.filter(({ name }) => name === "h1");
  const { body, start } = await findBody(page, headlines);
  await yieldToScreen();

  const siteNames = metaContents(page, "og:site_name");
  const headings = headlines.map(textOf);
  const declared = [...metaContents(page, "og:title"), page.title];
  const title = chooseTitle(declared, headings, siteNameTest(page.url, siteNames)) ?? headings[0];
  // A page's only first-level heading is its title too, in other words.
  const titles = [title ?? "", ...(headings.length === 1 ? headings : [])];
  resolveLinks(body, page);
  flatten(body);
  dropLeftovers(body, page.url, titles);
  addLeadPhoto(body, page, start);
  await yieldToScreen();

  const cleanHtml = sanitizeHtml(render(body.children, { encodeEntities: "utf8" }));
  const text = textFromFirstLine(body);
  const wordCount = countWords(text);
  if (wordCount < MIN_WORDS || listsOtherStories(body, wordCount, page)) return null;
  return {
    title,
    byline: metaContents(page, "author")[0] ?? findByline(page.elements),
    siteName: siteNames[0],
    publishedTime: metaContents(page, "article:published_time")[0],
    isRightToLeft: readsRightToLeft(text, page.dir),
    cleanHtml,
    text,
    wordCount,
    pictures: listPictures(body),
  };
}

/** A card shows how the text opens, which should not be a photo's caption. */
function textFromFirstLine({ children }: Element): string {
  const first = children.findIndex((child) => !isNamed(child, FIGURES) && textOf(child) !== "");
  return treeToText(new Document(children.slice(Math.max(first, 0))));
}
