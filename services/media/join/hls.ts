import {
  BufferSource,
  CustomPathedSource,
  desc,
  type Input,
  type InputVideoTrack,
  prefer,
} from "mediabunny";

import { limits } from "@/lib/limits";
import { parseWebUrl } from "@/lib/links";
import { HttpError } from "@/services/http/HttpError";
import type { DownloadParts } from "@/services/media/download";
import { mediaFailures } from "@/services/media/failures";

import type { PartFiles } from "./partFiles";

/** Playlists often state a peak rate as if it were the average, so only a wide miss is refused. */
const ESTIMATE_MARGIN = 2;

/** mediabunny cannot know that a playlist was redirected, so its addresses are made absolute. */
async function readPlaylist({ http, headers }: DownloadParts, address: string) {
  const { ok, status, text, url } = await http.getText(address, {
    headers: { accept: "*/*", ...headers },
  });
  if (!ok) {
    const reason = `The site would not send the video (HTTP ${status}).`;
    throw new HttpError(reason, { isTemporary: false, status });
  }
  const absolute = text.replace(
    /^[^#\s].*|(?<=URI=")[^"]+/gm,
    (relative) => parseWebUrl(relative, url)?.href ?? relative,
  );
  return new BufferSource(new TextEncoder().encode(absolute));
}

export function hlsSource(tools: DownloadParts, parts: PartFiles, url: string): CustomPathedSource {
  return new CustomPathedSource(url, ({ path, isRoot }) =>
    isRoot || /\.m3u8?(?:\?|$)/i.test(path) ? readPlaylist(tools, path) : parts.sourceFor(path),
  );
}

async function estimatedBytes(track: InputVideoTrack): Promise<number> {
  if (await track.isLive()) throw mediaFailures.liveStream();
  const bitsPerSecond = (await track.getAverageBitrate()) ?? (await track.getBitrate()) ?? 0;
  return (bitsPerSecond / 8) * ((await track.getDurationFromMetadata()) ?? 0);
}

/** The sharpest version that fits the limit. H.264 goes first, since every phone plays it. */
export async function chooseVariant(input: Input): Promise<InputVideoTrack> {
  const variants = await input.getVideoTracks({
    filter: async (track) => !(await track.hasOnlyKeyPackets()),
    sortBy: async (track) => [
      prefer((await track.getCodec()) === "avc"),
      desc(await track.getBitrate()),
    ],
  });
  for (const variant of variants) {
    const margin = variant === variants.at(-1) ? ESTIMATE_MARGIN : 1;
    if ((await estimatedBytes(variant)) <= limits.joinedVideoBytes * margin) return variant;
  }
  throw variants.length > 0 ? mediaFailures.streamTooLarge() : mediaFailures.unreadableVideo();
}
