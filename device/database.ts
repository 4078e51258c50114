import { drizzle } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import { openDatabaseAsync, SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";

import { configureConnection, type Database } from "@/db/database";
import migrations from "@/drizzle/migrations";

import { finalizeAfterUse } from "./finalizeAfterUse";

/**
 * Drizzle prepares a statement for each query and never finalizes it; nor does garbage collection.
 * Each would leak, and one left on its first row would keep the write-ahead log growing.
 */
class FinalizingDatabase extends SQLiteDatabase {
  override prepareSync(source: string): SQLiteStatement {
    return finalizeAfterUse(super.prepareSync(source));
  }
}

export async function openDatabase(): Promise<Database> {
  const { databasePath, options, nativeDatabase } = await openDatabaseAsync("library.db", {
    // Otherwise closing frees FTS5's own statements twice, and the app crashes.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  const db = drizzle(new FinalizingDatabase(databasePath, options, nativeDatabase));
  await migrate(db, migrations);
  configureConnection(db);
  return db;
}
