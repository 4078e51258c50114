import { filetypeextension } from "magic-bytes.js";

import type { MediaType } from "@/lib/item";

export type FileKind = MediaType | "pageAsset";

const pictures = ["jpg", "png", "gif", "webp", "avif", "heic", "heif", "bmp", "ico", "svg"];

const extensions: Record<FileKind, string[]> = {
  image: pictures,
  video: ["mp4", "m4v", "mov", "webm"],
  audio: ["mp3", "m4a", "mp4", "aac", "ogg", "wav", "flac"],
  document: ["pdf"],
  pageAsset: [...pictures, "woff2", "woff", "ttf", "otf"],
};

export const SIGNATURE_BYTES = 1024;

/** The extension that a file's first bytes call for, if it is of this kind. A login page is none. */
export function extensionOf(start: Uint8Array, kind: FileKind): string | undefined {
  const found = filetypeextension(start);
  const text = String.fromCharCode(...start);
  if (found.includes("jpeg")) found.push("jpg");
  if (text.startsWith("ftyp", 4)) found.push("mp4");
  if (/<svg[\s>]/.test(text) && !/<html[\s>]|<!doctype html/i.test(text)) found.push("svg");
  return extensions[kind].find((extension) => found.includes(extension));
}
