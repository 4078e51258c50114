import { and, isNotNull, isNull, sql } from "drizzle-orm";

import type { Database } from "./database";
import { countRun, type Cursor, type Page, readPage, type Run } from "./paging";
import { items } from "./schema";
import { type Access, isVisible } from "./visibility";

/** The Library's lists that cut across feeds. Each condition matches a partial index. */
const shelves = {
  unread: { holds: and(isNull(items.deletedAt), isNull(items.readAt)), newest: items.savedAt },
  attention: {
    holds: and(isNull(items.deletedAt), sql`${items.status} in ('partial', 'failed')`),
    newest: items.savedAt,
  },
  deleted: { holds: isNotNull(items.deletedAt), newest: items.deletedAt },
};

export type Shelf = keyof typeof shelves;

function runOf(shelf: Shelf, access: Access): Run {
  const { holds, newest } = shelves[shelf];
  const where = and(holds, isVisible(access));
  return { source: items, where, keys: [newest, items.id], direction: "desc" };
}

export function shelfPage(db: Database, access: Access, shelf: Shelf, cursor: Cursor | null): Page {
  return readPage(db, [runOf(shelf, access)], cursor);
}

export function countOnShelf(db: Database, access: Access, shelf: Shelf): number {
  return countRun(db, runOf(shelf, access));
}
