import type { Database as Connection, Sqlite3Static, SqlValue } from "@sqlite.org/sqlite-wasm";
import { drizzle } from "drizzle-orm/durable-sqlite";
import { migrate } from "drizzle-orm/durable-sqlite/migrator";

import { configureConnection, type Database } from "@/db/database";
import migrations from "@/drizzle/migrations";

import { openDatabaseFile } from "./databaseFile";

/** page.html loads it. */
declare const sqlite3InitModule: () => Promise<Sqlite3Static>;

/** Drizzle has no driver for this build of SQLite. Its durable-sqlite driver needs only these calls. */
function toDrizzleClient(connection: Connection) {
  return {
    transactionSync: <Result>(work: () => Result) => connection.savepoint(work),
    sql: {
      exec(sql: string, ...bind: SqlValue[]) {
        const columnNames: string[] = [];
        const rows = connection.exec(sql, { bind, columnNames, returnValue: "resultRows" });
        const toObjects = () =>
          rows.map((row) => Object.fromEntries(columnNames.map((name, at) => [name, row[at]])));
        return {
          toArray: toObjects,
          next: () => ({ value: toObjects()[0] }),
          raw: () => ({ toArray: () => rows }),
        };
      },
    },
  };
}

async function connect(): Promise<Database> {
  const [{ capi, oo1 }, file] = await Promise.all([sqlite3InitModule(), openDatabaseFile()]);
  if (file.bytes.length > 0) capi.sqlite3_js_posix_create_file("library.db", file.bytes);
  const connection = new oo1.DB("library.db");

  let unsaved = false;
  function save() {
    if (unsaved) file.save(capi.sqlite3_js_db_export(connection));
    unsaved = false;
  }
  function allowCommitThenSave() {
    unsaved = true;
    queueMicrotask(save);
    return 0;
  }
  capi.sqlite3_commit_hook(connection, allowCommitThenSave, 0);

  const db = drizzle(toDrizzleClient(connection));
  await migrate(db, migrations);
  configureConnection(db);
  return db;
}

let opened: Promise<Database> | undefined;

/** Real SQLite in the page's memory, saved after each commit. The app and the control share it. */
export function openDatabase(): Promise<Database> {
  opened ??= connect();
  return opened;
}
