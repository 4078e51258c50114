import { createEmitter, type Subscribable } from "@/lib/emitter";

import { continueImports } from "./import/runImports";
import { purgeExpiredItems } from "./library/items";
import { createLibrary, type Library } from "./library/library";
import { createLock, type Lock } from "./locks/lock";
import type { Notice } from "./saving/notices";
import { startQueue } from "./saving/queue";
import type { Device } from "./seams";
import { SCRATCH_FOLDER } from "./storage/itemFolders";
import { hasRoom } from "./storage/space";
import { startSync, type Sync } from "./sync/startSync";

/** All that runs for as long as the app does. */
export interface Services {
  device: Device;
  library: Library;
  lock: Lock;
  sync: Sync;
  notices: Subscribable<Notice>;
  stop(): void;
}

export async function startServices(device: Device): Promise<Services> {
  const library = createLibrary(await device.openDatabase(), device);
  await device.files.remove(SCRATCH_FOLDER);
  const notices = createEmitter<Notice>();
  const lock = createLock(device);
  const sync = startSync({ library, device });

  async function warnIfFull() {
    if (!(await hasRoom(device.files))) notices.emit({ type: "storageFull" });
  }

  const stopQueue = startQueue({
    ...device,
    library,
    notify: notices.emit,
    onFault: warnIfFull,
    async work(job, signal) {
      // Loaded at the first save, so that start-up does not pay for the parsers.
      const { fetchAndStore } = await import("./saving/fetchAndStore");
      return fetchAndStore({ ...device, library, notify: notices.emit }, job, signal);
    },
  });
  void continueImports(library).catch(warnIfFull);
  void purgeExpiredItems(library).then(library.folders.tidy).catch(warnIfFull);

  return {
    device,
    library,
    lock,
    sync,
    notices,
    stop() {
      stopQueue();
      lock.stop();
      sync.stop();
    },
  };
}
