import type { Transport, TransportRequest, TransportResponse } from "@/services/seams";

export interface Answer {
  status?: number;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

/** A function can look at the request, wait, or throw as an unreachable host does. */
export type Route = Answer | ((request: TransportRequest) => Answer | Promise<Answer>);

export interface FakeWeb {
  transport: Transport;
  /** Adds routes, or replaces those with the same address. */
  serve(routes: Record<string, Route>): void;
  requests: TransportRequest[];
}

const typed = (type: string, body: Answer["body"], status = 200): Answer => ({
  status,
  headers: { "content-type": type },
  body,
});

export const html = (body: string, status?: number): Answer =>
  typed("text/html; charset=utf-8", body, status);

export const json = (value: unknown, status?: number): Answer =>
  typed("application/json", JSON.stringify(value), status);

export const redirect = (location: string): Answer => ({ status: 302, headers: { location } });

/** Each starts as a real file of its type does, which is all that saving looks at. */
export const jpeg = typed(
  "image/jpeg",
  Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70, 73, 70),
);
export const mp4 = typed("video/mp4", "\0\0\0\x18ftypisom\0\0\0\0isommp42");

export const unreachable: Route = () => {
  throw new TypeError("Network request failed");
};

/** Never answers, so the request ends only when it is aborted. */
export const silence: Route = () => new Promise(() => {});

const withoutQuery = (url: string) => url.replace(/[?#].*/, "");

function whenAborted(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    // As on the phone, an abort arrives as a plain error that has lost its reason.
    const fail = () => reject(new Error("fetch failed"));
    if (signal.aborted) fail();
    signal.addEventListener("abort", fail);
  });
}

function toResponse({ status = 200, headers = {}, body = "" }: Answer): TransportResponse {
  const bytes = typeof body === "string" ? new TextEncoder().encode(body) : body;
  const stream = new ReadableStream<Uint8Array>({
    start(controller) {
      controller.enqueue(bytes);
      controller.close();
    },
  });
  return { status, headers, body: stream };
}

/** Canned sites. A request gets the route for its address, else for that without a query, else 404. */
export function createFakeWeb(initial: Record<string, Route> = {}): FakeWeb {
  const routes = { ...initial };
  const requests: TransportRequest[] = [];

  async function answer(request: TransportRequest): Promise<Answer> {
    const route = routes[request.url] ?? routes[withoutQuery(request.url)] ?? { status: 404 };
    return typeof route === "function" ? route(request) : route;
  }

  return {
    requests,
    serve: (more) => void Object.assign(routes, more),
    async transport(request) {
      requests.push(request);
      return toResponse(await Promise.race([whenAborted(request.signal), answer(request)]));
    },
  };
}
