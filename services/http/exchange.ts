import type { Transport, TransportRequest, TransportResponse } from "@/services/seams";

import { failures } from "./failures";
import type { HttpError } from "./HttpError";

/** A connection has stalled when this long passes without `PROGRESS_BYTES` arriving. */
export const STALL_MS = 15_000;
const PROGRESS_BYTES = 8 * 1024;

type ChunkHandler = (bytes: Uint8Array) => Promise<void> | void;

/** One request and its answer, with no redirect followed. */
export interface Exchange extends Pick<TransportResponse, "status" | "headers"> {
  read(maxBytes: number, onChunk: ChunkHandler): Promise<void>;
  /** Hangs up. A read that is under way fails as timed out. */
  close(): void;
}

/** Ends a request when it stalls, when it is closed, or when the whole save is stopped. */
function createConnection(saveSignal?: AbortSignal) {
  const controller = new AbortController();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function close() {
    clearTimeout(stallTimer);
    saveSignal?.removeEventListener("abort", close);
    controller.abort();
  }

  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(close, STALL_MS);
  }

  /** On the phone an abort loses its reason, so the signals are asked instead of the error. */
  function explain(otherwise: () => HttpError): HttpError {
    if (saveSignal?.aborted) return failures.interrupted();
    return controller.signal.aborted ? failures.timedOut() : otherwise();
  }

  saveSignal?.addEventListener("abort", close);
  restartStallTimer();
  return { signal: controller.signal, close, restartStallTimer, explain };
}

type Connection = ReturnType<typeof createConnection>;

async function readBody(
  { headers, body }: TransportResponse,
  connection: Connection,
  maxBytes: number,
  onChunk: ChunkHandler,
): Promise<void> {
  const declaredBytes = Number(headers["content-length"] ?? 0);
  if (declaredBytes > maxBytes) throw failures.tooLarge(maxBytes);
  if (connection.signal.aborted) throw connection.explain(failures.cutOff);
  if (!body) return;

  const reader = body.getReader();
  // Cancelling rejects if the abort has already failed the stream, which is just as good.
  connection.signal.addEventListener("abort", () => void reader.cancel().catch(() => {}));
  const nextChunk = () =>
    reader.read().catch(() => Promise.reject(connection.explain(failures.cutOff)));

  let received = 0;
  let nextMilestone = 0;
  for (let chunk = await nextChunk(); !chunk.done; chunk = await nextChunk()) {
    received += chunk.value.length;
    if (received > maxBytes) throw failures.tooLarge(maxBytes);
    if (received >= nextMilestone) {
      connection.restartStallTimer();
      nextMilestone = received + PROGRESS_BYTES;
    }
    await onChunk(chunk.value);
  }

  // Android can end a broken body as if it were whole. A compressed one has no length to check.
  const isShort = received < declaredBytes && !headers["content-encoding"];
  if (isShort || connection.signal.aborted) throw connection.explain(failures.cutOff);
}

export async function exchange(
  transport: Transport,
  request: Omit<TransportRequest, "signal">,
  saveSignal?: AbortSignal,
): Promise<Exchange> {
  if (saveSignal?.aborted) throw failures.interrupted();
  const connection = createConnection(saveSignal);
  try {
    const response = await transport({ ...request, signal: connection.signal });
    connection.restartStallTimer();
    return {
      status: response.status,
      headers: response.headers,
      read: (maxBytes, onChunk) =>
        readBody(response, connection, maxBytes, onChunk).finally(connection.close),
      close: connection.close,
    };
  } catch {
    const failure = connection.explain(failures.unreachable);
    connection.close();
    throw failure;
  }
}
