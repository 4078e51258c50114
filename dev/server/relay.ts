import type { IncomingMessage, ServerResponse } from "node:http";
import { json } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";

import { array, object, string, tuple } from "yup";

import { answerSample } from "@/dev/samples/answer";
import { createFetchTransport } from "@/services/http/fetchTransport";

const transport = createFetchTransport(fetch);

const requestSchema = object({
  url: string()
    .matches(/^https?:\/\//i)
    .required(),
  method: string().oneOf(["GET", "POST"]).required(),
  headers: array(tuple([string().required(), string().defined()]).required()).required(),
  body: string(),
});

/**
 * Makes one HTTP exchange for the preview, since a browser may not fetch other sites. The site's
 * status and headers travel in a header of ours, where the browser will not act on them.
 */
export async function relay(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const wanted = await requestSchema.validate(await json(request));
  const hangUp = new AbortController();
  response.on("close", () => hangUp.abort());

  const { status, headers, body } =
    (await answerSample(wanted.url)) ??
    (await transport({
      ...wanted,
      headers: Object.fromEntries(wanted.headers),
      signal: hangUp.signal,
    }));

  response.writeHead(200, {
    "content-type": "application/octet-stream",
    "x-site-status": status,
    "x-site-headers": new URLSearchParams(headers).toString(),
  });
  response.flushHeaders();
  if (typeof body === "string" || body instanceof Uint8Array) response.end(body);
  else await pipeline(body ?? [], response);
}
