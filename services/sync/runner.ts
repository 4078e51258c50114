import { millisecondsInMinute } from "date-fns/constants";

import { readPlace } from "@/db/sync/state";
import type { Library } from "@/services/library/library";
import { changeSettings } from "@/services/library/settings";
import type { Device } from "@/services/seams";
import { hasRoom } from "@/services/storage/space";

import type { Depth } from "./syncOnce";
import type { SyncStore } from "./SyncStore";

const FIRST_RETRY_MS = 5_000;
const LONGEST_RETRY_MS = 15 * millisecondsInMinute;

export type SyncProblem = "unreachable" | "refused" | "storageFull" | "unreadable";

interface RunResult {
  problem: SyncProblem | null;
  /** Set while files are on their way: neither kind of cloud says when they have come. */
  retryInMs?: number;
}

/** Gives a function that runs one sync with the chosen place, and names any failure. */
export function createRunner(
  library: Library,
  openSyncStore: Device["openSyncStore"],
): (depth: Depth, signal: AbortSignal) => Promise<RunResult> {
  /** Kept between quick syncs, since it remembers the listing of a media folder that may be large. */
  let store: SyncStore | null = null;
  let waits = 0;

  async function open(): Promise<SyncStore | null> {
    const place = readPlace(library.db);
    return place && openSyncStore(place).catch(() => null);
  }

  async function run(depth: Depth, signal: AbortSignal): Promise<RunResult> {
    if (depth === "full" || !store) store = await open();
    if (!store) return { problem: "unreachable" };

    const { syncOnce } = await import("./syncOnce");
    const { awaitsFiles, metUnreadable } = await syncOnce({ library, store, signal }, depth);
    changeSettings(library, { lastSyncAt: library.now() });

    const retryInMs = Math.min(FIRST_RETRY_MS * 2 ** waits, LONGEST_RETRY_MS);
    waits = awaitsFiles ? waits + 1 : 0;
    return { problem: metUnreadable ? "unreadable" : null, ...(awaitsFiles && { retryInMs }) };
  }

  async function explainFailure(): Promise<RunResult> {
    store = await open();
    if (!store) return { problem: "unreachable" };
    const isFull = !(await hasRoom(library.files).catch(() => true));
    return { problem: isFull ? "storageFull" : "refused" };
  }

  return (depth, signal) =>
    run(depth, signal).catch(() => (signal.aborted ? { problem: null } : explainFailure()));
}
