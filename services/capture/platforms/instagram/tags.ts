import { type Findings, Unavailable } from "@/services/capture/platforms/platform";
import {
  asApp,
  asVideo,
  countNamed,
  getTags,
  imageAt,
  metaTag,
  parseTags,
  reasons,
  toWebUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

/** `Fern Moss (@fern) • Instagram photo` */
const nameAndHandle = /^(?:(.*?) ?\()?@([\w.]+)\)? [•·]/;
/** `Fern Moss on Instagram: "Low tide"` */
const nameAndCaption = /^(.*?) on Instagram(?:: ["“](.*?)["”]?)?$/s;
/** `335 likes, 3 comments - fern on June 16, 2015: "Low tide".` */
const postSummary = /^(?:([^"]*?) - )?([\w.]+) on [^:]+(?:: ["“](.*?)(?:["”]\.?)?)?$/s;

export async function postFromTags(
  http: Http,
  address: string,
  code: string,
): Promise<Findings | null> {
  const response = await http.getText(address, asApp);
  if (response.url.includes("/accounts/login")) throw new Unavailable(reasons.needsLogin);
  const tags = parseTags(response.text);
  const title = metaTag(tags, "og:title") ?? "";
  const [isPost, nameInTitle, caption] = title.match(nameAndCaption) ?? [];
  const ownAddress = metaTag(tags, "og:url") ?? (isPost ? address : "");
  if (!ownAddress.includes(`/${code}`) || !title || title === "Instagram") {
    // A private account's post is answered with its profile.
    if (nameAndHandle.test(title)) throw new Unavailable(reasons.needsLogin);
    return null;
  }

  const heading = metaTag(tags, "twitter:title") ?? "";
  const [, name, handle] = heading.match(nameAndHandle) ?? [];
  const [, counts, handleInSummary, captionInSummary] =
    metaTag(tags, "og:description")?.match(postSummary) ?? [];
  const tallies = counts?.split(", ");
  const picture = toWebUrl(metaTag(tags, "og:image"));
  const isVideo = /\/(reel|tv)\//.test(ownAddress) || /(reel|video)$/.test(heading);
  return {
    text: caption ?? captionInSummary,
    authorName: name || nameInTitle || undefined,
    authorHandle: handle ?? handleInSummary,
    counts: {
      likes: countNamed("like", tallies),
      replies: countNamed("comment", tallies),
    },
    ...(isVideo
      ? asVideo(toWebUrl(metaTag(tags, "og:video")), { posterUrl: picture })
      : { media: imageAt(picture), error: reasons.onlyPreview }),
  };
}

export async function profileFromTags(http: Http, address: string): Promise<Findings | null> {
  const tags = await getTags(http, address, asApp);
  const [, name, handle] = metaTag(tags, "og:title")?.match(nameAndHandle) ?? [];
  if (!handle) return null;
  return {
    authorName: name || undefined,
    authorHandle: handle,
    avatarUrl: toWebUrl(metaTag(tags, "og:image")),
    text: metaTag(tags, "description")?.match(nameAndCaption)?.[2] || undefined,
  };
}
