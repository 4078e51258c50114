import { countWords } from "@/services/capture/article/countWords";
import type { Findings } from "@/services/capture/platforms/platform";
import { htmlToText } from "@/services/html/htmlToText";
import { sanitizeHtml } from "@/services/html/sanitize";

import { selectAll } from "./markup";
import { mediaOfElement } from "./media";

/** A body that holds nothing but the article is kept whole, however short. */
export function asArticle(body: Element, siteName: string | undefined): Findings {
  const cleanHtml = sanitizeHtml(body.innerHTML);
  const text = htmlToText(cleanHtml);
  return {
    text: text || undefined,
    media: selectAll(body, "img").flatMap(mediaOfElement),
    article: { cleanHtml, wordCount: countWords(text), siteName },
  };
}
