import { jsonAfter, jsonScripts, parseJson, read, text } from "@/services/capture/reading";

/** The data that a page is drawn from. Older pages hold it as a string for a script to parse. */
export function preloadsIn(html: string): unknown {
  const [inBlock] = jsonScripts(html, "preloads-json");
  const assignment = html.match(/window\._preloads\s*=\s*JSON\.parse/)?.[0];
  return inBlock ?? (assignment && parseJson(read(text, jsonAfter(html, assignment))));
}
