import { sql } from "drizzle-orm";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

/** A connection or a transaction on it. Every call blocks the JS thread, so each must be quick. */
export type Database = BaseSQLiteDatabase<"sync", unknown>;

/** Call it after migrating: with foreign keys on, a migration that rebuilds a table would cascade. */
export function configureConnection(db: Database): void {
  db.all(sql`pragma journal_mode = wal`);
  db.all(sql`pragma busy_timeout = 5000`);
  db.run(sql`pragma foreign_keys = on`);
}
