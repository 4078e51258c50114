// What export writes and restore reads. It is a public promise: see docs/formats/export.md.

import { array, type InferType, number, object, string } from "yup";

import { flag, id, size, time } from "@/services/records/fields";

export const FORMAT = "tuckaway-export";
export const FORMAT_VERSION = 1;

export const MANIFEST_PATH = "tuckaway.json";
export const FEEDS_PATH = "feeds.json";
export const BOOKMARKS_PATH = "bookmarks.html";

export const numbered = (count: number): string => String(count).padStart(3, "0");
export const itemListPath = (count: number): string => `items-${numbered(count)}.json`;
export const isItemList = (path: string): boolean => /^items-\d+\.json$/.test(path);

/** All that a later version promises to keep. */
export const anyManifestSchema = object({
  format: string().required().oneOf([FORMAT]),
  version: number().required().min(1),
});

/**
 * No part of a path can be "." or "..", so none leaves our folder. A folder's name is in lower
 * case, since a Mac's disk would take "A" for another item's "a".
 */
const SAFE_PATH = /^(items\/[a-z\d_-]{1,64}\/)?[\w-][\w.-]{0,79}$/;

const listedFile = object({
  path: string().required().matches(SAFE_PATH),
  bytes: size.required(),
  crc32: size.required(),
  /** The name under which it lies beside the ZIPs, being too large for one. */
  besideAs: string(),
});

export const manifestSchema = anyManifestSchema.shape({
  exportId: id,
  exportedAt: time,
  part: number().required().integer().min(1),
  isLastPart: flag,
  files: array(listedFile).required(),
});

export type Manifest = InferType<typeof manifestSchema>;
export type ListedFile = InferType<typeof listedFile>;
