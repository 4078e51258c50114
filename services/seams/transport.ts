export interface TransportRequest {
  url: string;
  method: "GET" | "POST";
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface TransportResponse {
  status: number;
  /** Names are lower-case. Repeated headers are joined with ", ". */
  headers: Record<string, string>;
  /** Errors if the connection drops or the request is aborted. */
  body: ReadableStream<Uint8Array> | null;
}

/** One HTTP exchange. It follows no redirect, keeps no cookie, and rejects when nothing answers. */
export type Transport = (request: TransportRequest) => Promise<TransportResponse>;
