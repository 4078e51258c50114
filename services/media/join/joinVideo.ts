import { HLS_FORMATS, Input, type Source } from "mediabunny";
import pLimit from "p-limit";

import type { RemoteMedia } from "@/services/capture/capture";
import { HttpError } from "@/services/http/HttpError";
import type { DownloadParts } from "@/services/media/download";
import { mediaFailures } from "@/services/media/failures";

import { chooseVariant, hlsSource } from "./hls";
import { createPartFiles } from "./partFiles";
import { type Tracks, writeMp4 } from "./writeMp4";

/** Joining runs on the JS thread, so two at once would only slow the screen. */
const oneAtATime = pLimit(1);

async function streamTracks(stream: Input): Promise<Tracks> {
  const picture = await chooseVariant(stream);
  return { picture, sound: await picture.getPrimaryPairableAudioTrack() };
}

async function fileTracks(file: Input): Promise<Tracks> {
  const picture = await file.getPrimaryVideoTrack();
  if (!picture) throw mediaFailures.unreadableVideo();
  return { picture, sound: null };
}

async function join(tools: DownloadParts, video: RemoteMedia, path: string): Promise<void> {
  const parts = createPartFiles(tools, `${path}.parts`);
  const inputs: Input[] = [];

  function open(source: Source): Input {
    const input = new Input({ source, formats: HLS_FORMATS });
    inputs.push(input);
    return input;
  }

  try {
    const tracks = video.isHls
      ? await streamTracks(open(hlsSource(tools, parts, video.remoteUrl)))
      : await fileTracks(open(await parts.sourceFor(video.remoteUrl)));
    if (video.audioUrl) {
      tracks.sound = await open(await parts.sourceFor(video.audioUrl)).getPrimaryAudioTrack();
    }
    const file = await tools.files.open(path, "write");
    await writeMp4(tracks, file).finally(() => file.close());
  } finally {
    for (const input of inputs) input.dispose();
    await parts.removeAll();
  }
}

/**
 * Makes one ordinary MP4 at `path` from an HLS stream, or from a picture and a sound that are served
 * apart. It rejects with an `HttpError`, and may then leave part of the file behind.
 */
export function joinVideo(tools: DownloadParts, video: RemoteMedia, path: string): Promise<void> {
  return oneAtATime(join, tools, video, path).catch((error: unknown) => {
    throw error instanceof HttpError ? error : mediaFailures.unreadableVideo();
  });
}
