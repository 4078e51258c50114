import render from "dom-serializer";

import { parseWebUrl } from "@/lib/links";
import { linkToEmbed } from "@/services/capture/article/embeds";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  asArticle,
  parseFragment,
  reasonFor,
  removeAll,
  selectAll,
} from "@/services/capture/reading";
import { createElement } from "@/services/html/nodes";

const FURNITURE = `button, form, .button-wrapper, .captioned-button-wrap, .image-link-expand,
  [class^="subscription-widget"], .embedded-post-header img, .embedded-post-cta, .embedded-post-meta`;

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

  const post = asArticle(body, siteName);
  if (!post.text && !post.media?.length) return {};
  return { ...post, error: reasonFor({ noVideo: hasOwnVideo }) };
}
