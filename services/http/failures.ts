import { MB } from "@/lib/limits";

import { HttpError } from "./HttpError";

const temporary = (message: string) => new HttpError(message, { isTemporary: true });
export const lasting = (message: string): HttpError =>
  new HttpError(message, { isTemporary: false });

function describeSize(bytes: number): string {
  const megabytes = Math.ceil(bytes / MB);
  return megabytes % 1024 === 0 ? `${megabytes / 1024} GB` : `${megabytes} MB`;
}

/** Retry-After is a number of seconds, or a date in the one form that every engine reads. */
function parseRetryAfter(header = ""): number | undefined {
  const wait = /^\d+$/.test(header) ? +header * 1000 : new Date(header).getTime() - Date.now();
  return wait >= 0 ? wait : undefined;
}

/** Every way in which a request fails, in the words that the user sees. */
export const failures = {
  unreachable: (): HttpError => temporary("The site couldn't be reached."),
  timedOut: (): HttpError => temporary("The site took too long to answer."),
  cutOff: (): HttpError => temporary("The connection dropped before everything arrived."),
  interrupted: (): HttpError => temporary("Saving was interrupted."),
  tooManyRedirects: (): HttpError => lasting("The link redirects too many times."),
  notWeb: (): HttpError => lasting("The link leads to something that isn't a web address."),
  privateAddress: (): HttpError => lasting("The link leads to a private network address."),
  tooLarge: (maxBytes: number): HttpError =>
    lasting(`It's larger than the ${describeSize(maxBytes)} limit.`),
  busy: (status: number, retryAfter?: string): HttpError =>
    new HttpError(
      status === 429
        ? "The site is limiting requests for now."
        : `The site is having trouble (error ${status}).`,
      { isTemporary: true, status, retryAfterMs: parseRetryAfter(retryAfter) },
    ),
};
