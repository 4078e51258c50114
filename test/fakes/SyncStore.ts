import type { Files } from "@/services/seams";
import type { SyncStore } from "@/services/sync/SyncStore";

/** What the devices that sync together share. */
export interface MemoryCloud {
  /** Each batch's records, as JSON. An empty text stands for a half-written batch. */
  batches: Map<string, string>;
  media: Map<string, Uint8Array>;
  /** While true, every write is refused. */
  isFull: boolean;
}

export function createMemoryCloud(): MemoryCloud {
  return { batches: new Map(), media: new Map(), isFull: false };
}

/** One device's way into a cloud that is kept in memory. */
export function createMemorySyncStore(files: Files, cloud = createMemoryCloud()): SyncStore {
  const { batches, media } = cloud;

  function refuseIfFull() {
    if (cloud.isFull) throw new Error("The quota is used up.");
  }

  async function read(id: string): Promise<unknown[] | null> {
    const json = batches.get(id);
    return json ? JSON.parse(json) : null;
  }

  return {
    async list(cursor) {
      const unread = [...batches.keys()].filter((id) => !cursor.has(id));
      return {
        arrived: unread.map((id) => ({ id, read: () => read(id) })),
        gone: [...cursor].filter((id) => !batches.has(id)),
        mediaIds: async () => new Set(media.keys()),
      };
    },
    async put({ id, records }) {
      refuseIfFull();
      batches.set(id, JSON.stringify(records));
    },
    async putMedia(id, path) {
      refuseIfFull();
      media.set(id, await files.read(path));
    },
    async getMedia(id, path) {
      const bytes = media.get(id);
      if (bytes) await files.write(path, bytes);
      return bytes !== undefined;
    },
    async delete(id) {
      batches.delete(id);
      media.delete(id);
    },
  };
}
