import type { Entry } from "@/lib/importedLink";
import { findLinks } from "@/lib/links";

import { type Entries, toTitle } from "./entry";

/** OneTab writes "link | title". An address inside that title is not a save. */
const linkThenTitle = /^([a-z][\w+.-]*:\S+)\s\|\s(?!https?:)(.*)$/i;
const markdownTitle = /\[([^[\]]*)\]\((?=https?:)/gi;

function entriesOnLine(line: string): Entry[] {
  const [, address, tabTitle] = linkThenTitle.exec(line) ?? [];
  if (address) return findLinks(address).map((url) => ({ url, title: toTitle(tabTitle) }));

  const titles = Array.from(line.matchAll(markdownTitle), (match) => match[1]);
  const links = findLinks(line.replace(markdownTitle, " ("));
  const eachHasTitle = titles.length === links.length;
  return links.map((url, index) =>
    eachHasTitle ? { url, title: toTitle(titles[index]) } : { url },
  );
}

export function linesOf(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => line.trim())
    .filter((line) => line !== "");
}

/** A list as people write one: with bullets, headings, Markdown and words around the links. */
export function* readLines(lines: string[]): Entries {
  for (const line of lines) {
    const entries = entriesOnLine(line);
    if (entries.length === 0) yield null;
    yield* entries;
  }
}
