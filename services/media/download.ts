import { MB } from "@/lib/limits";
import type { Http } from "@/services/http/http";
import type { Files } from "@/services/seams";
import { hasRoom } from "@/services/storage/space";

import { mediaFailures } from "./failures";

/** A body may not declare its length, and other downloads share the disk. */
const ROOM_CHECK_BYTES = 4 * MB;

export interface DownloadParts {
  http: Http;
  files: Files;
  /** Headers that the file's host needs. */
  headers?: Record<string, string>;
}

/** Streams a remote file to `path`, and gives its size. A failure may leave part of it there. */
export async function download(
  { http, files, headers }: DownloadParts,
  url: string,
  path: string,
  maxBytes: number,
): Promise<number> {
  const file = await files.open(path, "write");
  try {
    const response = await http.open(url, { headers: { accept: "*/*", ...headers }, maxBytes });
    const fits = await hasRoom(files, Number(response.headers["content-length"]) || 0);
    if (!response.ok || !fits) {
      response.discard();
      throw response.ok ? mediaFailures.storageFull() : mediaFailures.refused();
    }

    let size = 0;
    let nextCheck = ROOM_CHECK_BYTES;
    await response.readChunks(async (bytes) => {
      await file.writeAt(size, bytes);
      size += bytes.length;
      if (size < nextCheck) return;
      nextCheck = size + ROOM_CHECK_BYTES;
      if (!(await hasRoom(files))) throw mediaFailures.storageFull();
    });
    return size;
  } finally {
    await file.close();
  }
}
