import pLimit from "p-limit";

import type { ItemFile } from "@/db/copies";
import type { RemoteMedia } from "@/services/capture/capture";
import type { Http, TextResponse } from "@/services/http/http";
import type { PageAssets } from "@/services/snapshot/buildSnapshot";

import { mediaFailures } from "./failures";
import {
  drawPoster,
  fetchFile,
  fetchMedia,
  fetchThumbnail,
  type FileParts,
  writePage,
} from "./newFiles";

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
  pageAssets: PageAssets;

  kept: ItemFile[];
  /** What went wrong with the item's own files. Any of these makes it partial. */
  problems: unknown[];
  /** Kept apart, since most pages name a few dead or blocked assets. */
  pageAssetProblems: unknown[];
}

interface Parts extends FileParts {
  /** Files from an earlier try, which need no second download. */
  reusable: ItemFile[];
}

async function fetchStylesheet(http: Http, url: string): Promise<TextResponse> {
  const response = await http.getText(url, { headers: { accept: "text/css,*/*;q=0.1" } });
  // Some sites answer for a missing sheet with their home page.
  const isWebPage = /^\s*<(?:!doctype|html)/i.test(response.text);
  if (!response.ok || isWebPage) throw mediaFailures.somethingElse();
  return response;
}

const noteIn = (problems: unknown[]) => (error: unknown) => {
  problems.push(error);
  return null;
};

export function createDownloads(parts: Parts): Downloads {
  const { files, http, reusable } = parts;
  const inTurn = pLimit(AT_ONCE);
  const byUrl = new Map<string, Promise<string>>();
  const kept: ItemFile[] = [];
  const problems: unknown[] = [];
  const pageAssetProblems: unknown[] = [];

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

  return {
    media: (remote) =>
      once(remote.remoteUrl, () => fetchMedia(parts, remote)).catch(noteIn(problems)),
    async picture(url) {
      if (!url) return null;
      return once(url, () => fetchFile(parts, url, "image")).catch(noteIn(problems));
    },
    async thumbnail(url) {
      if (!url) return null;
      return fetchThumbnail(parts, url).then(record).catch(noteIn(problems));
    },
    posterOf: (videoPath) =>
      drawPoster(parts, videoPath)
        .then(record)
        .catch(() => null),
    page: (html) => writePage(parts, html).then(record).catch(noteIn(problems)),
    pageAssets: {
      keepFile: (url) =>
        once(url, () => fetchFile(parts, url, "pageAsset")).catch(noteIn(pageAssetProblems)),
      readStylesheet: (url) => inTurn(fetchStylesheet, http, url).catch(noteIn(pageAssetProblems)),
    },
    kept,
    problems,
    pageAssetProblems,
  };
}
