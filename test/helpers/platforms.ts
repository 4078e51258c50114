import { escapeAttribute } from "entities";

import {
  type Findings,
  type Platform,
  type PlatformLink,
  Unavailable,
} from "@/services/capture/platforms/platform";
import { isJsonObject, parseJson } from "@/services/capture/reading";
import { createHttp } from "@/services/http/createHttp";
import { createFakeWeb, type Route } from "@/test/fakes/Web";

type Routes = Record<string, Route>;

/** One platform's handler, run without the Fetcher over canned sites. Other addresses are 404. */
export function handlerOf(platform: Platform) {
  const httpFor = (link: string, routes: Routes) =>
    createHttp(createFakeWeb(routes).transport, { link });

  function match(link: string): PlatformLink | null {
    const matched = platform.match(new URL(link));
    if (matched && "resolve" in matched) throw new Error(`${link} is a short link`);
    return matched;
  }

  async function fetch(link: string, routes: Routes): Promise<Findings | null> {
    const matched = match(link);
    if (!matched) throw new Error(`${platform.name} does not know ${link}`);
    return matched.fetch(httpFor(link, routes));
  }

  async function resolve(link: string, routes: Routes): Promise<string> {
    const matched = platform.match(new URL(link));
    if (!matched || !("resolve" in matched)) throw new Error(`${link} is not a short link`);
    return matched.resolve(httpFor(link, routes));
  }

  return { match, fetch, resolve };
}

const otherValues = [undefined, null, true, -1, 1e21, "", "odd %", [], [null], {}];

/** Copies of a value, each with one field removed or retyped, also inside strings of JSON. */
function* damagedCopies(value: unknown): Generator<{ damage: string; copy: unknown }> {
  if (typeof value === "string") {
    for (const { damage, copy } of damagedCopies(parseJson(value))) {
      yield { damage, copy: JSON.stringify(copy) };
    }
  }
  if (!Array.isArray(value) && !isJsonObject(value)) return;
  for (const [key, field] of Object.entries(value)) {
    const withField = (changed: unknown) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: changed });
    for (const other of otherValues) {
      yield { damage: `.${key} = ${JSON.stringify(other)}`, copy: withField(other) };
    }
    for (const { damage, copy } of damagedCopies(field)) {
      yield { damage: `.${key}${damage}`, copy: withField(copy) };
    }
  }
}

/**
 * Damages each field of a fixture in turn, and lists the damages at which `fetchWith` throws
 * anything but `Unavailable`. `fetchWith` serves the data, as JSON or inside a page, to a handler.
 */
export async function crashesOnDamage<Fixture extends object>(
  fixture: Fixture,
  fetchWith: (data: Fixture) => Promise<Findings | null>,
): Promise<string[]> {
  if (!(await fetchWith(fixture))) throw new Error("The undamaged fixture gives nothing");
  const crashes: string[] = [];
  for (const { damage, copy } of damagedCopies(fixture)) {
    try {
      await fetchWith(copy as Fixture);
    } catch (error) {
      if (!(error instanceof Unavailable)) crashes.push(`${damage}: ${String(error)}`);
    }
  }
  return crashes;
}

/** JSON as a page writes it inside a double-quoted attribute. */
export const inAttribute = (value: unknown): string => escapeAttribute(JSON.stringify(value) ?? "");
