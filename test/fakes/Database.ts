import { join } from "node:path";

import Sqlite from "better-sqlite3";
import { type BetterSQLite3Database, drizzle } from "drizzle-orm/better-sqlite3";
import { migrate } from "drizzle-orm/better-sqlite3/migrator";

import { configureConnection } from "@/db/database";

export type NodeDatabase = BetterSQLite3Database & { $client: Sqlite.Database };

/** Real SQLite with the real migrations, in memory unless given a file. */
export function openNodeDatabase(file = ":memory:", options?: Sqlite.Options): NodeDatabase {
  const db = drizzle(new Sqlite(file, options));
  migrate(db, { migrationsFolder: join(__dirname, "../../drizzle") });
  configureConnection(db);
  return db;
}
