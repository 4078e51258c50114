import { PageTooComplexError } from "@/services/html/parsePage";
import { HttpError, isTemporaryFailure } from "@/services/http/HttpError";

import { Unavailable } from "./platforms/platform";

/** What to tell the user about an error. One that is worth another try is thrown on instead. */
export function reasonOrRethrow(error: unknown): string {
  if (isTemporaryFailure(error)) throw error;
  const isForUser =
    error instanceof HttpError ||
    error instanceof Unavailable ||
    error instanceof PageTooComplexError;
  return isForUser ? error.message : "This page couldn't be read.";
}
