import { element } from "@/dev/dialog";
import type { Images, PixelSize } from "@/services/seams";

import { askDisk } from "./disk";
import { files } from "./files";

export async function loadImage(src: string): Promise<HTMLImageElement> {
  const image = element("img", { src });
  await image.decode();
  return image;
}

export function loadVideo(src: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = element("video", { src, muted: true });
    // Until a seek ends, a video that is not on the page may have no frame to draw.
    video.onloadedmetadata = () => (video.currentTime = 0);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error("The browser cannot decode this video."));
  });
}

function toJpeg(picture: CanvasImageSource, size: PixelSize): Promise<Blob> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  canvas.getContext("2d")?.drawImage(picture, 0, 0, size.width, size.height);
  return canvas.convertToBlob({ type: "image/jpeg" });
}

async function saveJpeg(picture: CanvasImageSource, size: PixelSize, path: string) {
  const body = await toJpeg(picture, size);
  await askDisk("write", files.uri(path), { body });
  return size;
}

export const images: Images = {
  async shrink(from, to, longEdge) {
    const image = await loadImage(files.uri(from));
    const scale = Math.min(1, longEdge / Math.max(image.width, image.height));
    const scaled = (side: number) => Math.max(1, Math.round(side * scale));
    return saveJpeg(image, { width: scaled(image.width), height: scaled(image.height) }, to);
  },
  async drawPoster(from, to) {
    const video = await loadVideo(files.uri(from));
    return saveJpeg(video, { width: video.videoWidth, height: video.videoHeight }, to);
  },
  async firstFrame(uri) {
    const video = await loadVideo(uri);
    const size = { width: video.videoWidth, height: video.videoHeight };
    return { ...size, uri: URL.createObjectURL(await toJpeg(video, size)) };
  },
};
