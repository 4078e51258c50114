import type { Slide } from "@/components/item/slides";
import type { ShownItem } from "@/db/shownItems";
import { playerUrlOf } from "@/lib/embed";

interface Source {
  originalUrl: string | null;
  posterPath: string | null;
}

export type FileClip = Source & { plays: "file"; uri: string };
export type OnlineClip = Source & { plays: "online"; playerUrl: string; platform: string };

/** How a video plays: from a file, in its platform's player, or not at all. */
export type Clip = FileClip | OnlineClip | (Source & { plays: "nowhere" });

export function clipOf(
  { platform, sourceUrl }: ShownItem,
  {
    localPath,
    posterPath,
    embedHtml = null,
  }: Pick<Slide, "localPath" | "posterPath" | "embedHtml">,
  uriOf: (path: string) => string,
): Clip {
  const source = { originalUrl: sourceUrl, posterPath };
  if (localPath) return { ...source, plays: "file", uri: uriOf(localPath) };
  const player = playerUrlOf(embedHtml);
  if (player) return { ...source, plays: "online", playerUrl: player.href, platform };
  return { ...source, plays: "nowhere" };
}

/** The item's kept file at this path. Without that file, its official player if it has one. */
export function clipAt(
  item: ShownItem,
  path: string | null,
  uriOf: (path: string) => string,
): Clip {
  const kept = [...item.media, ...(item.quotedItem?.media ?? [])].find(
    ({ localPath }) => localPath !== null && localPath === path,
  );
  const posterPath = kept?.posterPath ?? item.thumbnailPath;
  return clipOf(
    item,
    { localPath: kept?.localPath ?? null, posterPath, embedHtml: item.embedHtml },
    uriOf,
  );
}

export function localClip(uri: string): FileClip {
  return { plays: "file", uri, originalUrl: null, posterPath: null };
}
