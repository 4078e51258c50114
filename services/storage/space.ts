import { MB } from "@/lib/limits";
import type { Files } from "@/services/seams";

/** Media stops here, so that the database still has room for the text. */
const RESERVE_BYTES = 50 * MB;

export const STORAGE_FULL = "This device's storage is full.";

/** A full disk has no error of its own, so ask before writing and again after a failure. */
export async function hasRoom(files: Files, bytes = 0): Promise<boolean> {
  return (await files.freeBytes()) - bytes >= RESERVE_BYTES;
}
