import type { Element } from "domhandler";
import { textContent } from "domutils";

import { parseDate } from "@/lib/parseDate";
import type { ExtractedArticle } from "@/services/capture/article/extractArticle";
import { ancestorsOf, elementsNamed, isInside } from "@/services/html/nodes";
import type { ParsedPage } from "@/services/html/parsePage";

const MONTH = "(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*";

/** A day within other text, such as a byline. */
export const writtenDay = new RegExp(
  `${MONTH} \\d\\d?, \\d{4}|\\d\\d? ${MONTH} \\d{4}|\\d{4}-\\d\\d-\\d\\d`,
);

const dayIn = (text = "") => parseDate(text.match(writtenDay)?.[0]);

const isPublishDate = ({ attribs }: Element) =>
  /published/i.test(attribs.itemprop ?? "") || "pubdate" in attribs;

/** One `<time>` among many outside the article may date anything. */
function markedDate({ elements }: ParsedPage): number | undefined {
  const dates = elements
    .filter((element) => element.name === "time" || isPublishDate(element))
    .filter((date) => !isInside(date, "aside"));
  const own =
    dates.find(isPublishDate) ??
    dates.find(
      (date) => isInside(date, "article") || (dates.length === 1 && !isInside(date, "footer")),
    );
  return own && (parseDate(own.attribs.datetime ?? own.attribs.content) ?? dayIn(textContent(own)));
}

/** Whether the headline's own `<article>` shows a date. A "not found" page lists many, of others. */
export function isHeadlineDated({ headlines }: ParsedPage): boolean {
  const headline = headlines.at(-1);
  const article = headline && ancestorsOf(headline).find(({ name }) => name === "article");
  const dates = article ? elementsNamed(article, "time").length : 0;
  return dates === 1 || dates === 2;
}

/** The date of an article whose metadata gives none. */
export function findUndeclaredDate(
  page: ParsedPage,
  article: ExtractedArticle,
): number | undefined {
  return (
    parseDate(article.publishedTime) ??
    markedDate(page) ??
    dayIn(article.byline) ??
    parseDate(page.url.match(/\/(\d{4}\/\d\d\/\d\d)\//)?.[1])
  );
}
