import { Readability } from "@mozilla/readability";
import render from "dom-serializer";
import { parseHTML } from "linkedom";

import { htmlToText } from "@/services/html/htmlToText";
import { imageSources } from "@/services/html/images";
import type { ParsedPage } from "@/services/html/parsePage";
import { sanitizeHtml } from "@/services/html/sanitize";

import { countWords } from "./countWords";

export interface ArticlePicture {
  url: string;
  alt?: string;
  width?: number;
  height?: number;
}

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

/** Null when the page holds no article. */
export async function extractArticle(page: ParsedPage): Promise<ExtractedArticle | null> {
  const markup = render(page.tree);
  const { document } = parseHTML(
    markup.includes("<body") && markup.includes("<html")
      ? markup
      : `<html><body>${markup}</body></html>`,
    { location: { href: page.baseUrl } },
  );
  const found = new Readability(document).parse();
  const cleanHtml = sanitizeHtml(found?.content ?? "");
  const text = htmlToText(cleanHtml);
  const wordCount = countWords(text);
  if (!found || wordCount < 30) return null;
  return {
    title: found.title || undefined,
    byline: found.byline || undefined,
    siteName: found.siteName || undefined,
    publishedTime: found.publishedTime || undefined,
    isRightToLeft: (found.dir ?? page.dir) === "rtl",
    cleanHtml,
    text,
    wordCount,
    pictures: imageSources(cleanHtml).map((url) => ({ url })),
  };
}
