import type { Findings } from "@/services/capture/platforms/platform";
import { createCookieJar } from "@/services/http/cookies";
import type { Http, RequestOptions, ResponseHead } from "@/services/http/http";
import { HttpError } from "@/services/http/HttpError";

import { parseJson } from "./embeddedJson";
import { type Field, read } from "./fields";
import { parseTags } from "./markup";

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

/** A page's meta tags, whatever its status. */
export async function getTags(http: Http, url: string, options?: RequestOptions): Promise<Element> {
  return parseTags((await http.getText(url, options)).text);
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

/**
 * Joins routes that each know a part of an item. Where they differ, the earlier one wins. A route's
 * failure counts only if none of them gave anything.
 */
export async function combine(...routes: Promise<Findings | null>[]): Promise<Findings | null> {
  const results = await Promise.allSettled(routes);
  const parts = results.flatMap((result) => (result.status === "fulfilled" && result.value) || []);
  if (parts.length === 0) return firstFound(...routes.map((route) => () => route));
  const fields = parts.toReversed().flatMap((part) => Object.entries(part));
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined));
}

/** The header with which a visitor sends the cookies of this response on to `address`. */
export function cookiesSetBy(
  response: ResponseHead,
  address = response.url,
): Record<string, string> {
  const jar = createCookieJar();
  jar.keep(new URL(response.url), response.headers["set-cookie"]);
  const cookies = jar.pairsFor(new URL(address)).join("; ");
  return cookies ? { Cookie: cookies } : {};
}
