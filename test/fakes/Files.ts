import * as fs from "node:fs/promises";
import { dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { Files } from "@/services/seams";

const orIfMissing =
  <Value>(value: Value) =>
  (error: NodeJS.ErrnoException): Value => {
    if (error.code !== "ENOENT") throw error;
    return value;
  };

/** Real files in a folder of this computer. */
export function createNodeFiles(root: string): Files {
  const at = (path: string) => join(root, path);

  async function creating(path: string): Promise<string> {
    await fs.mkdir(dirname(at(path)), { recursive: true });
    return at(path);
  }

  return {
    uri: (path) => pathToFileURL(at(path)).href,
    size: (path) => fs.stat(at(path)).then(({ size }) => size, orIfMissing(null)),
    read: async (path) => new Uint8Array(await fs.readFile(at(path))),
    write: async (path, content) => fs.writeFile(await creating(path), content),
    move: async (from, to) => fs.rename(at(from), await creating(to)),
    copyIn: async (uri, to) => fs.copyFile(fileURLToPath(uri), await creating(to)),
    remove: (path) => fs.rm(at(path), { recursive: true, force: true }),
    list: (folder) => fs.readdir(at(folder)).catch(orIfMissing([])),
    freeBytes: () => fs.statfs(root).then(({ bavail, bsize }) => bavail * bsize),
    async open(path, mode) {
      const file = await (mode === "read" ? fs.open(at(path)) : fs.open(await creating(path), "w"));
      return {
        async readAt(position, length) {
          const { buffer, bytesRead } = await file.read(new Uint8Array(length), { position });
          return buffer.subarray(0, bytesRead);
        },
        async writeAt(position, bytes) {
          await file.write(bytes, 0, bytes.length, position);
        },
        close: () => file.close(),
      };
    },
  };
}
