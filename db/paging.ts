import { asc, desc, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { SortDir } from "@/lib/feed";
import type { ItemKind } from "@/lib/item";
import { limits } from "@/lib/limits";

import type { Database } from "./database";

export const PAGE_SIZE = 40;

/** A list holds only these. Each card reads its own item, so one save redraws one card. */
export interface ItemRef {
  id: string;
  kind: ItemKind;
}

/** Where a page ended: in which of the list's runs, and at which sort keys. */
export interface Cursor {
  run: number;
  keys: (string | number)[];
}

export interface Page {
  refs: ItemRef[];
  next: Cursor | null;
}

/** A stretch of a list that one index gives in order. `source` must include the `items` table. */
export interface Run {
  source: SQLWrapper;
  where: SQL | undefined;
  keys: (SQLiteColumn | SQL)[];
  direction: SortDir;
}

const commaList = (parts: SQLWrapper[]) => sql.join(parts, sql`, `);

function readRun(db: Database, run: Run, after: Cursor["keys"] | undefined, limit: number) {
  const keys = commaList(run.keys);
  const beyond = run.direction === "desc" ? sql`<` : sql`>`;
  return db.all<ItemRef & { keys: string }>(sql`
    select items.id, items.kind, json_array(${keys}) as keys
    from ${run.source}
    where ${run.where} and ${after ? sql`(${keys}) ${beyond} ${after}` : sql`true`}
    order by ${commaList(run.keys.map(run.direction === "desc" ? desc : asc))}
    limit ${limit}
  `);
}

/** Pages by key, not by offset, so that a deep page costs what the first one does. */
export function readPage(db: Database, runs: Run[], cursor: Cursor | null, size = PAGE_SIZE): Page {
  const refs: ItemRef[] = [];
  for (const [index, run] of runs.entries()) {
    if (cursor && index < cursor.run) continue;
    const after = cursor?.run === index ? cursor.keys : undefined;
    const rows = readRun(db, run, after, size - refs.length);
    refs.push(...rows.map(({ id, kind }) => ({ id, kind })));

    const last = rows.at(-1);
    if (last && refs.length === size) {
      return { refs, next: { run: index, keys: JSON.parse(last.keys) } };
    }
  }
  return { refs, next: null };
}

/** Stops one past `limits.shownCount`, so that a count costs no more as the library grows. */
export function countRun(db: Database, { source, where, keys }: Run): number {
  // The order makes SQLite walk the run's index, and not the whole table.
  const rows = sql`select 1 from ${source} where ${where} order by ${commaList(keys)} limit ${limits.shownCount + 1}`;
  return db.get<{ count: number }>(sql`select count(*) as count from (${rows})`).count;
}
