import { escapeUTF8 as escapeHtml } from "entities";

import { openingOf } from "@/lib/openingOf";
import type { ItemRecord } from "@/services/records/record";

export interface Bookmark {
  line: string;
  feedIds: string[];
}

const HEAD = [
  "<!DOCTYPE NETSCAPE-Bookmark-file-1>",
  '<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">',
  "<TITLE>Bookmarks</TITLE>",
  "<H1>Bookmarks</H1>",
];

/** Null for an own post, which has no link. */
export function toBookmark({ copy, memberships }: ItemRecord): Bookmark | null {
  if (!copy.sourceUrl) return null;
  const title = openingOf(copy.title ?? copy.contentWarning ?? copy.text ?? "") || copy.sourceUrl;
  const addedAt = Math.floor(copy.savedAt / 1000);
  return {
    line: `<DT><A HREF="${escapeHtml(copy.sourceUrl)}" ADD_DATE="${addedAt}">${escapeHtml(title)}</A>`,
    feedIds: memberships.filter(({ isMember }) => isMember).map(({ feedId }) => feedId),
  };
}

const toList = (lines: string[]) => ["<DL><p>", ...lines.map((line) => `    ${line}`), "</DL><p>"];

/** The file that browsers and read-later apps import, with a folder for each feed. */
export function toBookmarksHtml(
  bookmarks: Bookmark[],
  feeds: { id: string; name: string }[],
): string {
  const folders = new Map(feeds.map(({ id, name }) => [id, { name, lines: new Array<string>() }]));
  const loose: string[] = [];
  for (const { line, feedIds } of bookmarks) {
    const holders = feedIds.flatMap((id) => folders.get(id) ?? []);
    for (const folder of holders) folder.lines.push(line);
    if (holders.length === 0) loose.push(line);
  }

  const foldered = [...folders.values()]
    .filter(({ lines }) => lines.length > 0)
    .flatMap(({ name, lines }) => [`<DT><H3>${escapeHtml(name)}</H3>`, ...toList(lines)]);
  return [...HEAD, ...toList([...foldered, ...loose]), ""].join("\n");
}
