import type { Database } from "@/db/database";
import { setFeedLock } from "@/db/feeds";
import type { Library } from "@/services/library/library";

import { applyAll } from "./applyAll";
import { type Applied, applyRecord, heldStates } from "./applyRecord";
import { isLocked } from "./mergeFeeds";
import { readFeedRecord } from "./readRecords";
import type { LibraryRecord } from "./record";

/** The stamps of the deletions that the library holds against this record. */
function deletionsOf(db: Database, record: LibraryRecord): number[] {
  const held = record.type === "feed" ? [readFeedRecord(db, record.id)] : heldStates(db, record);
  return held.flatMap((state) => {
    if (state?.type === "tombstone") return state.deletedAt;
    return state && state.deletion.deletedAt !== null ? state.deletion.updatedAt : [];
  });
}

/** Null when the record is refused. */
export function restoreRecord(tx: Database, record: LibraryRecord, now: number): Applied | null {
  const timing = { now, fetchAt: now };
  const isLive = record.type !== "tombstone" && record.deletion.deletedAt === null;
  const deletions = isLive ? deletionsOf(tx, record) : [];
  if (!isLive || deletions.length === 0) return applyRecord(tx, record, timing);

  const deletion = { deletedAt: null, updatedAt: Math.max(now, ...deletions) + 1 };
  const applied = applyRecord(tx, { ...record, deletion }, timing);
  // Deleting the feed lifted its lock.
  if (record.type === "feed" && isLocked(record)) setFeedLock(tx, record.id, true, now);
  return applied;
}

/**
 * Merges an archive's checked records as sync would, but also brings back what was deleted since.
 * Give feeds before their items, which hide until then. Resolves to how many were refused.
 */
export function restoreRecords(
  library: Library,
  records: readonly LibraryRecord[],
): Promise<number> {
  return applyAll(library, records, restoreRecord);
}
