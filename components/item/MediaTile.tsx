import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Picture } from "@/components/ui/Picture";
import { Touchable } from "@/components/ui/Touchable";
import { VideoTile } from "@/components/video/VideoTile";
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

export interface MediaOwner {
  itemId: string;
  /** The feed whose videos follow this one in the full-screen player. */
  feedId?: string;
}

/** Fills its parent. A photo opens in the viewer, and a video plays in place. */
export function MediaTile({ slide, ...owner }: MediaOwner & { slide: Slide }): ReactNode {
  const navigation = useNavigation();
  const { type, localPath, alt } = slide;
  if (type === "video") return <VideoTile video={slide} {...owner} />;
  if (!localPath) return null;
  return (
    <Touchable
      label={alt ? `Photo: ${alt}` : "Photo"}
      className="flex-1"
      onPress={() => navigation.navigate("Photos", { itemId: owner.itemId, startAt: localPath })}
    >
      <Picture source={localPath} className="flex-1 bg-inset" />
    </Touchable>
  );
}
