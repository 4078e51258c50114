import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from "expo-video";
import pLimit from "p-limit";

import type { Images, PixelSize } from "@/services/seams";

import { files, makeWayFor } from "./files";
import { sideToShrink } from "./sideToShrink";

const VIDEO_LOAD_MS = 15_000;
const POSTER_EDGE = 1920;
const STILL_EDGE = 640;

/** A decoded photo takes tens of megabytes. */
const oneAtATime = pLimit(1);

/** Frees a native object's memory when the work ends, without waiting for garbage collection. */
async function releasing<Held extends { release(): void }, Result>(
  held: Held,
  work: (held: Held) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(held);
  } finally {
    held.release();
  }
}

function saveJpeg(
  source: string | VideoThumbnail,
  to: string,
  longEdge: number,
): Promise<PixelSize> {
  return releasing(ImageManipulator.manipulate(source), async (context) => {
    const original = await context.renderAsync();
    const side = sideToShrink(original, longEdge);
    original.release();
    if (side) context.resize(side);

    const { uri, width, height } = await releasing(await context.renderAsync(), (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 }),
    );
    await new File(uri).move(makeWayFor(to), { overwrite: true });
    return { width, height };
  });
}

/** Until its video has loaded, a player on iOS gives no frames. */
function untilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(finish, VIDEO_LOAD_MS);
    const listening = player.addListener("statusChange", ({ status }) => {
      if (status === "readyToPlay" || status === "error") finish();
    });
    function finish() {
      clearTimeout(timer);
      listening.remove();
      if (player.status === "readyToPlay") resolve();
      else reject(new Error("The video could not be opened."));
    }
  });
}

function readFirstFrame(uri: string, longEdge: number): Promise<VideoThumbnail> {
  return releasing(createVideoPlayer(uri), async (player) => {
    if (player.status !== "readyToPlay") await untilLoaded(player);
    const bounds = { maxWidth: longEdge, maxHeight: longEdge };
    const [frame] = await player.generateThumbnailsAsync([0], bounds);
    if (!frame) throw new Error("The video has no picture.");
    return frame;
  });
}

async function drawPoster(video: string, to: string): Promise<PixelSize> {
  const frame = await readFirstFrame(files.uri(video), POSTER_EDGE);
  return releasing(frame, () => saveJpeg(frame, to, POSTER_EDGE));
}

export const images: Images = {
  shrink: (from, to, longEdge) => oneAtATime(() => saveJpeg(files.uri(from), to, longEdge)),
  drawPoster: (video, to) => oneAtATime(() => drawPoster(video, to)),
  firstFrame: (uri) => oneAtATime(() => readFirstFrame(uri, STILL_EDGE)),
};
