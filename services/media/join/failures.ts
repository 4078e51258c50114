import { limits, MB } from "@/lib/limits";
import { HttpError } from "@/services/http/HttpError";

const lasting = (message: string) => new HttpError(message, { isTemporary: false });

/** Why a video could not be joined, in the words that the user sees. */
export const joinFailures = {
  tooLarge: (): HttpError =>
    lasting(`The video is larger than the ${limits.joinedVideoBytes / MB} MB limit for streams.`),
  live: (): HttpError => lasting("The video is a live stream, which can't be kept."),
  unreadable: (): HttpError => lasting("The video comes in a form that can't be kept."),
};
