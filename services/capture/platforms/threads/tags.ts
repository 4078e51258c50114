import type { Findings } from "@/services/capture/platforms/platform";
import { shortcodeDate } from "@/services/capture/platforms/shortcodeDate";
import { asApp, getTags, metaTag, reasons, toWebUrl } from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

/** Null for the login wall, whose title names nobody. */
async function fetchTags(http: Http, address: string) {
  const page = await getTags(http, address, asApp);
  const [, name, handle] = metaTag(page, "og:title")?.match(/^(.*)\(@([\w.]+)\).* Threads/) ?? [];
  return handle
    ? { page, author: { authorName: name?.trim() || undefined, authorHandle: handle } }
    : null;
}

export async function postFromTags(
  http: Http,
  address: string,
  code: string,
): Promise<Findings | null> {
  const tags = await fetchTags(http, address);
  // A post that is gone can lead to its author's profile.
  if (!tags || metaTag(tags.page, "og:url")?.includes(code) === false) return null;
  // The tags' picture may be the avatar or a drawing of the post, so it is not kept.
  return {
    ...tags.author,
    text: metaTag(tags.page, "og:description"),
    postedAt: shortcodeDate(code),
    error: reasons.noMedia,
  };
}

export async function profileFromTags(http: Http, address: string): Promise<Findings | null> {
  const tags = await fetchTags(http, address);
  if (!tags) return null;
  const bio = metaTag(tags.page, "og:description")
    ?.replace(/^(\S+ (Followers?|Threads?)( • |\. ?|$))+/i, "")
    .replace(/ ?See the latest conversations with @\S+$/, "");
  return {
    ...tags.author,
    avatarUrl: toWebUrl(metaTag(tags.page, "og:image")),
    text: bio || undefined,
  };
}
