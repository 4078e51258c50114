import { parseDate } from "@/lib/parseDate";
import { parseDuration } from "@/services/capture/reading/numbers";
import { names } from "@/services/html/nodes";
import type { ParsedPage } from "@/services/html/parsePage";

import type { PageKind, Statement } from "./statement";

const openGraphKinds: [RegExp, PageKind][] = [
  [/article/i, "article"],
  [/^video/i, "video"],
  [/profile$/i, "profile"],
  [/episode|podcast/i, "episode"],
  [/product/i, "link"],
];

const authorTags = names("author article:author citation_author parsely-author dc.creator");
const imageTags = names(
  "og:image:secure_url og:image og:image:url twitter:image twitter:image:src",
);
const dateTags = names(`
  article:published_time article:published og:published_time datepublished video:release_date
  og:video:release_date music:release_date uploaddate parsely-pub-date citation_publication_date
  citation_date pubdate publishdate publish-date dc.date.issued dcterms.date dc.date sailthru.date date`);

/** The contents of the meta tags with these names, in the order of the names. */
export function metaContents({ metas }: ParsedPage, ...tags: string[]): string[] {
  return tags.flatMap((wanted) =>
    metas
      .filter(({ property, name, itemprop }) =>
        [property, name, itemprop].some((key) => key?.toLowerCase() === wanted),
      )
      .flatMap(({ content }) => content?.trim() || []),
  );
}

/** What Open Graph, Twitter cards and plain meta tags say. */
export function readMetaTags(page: ParsedPage): Statement {
  const all = (...tags: string[]) => metaContents(page, ...tags);
  const first = (...tags: string[]) => all(...tags)[0];
  const type = first("og:type") ?? "";
  const video = first("og:video:secure_url", "og:video:url", "og:video");
  const isVideoFile =
    /^video\/|mpegurl/i.test(first("og:video:type") ?? "") ||
    /^[^?]+\.(mp4|m4v|mov|webm|m3u8)(\?|$)/i.test(video ?? "");

  return {
    kind: openGraphKinds.find(([pattern]) => pattern.test(type))?.[1],
    title: first("og:title", "twitter:title", "citation_title", "parsely-title"),
    description: first("og:description", "twitter:description", "description"),
    siteName: first("og:site_name", "application-name"),
    authors: [...authorTags].map((name) => all(name)).find((authors) => authors.length > 0),
    handle: first("profile:username"),
    postedAt: all(...dateTags)
      .map((written) => parseDate(written))
      .find(Boolean),
    imageUrl: first(...imageTags),
    fileUrl: isVideoFile ? video : first("twitter:player:stream", "og:audio"),
    playerUrl: isVideoFile ? undefined : (video ?? first("twitter:player")),
    durationSec: parseDuration(first("video:duration", "og:video:duration", "music:duration")),
    isPaywalled: first("article:content_tier") === "locked",
  };
}
