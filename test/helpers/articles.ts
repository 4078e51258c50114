import { extractArticle, type ExtractedArticle } from "@/services/capture/article/extractArticle";
import { parsePage } from "@/services/html/parsePage";

/** A paragraph of prose that opens with these words. */
export const paragraph = (opening: string): string =>
  `<p>${opening} goes out twice a day, and each time it leaves a row of small ponds among the rocks. Most people walk straight past them on the way to the sand, which suits the creatures very well.</p>`;

export const prose = (opening = "The tide", count = 3): string => paragraph(opening).repeat(count);

/** An article with this markup between its paragraphs. */
export const storyWith = (markup = ""): string =>
  `<article>${prose()}${markup}${prose()}</article>`;

/** Reads a page at https://example.com/news/tides, titled "Tide pools". */
export async function extract(body: string, head = ""): Promise<ExtractedArticle | null> {
  const html = `<html><head><title>Tide pools</title>${head}</head><body>${body}</body></html>`;
  return extractArticle(await parsePage(html, "https://example.com/news/tides"));
}

export async function cleanHtmlOf(body: string, head = ""): Promise<string> {
  const article = await extract(body, head);
  if (!article) throw new Error("No article was found.");
  return article.cleanHtml;
}

export async function pictureUrlsOf(body: string, head = ""): Promise<string[] | undefined> {
  return (await extract(body, head))?.pictures.map(({ url }) => url);
}
