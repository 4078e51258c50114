import {
  findCancelledImport,
  nextBatch,
  queuedItems,
  removeImport,
  setImportState,
} from "@/db/imports";
import { removeJob } from "@/db/jobs";
import { purge } from "@/db/sync/tombstones";
import { yieldToScreen } from "@/lib/yieldToScreen";
import type { Library } from "@/services/library/library";

const REMOVAL_BATCH = 50;

function removeSomeUnfetched(library: Library, importId: string): void {
  const queued = queuedItems(library.db, importId, REMOVAL_BATCH);
  const ids = queued.map((item) => item.id);
  library.commit(ids, (tx, now) => {
    for (const { id, status } of queued) {
      // Sync may have brought a finished copy from another device.
      if (status === "pending") purge(tx, id, now);
      else removeJob(tx, id);
    }
    if (queued.length < REMOVAL_BATCH) removeImport(tx, importId);
  });
}

/** Each step reads its work from the database, so any number of callers can take turns. */
async function takeStep(library: Library): Promise<boolean> {
  const cancelled = findCancelledImport(library.db);
  if (cancelled) {
    removeSomeUnfetched(library, cancelled.id);
    return true;
  }
  if (!nextBatch(library.db)) return false;
  // This also runs at launch, which must not load the HTML parsers for nothing.
  const { queueNextBatch } = await import("./queueBatch");
  queueNextBatch(library);
  return true;
}

/** Finishes queueing and cancelling imports, also where a kill or a full disk cut them short. */
export async function continueImports(library: Library): Promise<void> {
  while (await takeStep(library)) await yieldToScreen();
}

/** Fetches that are under way still finish. */
export function setImportPaused(library: Library, id: string, isPaused: boolean): void {
  library.commit([], (tx) => setImportState(tx, id, isPaused ? "paused" : "running"));
}

/** Removes the links that have not been fetched. The others stay. */
export async function cancelImport(library: Library, id: string): Promise<void> {
  library.commit([], (tx) => setImportState(tx, id, "cancelled"));
  await continueImports(library);
}

/** Takes a finished import off the screen. Its unreachable links stay in the queue. */
export function dismissImport(library: Library, id: string): void {
  library.commit([], (tx) => removeImport(tx, id));
}
