import type { Entry } from "@/lib/importedLink";
import { createPacer } from "@/lib/pacer";
import { Refusal } from "@/lib/Refusal";
import { stopIfCancelled, type Task } from "@/lib/task";
import { decodeText } from "@/services/http/decodeText";
import { isZip } from "@/services/zip/streams";

import { findTable, readTable } from "./readers/csv";
import type { Entries } from "./readers/entry";
import { looksLikeHtml, readHtml } from "./readers/html";
import { looksLikeJson, readJson } from "./readers/json";
import { linesOf, readLines } from "./readers/text";
import { unzip, type Unzipped } from "./readers/zip";

const FORMATS = "Choose a text, CSV, HTML or JSON file, or a ZIP of them.";

export interface LinkList {
  entries: Entry[];
  /** Lines, rows and bookmarks with no valid link. */
  skipped: number;
}

/** Photos and documents hold addresses too, but no saves. One stray NUL may be in a page's title. */
const isBinary = (text: string) => text.startsWith("%PDF") || text.includes("\0\0");

/** Goes by content alone: phones and cloud drives often lose or change a file's extension. */
function entriesIn(text: string, articles: Unzipped["articles"]): Entries {
  if (isBinary(text)) throw new Refusal(`This file is not a list of links. ${FORMATS}`);
  if (looksLikeJson(text)) return readJson(text, articles);
  if (looksLikeHtml(text)) return readHtml(text);
  const table = findTable(text);
  return table ? readTable(text, table) : readLines(linesOf(text));
}

export async function readList(bytes: Uint8Array, task: Task): Promise<LinkList> {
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
      stopIfCancelled(task);
    }
  }
  if (list.entries.length === 0) throw new Refusal(`No links were found in this file. ${FORMATS}`);
  return list;
}
