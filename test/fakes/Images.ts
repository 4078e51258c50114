import type { Files, Images } from "@/services/seams";

/** Copies the file where a phone would draw a new one. */
export function createFakeImages(files: Files): Images {
  async function copy(from: string, to: string) {
    await files.write(to, await files.read(from));
    return { width: 640, height: 480 };
  }
  return {
    shrink: copy,
    drawPoster: copy,
    firstFrame: async (uri) => ({ uri, width: 640, height: 480 }),
  };
}
