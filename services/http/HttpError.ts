interface Details {
  /** Unreachable, timed out, 429 or 5xx: the same request may work later. */
  isTemporary: boolean;
  status?: number;
  retryAfterMs?: number;
}

/** A request that failed. The message is a sentence for the user. */
export class HttpError extends Error {
  readonly isTemporary: boolean;
  readonly status?: number;
  readonly retryAfterMs?: number;

  constructor(message: string, details: Details) {
    super(message);
    this.isTemporary = details.isTemporary;
    this.status = details.status;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function isTemporaryFailure(error: unknown): error is HttpError {
  return error instanceof HttpError && error.isTemporary;
}
