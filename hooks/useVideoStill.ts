import { useQuery } from "@tanstack/react-query";
import { createVideoPlayer, type VideoThumbnail } from "expo-video";
import pLimit from "p-limit";

import { limits } from "@/lib/limits";

import { whenLoaded } from "./playerCommands";

const PATIENCE_MS = 5000;
const size = { maxWidth: limits.thumbnailEdge, maxHeight: limits.thumbnailEdge };

/** Each still borrows a player, and a phone has few decoders. */
const oneAtATime = pLimit(1);

async function drawStill(uri: string): Promise<VideoThumbnail | null> {
  const player = createVideoPlayer(uri);
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooSlow = new Promise<false>((resolve) => {
    timer = setTimeout(() => resolve(false), PATIENCE_MS);
  });
  try {
    if (!(await Promise.race([whenLoaded(player), tooSlow]))) return null;
    const [still = null] = await player.generateThumbnailsAsync([0], size);
    return still;
  } finally {
    clearTimeout(timer);
    player.release();
  }
}

/** The first frame of a local feed's video. It lives in memory, since such a feed writes nothing. */
export function useVideoStill(uri: string): VideoThumbnail | null {
  const { data = null } = useQuery({
    queryKey: ["local still", uri],
    queryFn: ({ signal }) => oneAtATime(() => (signal.aborted ? null : drawStill(uri))),
    throwOnError: false,
  });
  return data;
}
