import type { Files } from "@/services/seams";

/** As much of the app's file folder as sync uses, in memory. `beforeCall` may throw to fail a call. */
export function createMemoryFiles(
  contents: Map<string, Uint8Array>,
  beforeCall: () => void,
): Files {
  const within = (folder: string) =>
    [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));
  const unused = () => Promise.reject(new Error("Sync does not use this."));

  async function read(path: string) {
    beforeCall();
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`There is no file at ${path}.`);
    return bytes;
  }

  return {
    read,
    uri: (path) => path,
    copyIn: unused,
    freeBytes: async () => Infinity,
    size: async (path) => contents.get(path)?.length ?? null,
    async write(path, content) {
      beforeCall();
      contents.set(path, typeof content === "string" ? Buffer.from(content) : content);
    },
    async open(path) {
      const bytes = await read(path);
      return {
        readAt: async (position, length) => bytes.subarray(position, position + length),
        writeAt: unused,
        close: async () => {},
      };
    },
    async move(from, to) {
      contents.set(to, await read(from));
      contents.delete(from);
    },
    async remove(path) {
      beforeCall();
      for (const each of [path, ...within(path)]) contents.delete(each);
    },
    async list(folder) {
      beforeCall();
      return [
        ...new Set(within(folder).map((path) => path.slice(folder.length + 1).split("/")[0]!)),
      ];
    },
  };
}
