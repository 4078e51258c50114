import type { Element } from "domhandler";

import { siteOf } from "@/lib/links";
import { metaContents } from "@/services/capture/page/metaTags";
import { elementsNamed, HEADINGS, holds, isNamed } from "@/services/html/nodes";
import type { ParsedPage } from "@/services/html/parsePage";

const MIN_STORIES = 5;
const MAX_WORDS_PER_STORY = 80;

/** Whether this is a front page or a section: headlines of other stories, each with a few lines. */
export function listsOtherStories(body: Element, wordCount: number, page: ParsedPage): boolean {
  // A round-up of a site's own recipes looks the same, and is an article.
  if (metaContents(page, "og:type").includes("article")) return false;
  const stories = elementsNamed(body, "a")
    .filter((link) => isNamed(link.parent, HEADINGS) || holds(link, HEADINGS))
    .filter(
      ({ attribs: { href = "#" } }) => !href.includes("#") && siteOf(href) === siteOf(page.url),
    );
  return stories.length >= MIN_STORIES && wordCount / stories.length <= MAX_WORDS_PER_STORY;
}
