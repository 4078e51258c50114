import { parseDate } from "@/lib/parseDate";
import { type Findings, Unavailable } from "@/services/capture/platforms/platform";
import {
  asBrowser,
  cookiesSetBy,
  count,
  optional,
  parseMarkup,
  read,
  reasons,
  text,
  toWebUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { contentOf, isDeletedTitle, type PostAddress, postUrl, postUrlIn } from "./post";

export async function fromPage(http: Http, address: PostAddress): Promise<Findings | null> {
  const url = postUrl(address);
  const headers = { ...asBrowser.headers, ...(await visitorCookies(http, url)) };
  const response = await http.getText(url, { headers });
  const post = parseMarkup(response.text).querySelector(`shreddit-post[id="t3_${address.id}"]`);
  const attribute = (name: string) => read(text, post?.getAttribute(name));
  if (!post || !attribute("post-title")) return null;
  if (isDeletedTitle(attribute("post-title"))) throw new Unavailable(reasons.deleted);

  return {
    ...contentOf(post, address.id, toWebUrl(attribute("content-href"))),
    canonicalUrl: postUrlIn(attribute("permalink") ?? response.url, address),
    title: attribute("post-title"),
    authorHandle: attribute("author"),
    postedAt: parseDate(attribute("created-timestamp")),
    contentWarning: post.hasAttribute("nsfw") ? "Adult content" : undefined,
    counts: {
      likes: read(count, attribute("score")),
      replies: read(count, attribute("comment-count")),
    },
  };
}

/** The page is served to visitors who hold the anonymous cookies that the old front page sets. */
async function visitorCookies(http: Http, url: string): Promise<Record<string, string>> {
  const front = await optional(http.open("https://old.reddit.com/", asBrowser));
  front?.discard();
  return front ? cookiesSetBy(front, url) : {};
}
