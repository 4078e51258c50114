import pLimit from "p-limit";

import type { ItemFile } from "@/db/copies";
import { limits } from "@/lib/limits";
import type { RemoteMedia } from "@/services/capture/capture";
import { HttpError } from "@/services/http/HttpError";
import type { Device } from "@/services/seams";
import type { PageAssets } from "@/services/snapshot/buildSnapshot";
import { hasRoom, STORAGE_FULL } from "@/services/storage/space";

import { download, type DownloadParts } from "./download";
import { extensionOf, type FileKind, SIGNATURE_BYTES } from "./fileTypes";

const AT_ONCE = 4;

/** The path of a kept file, or null if it could not be had. */
type Kept = Promise<string | null>;

/** Gathers one item's files. No call rejects: a file that fails costs only that file. */
export interface Downloads {
  media: (remote: RemoteMedia) => Kept;
  picture: (url: string | undefined) => Kept;
  /** Keeps only a small version of the picture. */
  thumbnail: (url: string | undefined) => Kept;
  posterOf: (videoPath: string) => Kept;
  page: (html: string) => Kept;
  /** Most pages name a few dead or blocked assets, so these never count as a problem. */
  pageAssets: PageAssets;
  keptFiles: () => ItemFile[];
  firstProblem: () => string | undefined;
  ranOutOfSpace: () => boolean;
}

interface Parts extends DownloadParts, Pick<Device, "images" | "newId"> {
  folder: string;
  /** Files from an earlier try, which need no second download. */
  reusable: ItemFile[];
}

export function createDownloads(parts: Parts): Downloads {
  const { files, http, images, folder, reusable } = parts;
  const inTurn = pLimit(AT_ONCE);
  const byUrl = new Map<string, Promise<string>>();
  const kept: ItemFile[] = [];
  const problems: string[] = [];

  const newPath = (extension: string) => `${folder}/${parts.newId()}.${extension}`;

  /** Writes a new file. One that fails is removed at once, so that the text still has room. */
  async function create(extension: string, write: (path: string) => Promise<unknown>) {
    if (!(await hasRoom(files))) throw new HttpError(STORAGE_FULL, { isTemporary: false });
    const path = newPath(extension);
    try {
      await write(path);
      return path;
    } catch (error) {
      const wasFull = !(await hasRoom(files));
      await files.remove(path);
      throw wasFull ? new HttpError(STORAGE_FULL, { isTemporary: false }) : error;
    }
  }

  async function fetchFile(url: string, kind: FileKind): Promise<string> {
    const maxBytes =
      kind === "image" || kind === "pageAsset" ? limits.imageBytes : limits.videoBytes;
    const unnamed = await create("part", (path) => download(parts, url, path, maxBytes));
    const file = await files.open(unnamed, "read");
    const start = await file.readAt(0, SIGNATURE_BYTES).finally(() => file.close());
    const extension = extensionOf(start, kind);
    if (!extension)
      throw new HttpError("The site sent something else in place of a file.", {
        isTemporary: false,
      });
    return create(extension, (path) => files.move(unnamed, path));
  }

  async function join(remote: RemoteMedia): Promise<string> {
    const { joinVideo } = await import("./join/joinVideo");
    return create("mp4", (path) => joinVideo(parts, remote, path));
  }

  async function record(path: string, remoteUrl: string | null = null): Promise<string> {
    kept.push({ path, remoteUrl, bytes: (await files.size(path)) ?? 0, isOnDevice: true });
    return path;
  }

  async function reuseOrFetch(url: string, fetchIt: () => Promise<string>): Promise<string> {
    const earlier = reusable.find((file) => file.remoteUrl === url && file.isOnDevice);
    return record(earlier?.path ?? (await inTurn(fetchIt)), url);
  }

  function once(url: string, fetchIt: () => Promise<string>): Promise<string> {
    const path = byUrl.get(url) ?? reuseOrFetch(url, fetchIt);
    byUrl.set(url, path);
    return path;
  }

  const keep = (url: string, kind: FileKind) => once(url, () => fetchFile(url, kind));

  async function shrunk(url: string): Promise<string> {
    const original = await fetchFile(url, "image");
    return record(
      await create("jpg", (path) => images.shrink(original, path, limits.thumbnailEdge)),
    );
  }

  function noteProblem(error: unknown): null {
    problems.push(
      error instanceof HttpError ? error.message : "A picture or video couldn't be read.",
    );
    return null;
  }

  const ignore = () => null;

  return {
    media(remote) {
      const { remoteUrl, type, isHls, audioUrl } = remote;
      const path = isHls || audioUrl ? once(remoteUrl, () => join(remote)) : keep(remoteUrl, type);
      return path.catch(noteProblem);
    },
    picture: async (url) => (url ? keep(url, "image").catch(noteProblem) : null),
    thumbnail: async (url) => (url ? shrunk(url).catch(noteProblem) : null),
    posterOf: (video) =>
      create("jpg", (path) => images.drawPoster(video, path))
        .then(record)
        .catch(ignore),
    page: (html) =>
      create("html", (path) => files.write(path, html))
        .then(record)
        .catch(noteProblem),
    pageAssets: {
      keepFile: (url) => keep(url, "pageAsset").catch(ignore),
      readStylesheet: (url) =>
        inTurn(() => http.getText(url, { headers: { accept: "text/css,*/*;q=0.1" } }))
          .then((response) => (response.ok ? response : null))
          .catch(ignore),
    },
    keptFiles: () => kept,
    firstProblem: () => (problems.includes(STORAGE_FULL) ? STORAGE_FULL : problems[0]),
    ranOutOfSpace: () => problems.includes(STORAGE_FULL),
  };
}
