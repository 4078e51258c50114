import { CustomSource } from "mediabunny";
import pLimit from "p-limit";

import { limits, MB } from "@/lib/limits";
import { createPacer } from "@/lib/pacer";
import { download, type DownloadParts } from "@/services/media/download";
import { mediaFailures } from "@/services/media/failures";

/** The pieces of one video, each downloaded once to a temporary file. */
export interface PartFiles {
  sourceFor(url: string): Promise<CustomSource>;
  removeAll(): Promise<void>;
}

interface Part {
  path: string;
  size: number;
}

export function createPartFiles(tools: DownloadParts, folder: string): PartFiles {
  const { files } = tools;
  const parts = new Map<string, Promise<Part>>();
  const inTurn = pLimit(1);
  const pace = createPacer();
  let totalSize = 0;

  async function fetchPart(url: string, path: string): Promise<Part> {
    const size = await download(tools, url, path, limits.joinedVideoBytes);
    totalSize += size;
    if (totalSize > limits.joinedVideoBytes) throw mediaFailures.streamTooLarge();
    return { path, size };
  }

  /** All the joining is driven by reads, so this is where it makes way for the screen. */
  async function read(path: string, start: number, end: number): Promise<Uint8Array> {
    await pace();
    const file = await files.open(path, "read");
    return file.readAt(start, end - start).finally(() => file.close());
  }

  return {
    async sourceFor(url) {
      const part = parts.get(url) ?? inTurn(fetchPart, url, `${folder}/${parts.size}`);
      parts.set(url, part);
      const { path, size } = await part;
      return new CustomSource({
        getSize: () => size,
        read: (start, end) => read(path, start, end),
        prefetchProfile: "fileSystem",
        maxCacheSize: MB,
        // Only a read ahead fails unheard, and it is tried again if its bytes are needed.
        handleUnhandledError: () => {},
      });
    },
    removeAll: () => inTurn(() => files.remove(folder)),
  };
}
