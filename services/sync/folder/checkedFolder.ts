import type { Device, Files, OutsideFolder } from "@/services/seams";
import { checksumOfFile } from "@/services/storage/checksum";

/** `<id>~<bytes>-<CRC-32>-…`. Whatever follows is free, so a provider's "name (1)" still counts. */
const FILE_NAME = /^(\w[\w.~-]*)~(\d+-[\da-f]{8})-[^~]*$/;

/** Files that carry their id and checksum in their names, so that a half-written one is never used. */
export interface CheckedFolder {
  /** Looks at the folder afresh. The other calls go by the last look, and by what they did since. */
  listIds(): Promise<Set<string>>;
  write(id: string, path: string): Promise<void>;
  /** Resolves false, leaving nothing at `path`, unless a whole file was found. */
  read(id: string, path: string): Promise<boolean>;
  remove(id: string): Promise<void>;
}

async function checksumOf(files: Files, path: string): Promise<string> {
  const { bytes, crc32 } = await checksumOfFile(files, path);
  return `${bytes}-${crc32.toString(16).padStart(8, "0")}`;
}

export function checkedFolder(
  { files, newId }: Pick<Device, "files" | "newId">,
  folder: OutsideFolder,
  extension: string,
): CheckedFolder {
  let lastLook: Map<string, string[]> | undefined;

  async function look(): Promise<Map<string, string[]>> {
    const namesById = new Map<string, string[]>();
    for (const name of await folder.list()) {
      const id = FILE_NAME.exec(name)?.[1]?.replaceAll("~", "/");
      if (id) namesById.set(id, [...(namesById.get(id) ?? []), name]);
    }
    lastLook = namesById;
    return namesById;
  }

  const namesOf = async (id: string) => (lastLook ?? (await look())).get(id) ?? [];

  return {
    listIds: async () => new Set((await look()).keys()),

    async write(id, path) {
      const earlier = await namesOf(id);
      const unique = newId().slice(0, 8);
      const name = `${id.replaceAll("/", "~")}~${await checksumOf(files, path)}-${unique}.${extension}`;
      try {
        await folder.upload(path, name);
      } catch (error) {
        await folder.remove(name);
        throw error;
      }
      lastLook?.set(id, [name]);
      // Such as the half of it that an earlier, killed try left.
      for (const leftover of earlier) await folder.remove(leftover);
    },

    async read(id, path) {
      for (const name of await namesOf(id)) {
        const hasArrived = await folder.download(name, path);
        if (hasArrived && (await checksumOf(files, path)) === FILE_NAME.exec(name)?.[2])
          return true;
        await files.remove(path);
      }
      return false;
    },

    async remove(id) {
      for (const name of await namesOf(id)) await folder.remove(name);
      lastLook?.delete(id);
    },
  };
}
