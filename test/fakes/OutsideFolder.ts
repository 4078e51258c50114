import { existsSync } from "node:fs";
import * as fs from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { Files, OutsideFolder } from "@/services/seams";

/** A real folder of this computer, as the device that owns `files` sees it. */
export function createNodeOutsideFolder(root: string, files: Files): OutsideFolder {
  const at = (name: string) => join(root, name);
  return {
    async list() {
      const entries = await fs.readdir(root, { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },
    // A real provider may garble a name that is written twice. Here that fails outright.
    upload: (path, name) =>
      fs.copyFile(fileURLToPath(files.uri(path)), at(name), fs.constants.COPYFILE_EXCL),
    async download(name, path) {
      if (!existsSync(at(name))) return false;
      await files.copyIn(pathToFileURL(at(name)).href, path);
      return true;
    },
    remove: (name) => fs.rm(at(name), { force: true }),
    async child(name) {
      await fs.mkdir(at(name), { recursive: true });
      return createNodeOutsideFolder(at(name), files);
    },
  };
}
