import { mayHaveLockedFeed } from "@/db/exports";
import { readSettings, type Settings, writeSettings } from "@/db/settings";
import { isQueueEmpty } from "@/db/sync/queue";
import { readPlace, writePlace } from "@/db/sync/state";
import type { Access } from "@/db/visibility";
import type { SyncPlace } from "@/lib/syncPlace";
import { createWatched, type Watched } from "@/lib/watched";
import type { Library } from "@/services/library/library";
import { changeSettings } from "@/services/library/settings";
import type { AppPhase, Device } from "@/services/seams";

import { createRunner, type SyncProblem } from "./runner";
import { createSchedule } from "./schedule";
import type { Depth } from "./syncOnce";

/** Long enough for the first screen to be drawn. */
const AFTER_LAUNCH_MS = 1_000;
/** Long enough for most saves to be fetched, so that they travel once. */
const AFTER_CHANGE_MS = 5_000;

export interface SyncStatus extends Pick<Settings, "syncEnabled" | "syncMedia" | "lastSyncAt"> {
  place: SyncPlace | null;
  isRunning: boolean;
  /** What went wrong in the last sync. */
  problem: SyncProblem | null;
}

export interface Sync {
  status: Watched<SyncStatus>;
  /** Also turns sync on. The place gets locked feeds too, so with any of those it needs an unlock. */
  choosePlace(access: Access, place: SyncPlace): void;
  /** Turning either on needs an unlock too. */
  change(changes: Partial<Pick<Settings, "syncEnabled" | "syncMedia">>, access: Access): void;
  syncNow(): void;
  stop(): void;
}

interface SyncParts {
  library: Library;
  device: Pick<Device, "openSyncStore" | "online" | "phase">;
}

export const hasLockedFeed = ({ db }: Library): boolean => mayHaveLockedFeed(db);

/** Syncs at launch, on return to the app, on coming online and shortly after a change. */
export function startSync({ library, device }: SyncParts): Sync {
  const { db } = library;
  const runOnce = createRunner(library, device.openSyncStore);
  const schedule = createSchedule(run);
  const status = createWatched(statusWith(null));
  let isAway = device.phase.get() === "background";

  function statusWith(problem: SyncProblem | null): SyncStatus {
    const { syncEnabled, syncMedia, lastSyncAt } = readSettings(db);
    return { syncEnabled, syncMedia, lastSyncAt, place: readPlace(db), isRunning: false, problem };
  }

  function request(depth: Depth, delayMs = 0) {
    if (status.get().syncEnabled) schedule.request(depth, delayMs);
  }

  /** What changes during a run, by the run itself too, is looked at when it ends. */
  function sendChanges(delayMs: number) {
    const { syncEnabled, isRunning } = status.get();
    if (syncEnabled && !isRunning && !isQueueEmpty(db)) request("quick", delayMs);
  }

  async function run(depth: Depth, signal: AbortSignal) {
    status.set({ ...status.get(), isRunning: true });
    const { problem, retryInMs } = await runOnce(depth, signal);
    if (signal.aborted) return;

    status.set(statusWith(problem));
    if (retryInMs) request("full", retryInMs);
    if (problem === null || problem === "unreadable") sendChanges(AFTER_CHANGE_MS);
  }

  function requireUnlock(access: Access) {
    if (access !== "unlocked" && hasLockedFeed(library))
      throw new Error("Unlock your feeds first.");
  }

  function restart() {
    schedule.cancel();
    status.set(statusWith(null));
    request("full");
  }

  /** A system prompt also ends in "active", but is no return to the app. */
  function followPhase(phase: AppPhase) {
    if (phase === "inactive") return;
    if (phase === "active" && isAway) request("full");
    isAway = phase === "background";
    // People switch away right after sharing, and timers stop in the background.
    if (isAway) sendChanges(0);
  }

  const subscriptions = [
    library.changes.subscribe(() => sendChanges(AFTER_CHANGE_MS)),
    device.online.subscribe((isOnline) => isOnline && request("full")),
    device.phase.subscribe(followPhase),
  ];
  request("full", AFTER_LAUNCH_MS);

  return {
    status,
    choosePlace(access, place) {
      requireUnlock(access);
      library.commit([], (tx) => {
        writePlace(tx, place);
        writeSettings(tx, { syncEnabled: true, lastSyncAt: null });
      });
      restart();
    },
    change(changes, access) {
      if (changes.syncEnabled || changes.syncMedia) requireUnlock(access);
      changeSettings(library, changes);
      restart();
    },
    syncNow: () => request("full"),
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      schedule.cancel();
    },
  };
}
