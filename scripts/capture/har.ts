import { parseWebUrl } from "@/lib/links";
import {
  exactText,
  list,
  numeric,
  parseJson,
  type Read,
  read,
  shape,
  text,
} from "@/services/capture/reading";
import type { Transport, TransportRequest, TransportResponse } from "@/services/seams";

const responseSchema = shape({
  status: numeric,
  headers: list(shape({ name: text, value: text })),
  redirectURL: text,
  content: shape({ mimeType: text, text: exactText, encoding: text }),
});
const requestSchema = shape({ url: text, method: text, postData: shape({ text: exactText }) });
const harSchema = shape({
  log: shape({ entries: list(shape({ request: requestSchema, response: responseSchema })) }),
});

type RecordedResponse = Read<typeof responseSchema>;

export interface Recording {
  url: URL;
  method: string;
  body?: string;
  response: RecordedResponse;
}

/** Null unless the source is a HAR file. Entries that are not web requests are left out. */
export function parseHar(source: string): Recording[] | null {
  const entries = read(harSchema, parseJson(source.trim()))?.log?.entries;
  if (!entries) return null;
  return entries.flatMap(({ request = {}, response = {} }) => {
    const url = parseWebUrl(request.url?.replace(/#.*/, "") ?? "");
    const method = request.method?.toUpperCase() ?? "GET";
    return url ? [{ url, method, body: request.postData?.text, response }] : [];
  });
}

function preferring(recordings: Recording[], isBetter: (recording: Recording) => boolean) {
  return recordings.some(isBetter) ? recordings.filter(isBetter) : recordings;
}

/** The recordings of the exact URL, or else those of its host and path with the nearest query. */
function findRecordings(recordings: Recording[], request: TransportRequest): Recording[] {
  const { href, host, pathname, searchParams } = new URL(request.url);
  const nearness = ({ url }: Recording) =>
    [...searchParams].filter(([name, value]) => url.searchParams.get(name) === value).length;

  const samePath = recordings.filter(({ url }) => url.host === host && url.pathname === pathname);
  const nearest = Math.max(0, ...samePath.map(nearness));
  const preferences: ((recording: Recording) => boolean)[] = [
    ({ url }) => url.href === href,
    (recording) => nearness(recording) === nearest,
    ({ method }) => method === request.method,
    ({ body }) => body === request.body,
    // Browsers also record requests that they cancelled (0) or answered from their cache (304).
    ({ response }) => response.status !== 0 && response.status !== 304,
  ];
  return preferences.reduce(preferring, samePath);
}

function headersOf({ headers = [], redirectURL, content }: RecordedResponse) {
  const joined: Record<string, string> = {};
  for (const { name = "", value } of headers) {
    const key = name.toLowerCase();
    // These two describe the body as it travelled, not as it was recorded.
    if (!value || key === "content-length" || key === "content-encoding") continue;
    joined[key] = joined[key] ? `${joined[key]}, ${value}` : value;
  }
  if (redirectURL) joined.location ??= redirectURL;
  if (content?.mimeType?.includes("/")) joined["content-type"] ??= content.mimeType;
  return joined;
}

function bodyOf({ content = {} }: RecordedResponse): Uint8Array<ArrayBuffer> {
  const { text: recorded = "", encoding } = content;
  if (encoding === "base64") return Buffer.from(recorded, "base64");
  // Text is decoded already. A byte order mark overrules the charset that it once had.
  return Buffer.from(recorded.replace(/^\uFEFF?/, "\uFEFF"));
}

function replay(response: RecordedResponse): TransportResponse {
  const { status = 200 } = response;
  if (status <= 0) throw new Error("The recorded request got no answer.");
  return { status, headers: headersOf(response), body: new Blob([bodyOf(response)]).stream() };
}

/** Answers from recordings alone. A request that was recorded several times gets each in turn. */
export function createHarTransport(recordings: Recording[]): Transport {
  const played = new Set<Recording>();
  return async (request) => {
    const found = findRecordings(recordings, request);
    const recording = found.find((candidate) => !played.has(candidate)) ?? found.at(-1);
    if (!recording) return { status: 404, headers: {}, body: null };
    played.add(recording);
    return replay(recording.response);
  };
}
