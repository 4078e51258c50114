export interface RequestOptions {
  method?: "GET" | "POST";
  /** Replace the default headers of the same name, in any letter case. */
  headers?: Record<string, string>;
  body?: string;
  /** Defaults to the limit for a page. */
  maxBytes?: number;
}

export interface ResponseHead {
  /** The address after redirects. */
  url: string;
  /** Every address on the way, from the first to `url`. */
  visited: string[];
  status: number;
  ok: boolean;
  headers: Record<string, string>;
}

export interface TextResponse extends ResponseHead {
  text: string;
}

/** A response whose body is unread. Call exactly one of its methods. */
export interface OpenResponse extends ResponseHead {
  /** The body, decoded by the charset that the header or the page declares. */
  readText(): Promise<string>;
  readChunks(onChunk: (bytes: Uint8Array) => Promise<void> | void): Promise<void>;
  discard(): void;
}

/**
 * HTTP on behalf of one saved link. It follows redirects, gives up on stalls, caps bodies, and
 * refuses to let a public page lead to a private address. Failures, 429 and 5xx reject with an
 * `HttpError`. Other statuses resolve, because their bodies often say what happened.
 */
export interface Http {
  open(url: string, options?: RequestOptions): Promise<OpenResponse>;
  getText(url: string, options?: RequestOptions): Promise<TextResponse>;
}
