import { limits, MB } from "@/lib/limits";
import { lasting } from "@/services/http/failures";
import { HttpError } from "@/services/http/HttpError";
import { STORAGE_FULL } from "@/services/storage/space";

/** Why a file could not be kept, in the words that the user sees. */
export const mediaFailures = {
  storageFull: (): HttpError => lasting(STORAGE_FULL),
  refused: (): HttpError => lasting("The site would not send a picture or video."),
  somethingElse: (): HttpError => lasting("The site sent something else in place of a file."),
  streamTooLarge: (): HttpError =>
    lasting(`The video is larger than the ${limits.joinedVideoBytes / MB} MB limit for streams.`),
  liveStream: (): HttpError => lasting("The video is a live stream, which can't be kept."),
  unreadableVideo: (): HttpError => lasting("The video comes in a form that can't be kept."),
};

export function isStorageFull(problem: unknown): boolean {
  return problem instanceof HttpError && problem.message === STORAGE_FULL;
}
