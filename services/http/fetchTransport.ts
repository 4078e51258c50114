import type { Transport, TransportRequest, TransportResponse } from "@/services/seams";

/** The part of WHATWG fetch that both Node's and Expo's have. */
type Fetch = (
  url: string,
  init: Omit<TransportRequest, "url"> & { redirect: "manual"; credentials: "omit" },
) => Promise<{ status: number; headers: Headers; body: TransportResponse["body"] }>;

function toRecord(headers: Headers): Record<string, string> {
  const record: Record<string, string> = {};
  // Set-Cookie is visited once per cookie, and only `get` joins them.
  headers.forEach((value, name) => {
    record[name] = headers.get(name) ?? value;
  });
  return record;
}

export function createFetchTransport(fetch: Fetch): Transport {
  return async ({ url, ...request }) => {
    const response = await fetch(url, { ...request, redirect: "manual", credentials: "omit" });
    return { status: response.status, headers: toRecord(response.headers), body: response.body };
  };
}
