// Each way of making a file in an item's folder. All resolve to the new file's path.

import { limits } from "@/lib/limits";
import type { RemoteMedia } from "@/services/capture/capture";
import type { Device } from "@/services/seams";
import { hasRoom } from "@/services/storage/space";

import { download, type DownloadParts } from "./download";
import { mediaFailures } from "./failures";
import { extensionOf, type FileKind, SIGNATURE_BYTES } from "./fileTypes";

export interface FileParts extends DownloadParts, Pick<Device, "images" | "newId"> {
  folder: string;
}

/** A file that fails is removed at once, so that the text still has room. */
async function createFile(
  { files, folder, newId }: FileParts,
  extension: string,
  write: (path: string) => Promise<unknown>,
): Promise<string> {
  if (!(await hasRoom(files))) throw mediaFailures.storageFull();
  const path = `${folder}/${newId()}.${extension}`;
  try {
    await write(path);
    return path;
  } catch (error) {
    const wasFull = !(await hasRoom(files));
    await files.remove(path);
    throw wasFull ? mediaFailures.storageFull() : error;
  }
}

export async function fetchFile(parts: FileParts, url: string, kind: FileKind): Promise<string> {
  const isSmall = kind === "image" || kind === "pageAsset";
  const maxBytes = isSmall ? limits.imageBytes : limits.videoBytes;
  const unnamed = await createFile(parts, "part", (path) => download(parts, url, path, maxBytes));

  const file = await parts.files.open(unnamed, "read");
  const start = await file.readAt(0, SIGNATURE_BYTES).finally(() => file.close());
  const extension = extensionOf(start, kind);
  if (!extension) throw mediaFailures.somethingElse();

  const path = unnamed.replace(/part$/, extension);
  await parts.files.move(unnamed, path);
  return path;
}

export async function fetchMedia(parts: FileParts, remote: RemoteMedia): Promise<string> {
  if (!remote.isHls && !remote.audioUrl) return fetchFile(parts, remote.remoteUrl, remote.type);
  const { joinVideo } = await import("./join/joinVideo");
  return createFile(parts, "mp4", (path) => joinVideo(parts, remote, path));
}

export async function fetchThumbnail(parts: FileParts, url: string): Promise<string> {
  const original = await fetchFile(parts, url, "image");
  return createFile(parts, "jpg", (path) =>
    parts.images.shrink(original, path, limits.thumbnailEdge),
  );
}

export function drawPoster(parts: FileParts, videoPath: string): Promise<string> {
  return createFile(parts, "jpg", (path) => parts.images.drawPoster(videoPath, path));
}

export function writePage(parts: FileParts, html: string): Promise<string> {
  return createFile(parts, "html", (path) => parts.files.write(path, html));
}
