export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Undefined unless the source is JSON. */
export function parseJson(source: string | undefined): unknown {
  try {
    return JSON.parse(source ?? "");
  } catch {
    return undefined;
  }
}

/** Sites leave raw line breaks in its strings, and wrap the whole in comments or CDATA. */
export function parseJsonLd(source: string): unknown {
  const json = source.replace(/[\t\n\r]/g, " ").replace(/<!\[CDATA\[|\]\]>/g, "");
  const end = Math.max(json.lastIndexOf("}"), json.lastIndexOf("]")) + 1;
  return parseJson(json.slice(json.search(/[{[]/), end));
}

/** These pages run to megabytes, so no DOM is built. */
function scriptsLabelled(html: string, label: string): string[] {
  return [...html.matchAll(/<script\b([^<>]*)>(.*?)(?:<\/script|$)/gis)]
    .filter(([, attributes]) => attributes?.includes(label))
    .map(([, , source = ""]) => source);
}

/** The JSON of each script whose opening tag mentions `label`, such as its id or its type. */
export function jsonScripts(html: string, label: string): unknown[] {
  return scriptsLabelled(html, label)
    .map(parseJson)
    .filter((json) => json !== undefined);
}

/** The object, array or string with which `source` begins. */
function leadingLiteral(source: string): string | undefined {
  let depth = 0;
  let isInString = false;
  for (const { 0: token, index } of source.matchAll(/\\.|["{}[\]]/g)) {
    if (token === '"') isInString = !isInString;
    if (isInString) continue;
    if (token === "{" || token === "[") depth += 1;
    if (token === "}" || token === "]") depth -= 1;
    if (depth === 0) return source.slice(0, index + 1);
  }
  return undefined;
}

/** The source of the object, array or string in `marker = …`, `marker: …` or `marker(…)`. */
export function literalAfter(source: string, marker: string): string | undefined {
  const gap = /(?:"?\s*[=:(])?\s*(?=["{[])/y;
  for (let at = source.indexOf(marker); at >= 0; at = source.indexOf(marker, at + 1)) {
    gap.lastIndex = at + marker.length;
    if (gap.test(source)) return leadingLiteral(source.slice(gap.lastIndex));
  }
  return undefined;
}

/** The JSON that a script gives to `marker`. The script is never run. */
export function jsonAfter(source: string, marker: string): unknown {
  return parseJson(literalAfter(source, marker));
}

/** The object nearest to the root that passes the test, at any depth. */
export function findDeep(
  root: unknown,
  isWanted: (candidate: JsonObject) => boolean,
): JsonObject | undefined {
  const queue = [root];
  for (const value of queue) {
    if (typeof value !== "object" || value === null) continue;
    if (isJsonObject(value) && isWanted(value)) return value;
    for (const child of Object.values(value)) queue.push(child);
  }
  return undefined;
}

/** The page's outermost JSON-LD entity of one of these types. */
export function findJsonLd(html: string, ...types: string[]): JsonObject | undefined {
  return findDeep(scriptsLabelled(html, "application/ld+json").map(parseJsonLd), (entity) =>
    types.some((type) => [entity["@type"]].flat().includes(type)),
  );
}
