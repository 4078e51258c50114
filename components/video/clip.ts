import type { Slide } from "@/components/item/MediaTile";
import type { ShownItem } from "@/db/shownItems";
import { playerUrlOf } from "@/lib/embed";

/** How a video plays: from a file, in its platform's player, or not at all. */
export type Clip =
  | { plays: "file"; uri: string; originalUrl: string | null }
  | { plays: "online"; playerUrl: string; platform: string; originalUrl: string | null }
  | { plays: "nowhere"; originalUrl: string | null };

export type FileClip = Extract<Clip, { plays: "file" }>;
export type OnlineClip = Extract<Clip, { plays: "online" }>;

export function clipOf(
  { platform, sourceUrl: originalUrl }: ShownItem,
  { localPath, embedHtml = null }: Pick<Slide, "localPath" | "embedHtml">,
  uriOf: (path: string) => string,
): Clip {
  if (localPath) return { plays: "file", uri: uriOf(localPath), originalUrl };
  const player = playerUrlOf(embedHtml);
  if (player) return { plays: "online", playerUrl: player.href, platform, originalUrl };
  return { plays: "nowhere", originalUrl };
}

export function localClip(uri: string): FileClip {
  return { plays: "file", uri, originalUrl: null };
}
