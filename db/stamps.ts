import { type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

/** An edit is stamped later than the version that it replaces, whatever the clock says. */
export function stampAfter(previous: number, now: number): number {
  return Math.max(now, previous + 1);
}

/** The same rule, for an update that has not read the row. */
export function nextStamp(stamp: SQLiteColumn, now: number): SQL<number> {
  return sql`max(${now}, ${stamp} + 1)`;
}
