import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { temporaryFolder } from "./temporaryFolder";

/** A real folder with files of these names. On the fake device, its path is its bookmark. */
export function folderWith(...names: string[]): string {
  const folder = temporaryFolder();
  for (const name of names) writeFileSync(join(folder, name), name);
  return folder;
}
