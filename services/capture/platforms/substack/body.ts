import render from "dom-serializer";

import { parseWebUrl } from "@/lib/links";
import { countWords } from "@/services/capture/article/countWords";
import { linkToEmbed } from "@/services/capture/article/embeds";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  mediaOfElement,
  parseFragment,
  reasonFor,
  removeAll,
  selectAll,
} from "@/services/capture/reading";
import { htmlToText } from "@/services/html/htmlToText";
import { createElement } from "@/services/html/nodes";
import { sanitizeHtml } from "@/services/html/sanitize";

const FURNITURE = `button, form, .button-wrapper, .captioned-button-wrap, .image-link-expand,
  [class^="subscription-widget"], .embedded-post-header img, .embedded-post-cta, .embedded-post-meta`;

/** A post's body needs no search for the article in it, so it is kept whole, however short. */
export function readBody(
  html: string | undefined,
  address: string,
  siteName: string | undefined,
): Findings {
  const body = parseFragment(html);
  const hasOwnVideo = body.querySelector(".native-video-embed") !== null;
  removeAll(body, FURNITURE);
  for (const frame of selectAll(body, "iframe")) {
    const link = linkToEmbed(
      createElement("iframe", { src: frame.getAttribute("src") ?? "" }),
      address,
    );
    if (link) frame.replaceWith(parseFragment(render(link)));
  }
  for (const link of selectAll(body, 'a[href^="/"]')) {
    link.setAttribute("href", parseWebUrl(link.getAttribute("href") ?? "", address)?.href ?? "");
  }

  const cleanHtml = sanitizeHtml(body.innerHTML);
  const words = htmlToText(cleanHtml);
  const media = selectAll(body, "img").flatMap(mediaOfElement);
  if (!words && media.length === 0) return {};
  return {
    text: words,
    media,
    article: { cleanHtml, wordCount: countWords(words), siteName },
    error: reasonFor({ noVideo: hasOwnVideo }),
  };
}
