import type { ShownItem } from "@/db/shownItems";
import type { Media } from "@/lib/item";

/** A photo or video to show. `embedHtml` names the official player of one that is not kept. */
export interface Slide extends Pick<
  Media,
  "type" | "localPath" | "posterPath" | "durationSec" | "alt"
> {
  width?: number | null;
  height?: number | null;
  embedHtml?: string | null;
}

export function isViewable({ type, localPath, posterPath, embedHtml }: Slide): boolean {
  return (type === "image" || type === "video") && Boolean(localPath ?? posterPath ?? embedHtml);
}

/** An item's photos and videos, or else its cover, which for a video leads to its player. */
export function slidesOf({
  media,
  kind,
  thumbnailPath,
  embedHtml,
  durationSec,
}: ShownItem): Slide[] {
  const shown: Slide[] = media.filter(isViewable);
  const blank = { localPath: null, posterPath: null, durationSec: null, alt: null };
  if (kind !== "video") {
    const cover: Slide = { ...blank, type: "image", localPath: thumbnailPath };
    return shown.length > 0 ? shown : [cover].filter(isViewable);
  }

  const withItemDetails = (video: Slide): Slide => ({
    ...video,
    posterPath: video.posterPath ?? thumbnailPath,
    durationSec: video.durationSec ?? durationSec,
    embedHtml: video.localPath ? null : embedHtml,
  });
  if (shown.length === 0) return [withItemDetails({ ...blank, type: "video" })].filter(isViewable);
  return shown.map((slide) => (slide.type === "video" ? withItemDetails(slide) : slide));
}

/** A slide's width over its height, but never a tower or a sliver. */
export function aspectOf({ width, height, type }: Slide, tallest: number, widest: number): number {
  const usual = type === "video" ? widest : 1;
  return Math.min(widest, Math.max(tallest, width && height ? width / height : usual));
}
