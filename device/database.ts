import { drizzle } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import { openDatabaseSync, SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";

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

function connect(): SQLiteDatabase {
  const { databasePath, options, nativeDatabase } = openDatabaseSync("library.db", {
    // Otherwise closing frees FTS5's own statements twice, and the app crashes.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return new FinalizingDatabase(databasePath, options, nativeDatabase);
}

/**
 * Kept for a retry, or a recreated activity. On Android a second handle would share the first one's
 * connection, and lose it when that handle is garbage-collected.
 */
let connection: SQLiteDatabase | undefined;

export async function openDatabase(): Promise<Database> {
  connection ??= connect();
  const db = drizzle(connection);
  await migrate(db, migrations);
  configureConnection(db);
  return db;
}
