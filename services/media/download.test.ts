import { limits, MB } from "@/lib/limits";
import { createHttp } from "@/services/http/createHttp";
import { STORAGE_FULL } from "@/services/storage/space";
import { createNodeFiles } from "@/test/fakes/Files";
import { temporaryFolder } from "@/test/helpers/temporaryFolder";

import { download } from "./download";

const link = "https://example.com/film";

/** Sends a body in chunks, with no length declared. */
function sending(chunks: Uint8Array[]) {
  const body = new ReadableStream({
    pull: (stream) => (chunks.length > 0 ? stream.enqueue(chunks.shift()) : stream.close()),
  });
  return createHttp(async () => ({ status: 200, headers: {}, body }), { link });
}

test("a body that comes in chunks is kept whole", async () => {
  const files = createNodeFiles(temporaryFolder());
  const http = sending([Uint8Array.of(1), Uint8Array.of(2, 3), Uint8Array.of(4)]);

  await download({ http, files }, link, "film", limits.videoBytes);

  expect(await files.read("film")).toEqual(Uint8Array.of(1, 2, 3, 4));
});

test("a body of unknown length stops while there is still room for text", async () => {
  let free = 100 * MB;
  const file = { writeAt: async (_at, bytes) => void (free -= bytes.length), async close() {} };
  const files = { open: async () => file, freeBytes: async () => free };
  const http = sending(Array(100).fill(new Uint8Array(MB)));

  await expect(download({ http, files }, link, "film", limits.videoBytes)).rejects.toThrow(
    STORAGE_FULL,
  );

  expect(free).toBeGreaterThan(40 * MB);
});
