import { and, isNull, sql } from "drizzle-orm";

import type { ItemKind } from "@/lib/item";
import { findExcerpt, type Span } from "@/lib/search/excerpt";
import { parseQuery, type Phrase } from "@/lib/search/words";

import { readArticle } from "./copies";
import type { Database } from "./database";
import { type Cursor, type Page, readPage, type Run } from "./paging";
import { items } from "./schema";
import { searchedText } from "./searchIndex";
import { showItem } from "./shownItems";
import { type Access, isVisible } from "./visibility";

export interface Search {
  query: string;
  /** None means every kind. */
  kinds: readonly ItemKind[];
}

/** Words hold no punctuation, so quoting them is enough to keep them text. */
function toMatch(phrases: Phrase[]): string {
  return phrases
    .map(({ words, isPrefix }) => `"${words.join(" ")}"${isPrefix ? "*" : ""}`)
    .join(" ");
}

/** Items that match in their title, author or site come first. Each group is newest first. */
export function searchPage(
  db: Database,
  access: Access,
  search: Search,
  cursor: Cursor | null,
): Page {
  const words = toMatch(parseQuery(search.query));
  if (!words) return { refs: [], next: null };

  const ofKinds = search.kinds.length > 0 ? ` AND kind : (${search.kinds.join(" OR ")})` : "";
  const run = (match: string): Run => ({
    source: sql`search cross join ${items} on ${items.seq} = search.rowid`,
    where: and(
      sql`search match ${`(${match})${ofKinds}`}`,
      isNull(items.deletedAt),
      isVisible(access),
    ),
    keys: [sql`search.rowid`],
    direction: "desc",
  });
  const inHeading = `heading : (${words})`;
  return readPage(
    db,
    [run(inHeading), run(`{heading body} : (${words}) NOT ${inHeading}`)],
    cursor,
  );
}

/** The words around the match, taken from the body where it has one. */
export function searchExcerpt(db: Database, access: Access, id: string, query: string): Span[] {
  const item = showItem(db, access, id);
  if (!item) return [];
  const { heading, body } = searchedText(item, readArticle(db, id));
  return findExcerpt([...body.slice(0, 1), ...heading, ...body.slice(1)], parseQuery(query));
}
