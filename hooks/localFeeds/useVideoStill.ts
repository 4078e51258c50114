import { useQuery } from "@tanstack/react-query";
import type { ImageSource } from "expo-image";
import pLimit from "p-limit";

import { useServices } from "@/hooks/app/useServices";

/** Stills wait here, where one whose card has been scrolled past can still be skipped. */
const inTurn = pLimit(1);

/** The first frame of a local feed's video. It lives in memory, since such a feed writes nothing. */
export function useVideoStill(uri: string): ImageSource | null {
  const { images } = useServices().device;
  const { data = null } = useQuery({
    queryKey: ["local still", uri],
    queryFn: ({ signal }) => inTurn(() => (signal.aborted ? null : images.firstFrame(uri))),
    throwOnError: false,
  });
  return data;
}
