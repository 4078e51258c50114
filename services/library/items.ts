import { millisecondsInDay } from "date-fns/constants";

import type { Database } from "@/db/database";
import { findDeletedBefore, setDeleted, updateReading } from "@/db/items";
import { addMembership, feedIdsOf, removeMembership } from "@/db/memberships";
import { purge } from "@/db/sync/tombstones";
import { limits } from "@/lib/limits";
import { yieldToScreen } from "@/lib/yieldToScreen";

import type { Library } from "./library";

const PURGE_BATCH = 100;

/** Puts the item in exactly these feeds. With none, it is only in Home. */
export function setMemberships(
  tx: Database,
  id: string,
  feedIds: readonly string[],
  now: number,
): void {
  const left = feedIdsOf(tx, id).filter((feedId) => !feedIds.includes(feedId));
  for (const feedId of feedIds) addMembership(tx, id, feedId, now);
  for (const feedId of left) removeMembership(tx, id, feedId, now);
}

export function moveToFeeds(library: Library, id: string, feedIds: readonly string[]): void {
  library.commit([id], (tx, now) => setMemberships(tx, id, feedIds, now));
}

export function markRead(library: Library, id: string, isRead: boolean): void {
  library.commit([id], (tx, now) => updateReading(tx, id, { readAt: isRead ? now : null }, now));
}

export function saveProgress(library: Library, id: string, progress: number): void {
  library.commit([id], (tx, now) => updateReading(tx, id, { progress }, now));
}

/** The item waits in Recently deleted, with its feeds and files. */
export function deleteItem(library: Library, id: string): void {
  library.commit([id], (tx, now) => setDeleted(tx, id, true, now));
}

export function undeleteItem(library: Library, id: string): void {
  library.commit([id], (tx, now) => setDeleted(tx, id, false, now));
}

/** Removes items for good, with their files and search entries. */
export async function purgeItems(library: Library, ids: readonly string[]): Promise<void> {
  library.commit(ids, (tx, now) => ids.forEach((id) => purge(tx, id, now)));
  await library.folders.tidy();
}

export async function purgeExpiredItems(library: Library): Promise<void> {
  const cutoff = library.now() - limits.deletedDays * millisecondsInDay;
  const ids = findDeletedBefore(library.db, cutoff, PURGE_BATCH);
  if (ids.length === 0) return;
  await purgeItems(library, ids);
  await yieldToScreen();
  await purgeExpiredItems(library);
}
