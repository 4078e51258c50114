import type { Findings, ShortLink } from "@/services/capture/platforms/platform";
import type { Http, RequestOptions } from "@/services/http/http";
import { HttpError } from "@/services/http/HttpError";

import { parseJson } from "./embeddedJson";
import { type Field, read } from "./fields";

/** For pages that are served whole only to a desktop browser. */
export const asBrowser = {
  headers: {
    "User-Agent":
      "Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/150.0.0.0 Safari/537.36",
    Accept: "text/html",
    "Sec-Fetch-Dest": "document",
    "Sec-Fetch-Mode": "navigate",
  },
} satisfies RequestOptions;

/** For pages that give a browser an empty shell for its scripts to fill. */
export const asApp = { headers: { "User-Agent": "Tuckaway/1.0" } } satisfies RequestOptions;

/** `mediaHeaders` for hosts that answer with a viewer page when HTML is welcome. */
export const filesOnly = { Accept: "image/*, video/*, */*;q=0.5" };

/** Reads the body whatever the status, since a refusal often says why. Undefined unless JSON. */
export async function getJson<T>(
  http: Http,
  url: string,
  schema: Field<T>,
  options?: RequestOptions,
): Promise<T | undefined> {
  const headers = { Accept: "application/json", ...options?.headers };
  const response = await http.getText(url, { ...options, headers });
  return read(schema, parseJson(response.text));
}

/** For a request that only adds to an item: its failure must not cost the item. */
export async function optional<T>(request: Promise<T>): Promise<T | undefined> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof HttpError) return undefined;
    throw error;
  }
}

/**
 * Tries routes in order until one gives the item. While a better route is only busy or out of
 * reach, a partial copy is not settled for: that failure is thrown, and the save is tried again.
 */
export async function firstFound(
  ...routes: (() => Promise<Findings | null>)[]
): Promise<Findings | null> {
  let temporaryFailure: HttpError | undefined;
  for (const route of routes) {
    try {
      const findings = await route();
      if (findings && !(findings.error && temporaryFailure)) return findings;
    } catch (error) {
      if (!(error instanceof HttpError)) throw temporaryFailure ?? error;
      if (error.isTemporary) temporaryFailure ??= error;
    }
  }
  if (temporaryFailure) throw temporaryFailure;
  return null;
}

/** A short link that is a plain redirect. The page at its end is not read. */
export function redirectingLink(
  kind: ShortLink["kind"],
  url: URL,
  options?: RequestOptions,
): ShortLink {
  return {
    kind,
    async resolve(http) {
      const response = await http.open(url.href, options);
      response.discard();
      return response.url;
    },
  };
}
