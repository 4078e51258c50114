import type { Database } from "@/db/database";
import { syncState } from "@/db/schema";
import type { SyncPlace } from "@/lib/syncPlace";

function readState(db: Database): typeof syncState.$inferSelect {
  const row = db.select().from(syncState).get();
  if (!row) throw new Error("The library has no sync state.");
  return row;
}

export const readDeviceId = (db: Database): string => readState(db).deviceId;

export const readPlace = (db: Database): SyncPlace | null => readState(db).place;

export function writePlace(db: Database, place: SyncPlace): void {
  db.update(syncState).set({ place }).run();
}
