import type { Http } from "@/services/http/http";
import { HttpError } from "@/services/http/HttpError";
import type { Files } from "@/services/seams";
import { hasRoom, STORAGE_FULL } from "@/services/storage/space";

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
      const reason = fits ? "The site would not send a picture or video." : STORAGE_FULL;
      throw new HttpError(reason, { isTemporary: false, status: response.status });
    }

    let size = 0;
    await response.readChunks(async (bytes) => {
      await file.writeAt(size, bytes);
      size += bytes.length;
    });
    return size;
  } finally {
    await file.close();
  }
}
