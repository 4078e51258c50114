import { Refusal } from "@/lib/Refusal";
import type { Device } from "@/services/seams";

import { SCRATCH_FOLDER } from "./itemFolders";
import { hasRoom, STORAGE_FULL } from "./space";

/** Lends work a folder of its own, and removes it after. A failure on a full disk is named so. */
export async function inScratchFolder<Result>(
  { files, newId }: Pick<Device, "files" | "newId">,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = `${SCRATCH_FOLDER}/${newId()}`;
  try {
    return await work(folder);
  } catch (error) {
    throw (await hasRoom(files)) ? error : new Refusal(STORAGE_FULL);
  } finally {
    await files.remove(folder);
  }
}
