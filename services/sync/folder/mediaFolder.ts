import { str as crc32 } from "crc-32";

import type { Device, OutsideFolder } from "@/services/seams";

import { type CheckedFolder, checkedFolder } from "./checkedFolder";

const SHELVES = 64;

/** Under their own extensions, a gallery app would index the pictures, a locked feed's too. */
const EXTENSION = "bin";

/** Spreads media over numbered folders, because Android queries every file in one at each write to it. */
export function mediaFolder(
  device: Pick<Device, "files" | "newId">,
  root: OutsideFolder,
): CheckedFolder {
  const opened = new Map<number, CheckedFolder>();

  async function open(number: number): Promise<CheckedFolder> {
    const shelf =
      opened.get(number) ?? checkedFolder(device, await root.child(String(number)), EXTENSION);
    opened.set(number, shelf);
    return shelf;
  }

  const shelfOf = (id: string) => open((crc32(id) >>> 0) % SHELVES);

  return {
    async listIds() {
      const ids = new Set<string>();
      for (let number = 0; number < SHELVES; number++) {
        const shelf = await open(number);
        for (const id of await shelf.listIds()) ids.add(id);
      }
      return ids;
    },
    write: async (id, path) => (await shelfOf(id)).write(id, path),
    read: async (id, path) => (await shelfOf(id)).read(id, path),
    remove: async (id) => (await shelfOf(id)).remove(id),
  };
}
