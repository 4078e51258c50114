import { type Copy, type ItemContent, namedPaths } from "@/db/copies";
import type { LinkPreview, Media, QuotedItem } from "@/lib/item";

export interface FetchedCopy extends Copy {
  /** Some style, font or picture that its snapshot wanted could not be had. */
  lacksPageAssets?: boolean;
  /** The key that a link straight to it has before any fetch, such as a post's id without its author. */
  linkKey?: string;
}

/** Pages differ a little at each visit. */
const NEARLY_AS_LARGE = 0.9;

const countKept = (media: Media[]) => media.filter((asset) => asset.localPath).length;

/** Goes by place, not by address, since many sites sign their addresses anew for each visit. */
function fillMedia<Asset extends Media>(fetched: Asset[], held: Asset[]): Asset[] {
  const filled = fetched.map((asset, index) => {
    const same = fetched.length === held.length ? held[index] : undefined;
    if (!same?.localPath) return asset;
    // A site that withholds a video often shows its cover instead.
    if (!asset.localPath || (same.type === "video" && asset.type === "image")) return same;
    return { ...asset, posterPath: asset.posterPath ?? same.posterPath };
  });
  return countKept(filled) < countKept(held) ? held : filled;
}

function fillQuote(fetched: QuotedItem | null, held: QuotedItem | null): QuotedItem | null {
  if (!fetched || !held) return fetched ?? held;
  return {
    ...fetched,
    ...fillByline(fetched, held),
    // A quoted post that has been deleted is often replaced by a notice.
    text: held.text ?? fetched.text,
    media: fillMedia(fetched.media, held.media),
  };
}

function fillLinks(
  fetched: LinkPreview[] | null,
  held: LinkPreview[] | null,
): LinkPreview[] | null {
  if (!fetched) return held;
  return fetched.map((link) => {
    const same = held?.find(({ url }) => url === link.url) ?? link;
    return {
      url: link.url,
      title: link.title ?? same.title,
      description: link.description ?? same.description,
      imagePath: link.imagePath ?? same.imagePath,
    };
  });
}

function fillByline(fetched: ItemContent | QuotedItem, held: ItemContent | QuotedItem) {
  return {
    authorName: fetched.authorName ?? held.authorName,
    authorHandle: fetched.authorHandle ?? held.authorHandle,
    authorAvatarPath: fetched.authorAvatarPath ?? held.authorAvatarPath,
    postedAt: fetched.postedAt ?? held.postedAt,
    contentWarning: fetched.contentWarning ?? held.contentWarning,
  };
}

function fillContent(fetched: ItemContent, held: ItemContent): ItemContent {
  return {
    ...fetched,
    ...fillByline(fetched, held),
    title: fetched.title ?? held.title,
    thumbnailPath: fetched.thumbnailPath ?? held.thumbnailPath,
    embedHtml: fetched.embedHtml ?? held.embedHtml,
    durationSec: fetched.durationSec ?? held.durationSec,
    deepLink: fetched.deepLink ?? held.deepLink,
    counts: held.counts ? { ...held.counts, ...knownCounts(fetched) } : fetched.counts,
    quotedItem: fillQuote(fetched.quotedItem, held.quotedItem),
    links: fillLinks(fetched.links, held.links),
  };
}

function knownCounts({ counts }: ItemContent) {
  return Object.fromEntries(
    Object.entries(counts ?? {}).filter(([, count]) => count !== undefined),
  );
}

const countDownloads = ({ files }: Copy) => files.filter((file) => file.remoteUrl).length;

/** A snapshot holds its styles, so one that lost a sheet is smaller. */
function hasPoorerSnapshot(fetched: FetchedCopy, held: Copy): boolean {
  const sizeOf = ({ files, article }: Copy) =>
    files.find(({ path }) => path === article?.snapshotHtmlPath)?.bytes ?? 0;
  if (sizeOf(held) === 0) return false;
  if (!fetched.lacksPageAssets) return sizeOf(fetched) === 0;
  const filesGained = countDownloads(fetched) - countDownloads(held);
  if (filesGained > 0) return sizeOf(fetched) < sizeOf(held) * NEARLY_AS_LARGE;
  return filesGained < 0 || sizeOf(fetched) < sizeOf(held);
}

/** The fetched copy, with whatever it lacks taken from the one that the library holds. */
export function fillGaps(fetched: FetchedCopy, held: Copy): Copy {
  const keepsSnapshot = hasPoorerSnapshot(fetched, held);
  const snapshotHtmlPath = (keepsSnapshot ? held : fetched).article?.snapshotHtmlPath ?? null;
  const filled = {
    content: fillContent(fetched.content, held.content),
    // An article's pictures are placed in its text, so they cannot be lent to another version.
    media: fetched.article ? fetched.media : fillMedia(fetched.media, held.media),
    article: fetched.article && { ...fetched.article, snapshotHtmlPath },
  };

  const named = namedPaths(filled);
  const mayBeInPage = (path: string) =>
    fetched.article && path !== fetched.article.snapshotHtmlPath;
  const files = [
    ...held.files.filter(({ path }) => named.includes(path) || keepsSnapshot),
    ...fetched.files.filter(({ path }) => named.includes(path) || mayBeInPage(path)),
  ];
  return { ...filled, files: [...new Map(files.map((file) => [file.path, file])).values()] };
}
