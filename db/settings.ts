import type { Database } from "./database";
import { settings } from "./schema";

export type Settings = typeof settings.$inferSelect;

export function readSettings(db: Database): Settings {
  const row = db.select().from(settings).get();
  if (!row) throw new Error("The library has no settings.");
  return row;
}

export function writeSettings(db: Database, changes: Partial<Settings>): void {
  db.update(settings).set(changes).run();
}
