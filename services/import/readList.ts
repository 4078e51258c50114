import type { Entry } from "@/lib/importedLink";
import { limits, MB } from "@/lib/limits";
import { createPacer } from "@/lib/pacer";
import { decodeText } from "@/services/http/decodeText";
import type { Library } from "@/services/library/library";
import type { PickedFile } from "@/services/seams";
import { inScratchFolder } from "@/services/storage/scratch";

import { findTable, readTable } from "./readers/csv";
import type { Entries } from "./readers/entry";
import { looksLikeHtml, readHtml } from "./readers/html";
import { looksLikeJson, readJson } from "./readers/json";
import { linesOf, readLines } from "./readers/text";
import { isZip, unzip, type Unzipped } from "./readers/zip";

const FORMATS = "Choose a text, CSV, HTML or JSON file, or a ZIP of them.";
const TOO_LARGE = `This file is larger than ${limits.importFileBytes / MB} MB, the most that can be imported at once.`;

export interface LinkList {
  entries: Entry[];
  /** Lines, rows and bookmarks with no valid link. */
  skipped: number;
}

/** Photos and documents hold addresses too, but no saves. One stray NUL may be in a page's title. */
const isBinary = (text: string) => text.startsWith("%PDF") || text.includes("\0\0");

/** Goes by content alone: phones and cloud drives often lose or change a file's extension. */
function entriesIn(text: string, articles: Unzipped["articles"]): Entries {
  if (isBinary(text)) throw new Error(`This file is not a list of links. ${FORMATS}`);
  if (looksLikeJson(text)) return readJson(text, articles);
  if (looksLikeHtml(text)) return readHtml(text);
  const table = findTable(text);
  return table ? readTable(text, table) : readLines(linesOf(text));
}

export async function readList(bytes: Uint8Array): Promise<LinkList> {
  const { lists, articles } = isZip(bytes)
    ? await unzip(bytes)
    : { lists: [decodeText(bytes)], articles: new Map<string, string>() };

  const list: LinkList = { entries: [], skipped: 0 };
  const rest = createPacer();
  for (const text of lists) {
    for (const entry of entriesIn(text, articles)) {
      if (entry) list.entries.push(entry);
      else list.skipped += 1;
      await rest();
    }
  }
  if (list.entries.length === 0) throw new Error(`No links were found in this file. ${FORMATS}`);
  return list;
}

export async function readPickedList(library: Library, picked: PickedFile): Promise<LinkList> {
  const { files } = library;
  if ((picked.bytes ?? 0) > limits.importFileBytes) throw new Error(TOO_LARGE);

  const bytes = await inScratchFolder(library, async (folder) => {
    const path = `${folder}/list`;
    await files.copyIn(picked.uri, path);
    // Some providers do not tell the picker a file's size.
    if (((await files.size(path)) ?? 0) > limits.importFileBytes) throw new Error(TOO_LARGE);
    return files.read(path);
  });
  return readList(bytes);
}
