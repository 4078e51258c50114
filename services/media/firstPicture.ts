import type { Media } from "@/lib/item";
import type { Capture } from "@/services/capture/capture";

export function firstPictureUrl({ media = [], coverUrl }: Capture): string | undefined {
  const pictures = media.map((asset) =>
    asset.type === "image" ? asset.remoteUrl : asset.posterUrl,
  );
  return pictures.find(Boolean) ?? coverUrl;
}

export function firstPicturePath(media: Media[]): string | null {
  return (
    media
      .map((asset) => (asset.type === "image" ? asset.localPath : asset.posterPath))
      .find(Boolean) ?? null
  );
}
