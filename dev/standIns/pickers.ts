import { element } from "@/dev/dialog";
import type { PickedFile, PickedMedia, Pickers } from "@/services/seams";

import { askForFolder } from "./folders";
import { loadImage, loadVideo } from "./images";

function chooseFiles(options: { multiple: boolean; accept?: string }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = element("input", { type: "file", ...options });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function toPickedFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), name: file.name, bytes: file.size };
}

async function toPickedMedia(file: File): Promise<PickedMedia> {
  const picked = toPickedFile(file);
  if (file.type.startsWith("video/")) {
    const { videoWidth: width, videoHeight: height, duration } = await loadVideo(picked.uri);
    return { ...picked, type: "video", width, height, durationSec: duration };
  }
  const { width, height } = await loadImage(picked.uri);
  return { ...picked, type: "image", width, height, durationSec: null };
}

export const pickers: Pickers = {
  pickFiles: async (options) => (await chooseFiles(options)).map(toPickedFile),
  pickFolder: () => askForFolder("Choose a folder"),
  async pickMedia() {
    const chosen = await chooseFiles({ multiple: true, accept: "image/*,video/*" });
    return Promise.all(chosen.map(toPickedMedia));
  },
};
