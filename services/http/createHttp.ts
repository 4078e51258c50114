import { limits } from "@/lib/limits";
import { parseWebUrl } from "@/lib/links";
import type { Transport } from "@/services/seams";

import { type CookieJar, createCookieJar } from "./cookies";
import { type Exchange, exchange } from "./exchange";
import { failures } from "./failures";
import type { Http, OpenResponse, RequestOptions } from "./http";
import { isPrivateAddress } from "./privateAddress";

const MAX_REDIRECTS = 15;
/** Text must arrive within this time. A file may take any time, as long as it keeps flowing. */
export const TEXT_DEADLINE_MS = 45_000;

const redirectStatuses = [301, 302, 303, 307, 308];

const defaultHeaders = {
  "user-agent":
    "Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.0 Mobile/15E148 Safari/604.1",
  accept: "text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8",
  "accept-language": "en-US,en;q=0.9",
};

interface Scope {
  /** The address that the user saved. */
  link: string;
  signal?: AbortSignal;
}

const isBusy = (status: number) =>
  status === 408 || status === 429 || (status >= 500 && status < 600);

/** The caller's own cookie and login are meant for the first address's origin alone. */
function headersFor(url: URL, first: URL, options: RequestOptions, jar: CookieJar) {
  const headers: Record<string, string> = { ...defaultHeaders };
  for (const [name, value] of Object.entries(options.headers ?? {})) {
    const isCredential = /^(cookie|authorization)$/i.test(name);
    if (!isCredential || url.origin === first.origin) headers[name.toLowerCase()] = value;
  }
  const cookie = [headers.cookie, ...jar.pairsFor(url)].filter(Boolean).join("; ");
  return cookie ? { ...headers, cookie } : headers;
}

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function readText(answer: Exchange, maxBytes: number): Promise<string> {
  const chunks: Uint8Array[] = [];
  const deadline = setTimeout(answer.close, TEXT_DEADLINE_MS);
  try {
    await answer.read(maxBytes, (chunk) => void chunks.push(chunk));
  } finally {
    clearTimeout(deadline);
  }
  const { decodeText } = await import("./decodeText");
  return decodeText(joinChunks(chunks), answer.headers["content-type"]);
}

function toResponse(answer: Exchange, url: URL, visited: string[], maxBytes: number): OpenResponse {
  const { status, headers } = answer;
  if (isBusy(status)) {
    answer.close();
    throw failures.busy(status, headers["retry-after"]);
  }
  return {
    url: url.href,
    visited,
    status,
    ok: status >= 200 && status < 300,
    headers,
    readText: () => readText(answer, maxBytes),
    readChunks: (onChunk) => answer.read(maxBytes, onChunk),
    discard: answer.close,
  };
}

export function createHttp(transport: Transport, { link, signal }: Scope): Http {
  const savedUrl = parseWebUrl(link);
  const mayBePrivate = savedUrl !== null && isPrivateAddress(savedUrl);

  function allowedUrl(address: string, base?: URL): URL {
    const url = parseWebUrl(address, base?.href);
    if (!url) throw failures.notWeb();
    if (!mayBePrivate && isPrivateAddress(url)) throw failures.privateAddress();
    // As in a browser, a fragment outlives redirects. It may hold a route or a start time.
    if (base?.hash && !url.hash) url.hash = base.hash;
    return url;
  }

  async function open(address: string, options: RequestOptions = {}): Promise<OpenResponse> {
    const first = allowedUrl(address);
    const jar = createCookieJar();
    const visited: string[] = [];
    let url = first;
    let payload = { method: options.method ?? "GET", body: options.body };

    while (visited.length <= MAX_REDIRECTS) {
      visited.push(url.href);
      const headers = headersFor(url, first, options, jar);
      const request = { ...payload, url: url.href.replace(/#.*/, ""), headers };
      const answer = await exchange(transport, request, signal);
      const { location } = answer.headers;
      if (!location || !redirectStatuses.includes(answer.status)) {
        return toResponse(answer, url, visited, options.maxBytes ?? limits.pageBytes);
      }

      answer.close();
      jar.keep(url, answer.headers["set-cookie"]);
      url = allowedUrl(location, url);
      if (answer.status < 307) payload = { method: "GET", body: undefined };
    }
    throw failures.tooManyRedirects();
  }

  return {
    open,
    async getText(address, options) {
      const response = await open(address, options);
      const { url, visited, status, ok, headers } = response;
      return { url, visited, status, ok, headers, text: await response.readText() };
    },
  };
}
