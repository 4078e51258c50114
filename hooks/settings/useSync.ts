import { countWaiting } from "@/db/sync/queue";
import { useAttempt } from "@/hooks/app/useAttempt";
import { useServices } from "@/hooks/app/useServices";
import { useWatched } from "@/hooks/app/useWatched";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";
import { useUnlock } from "@/hooks/locks/useUnlock";
import type { SyncPlace } from "@/lib/syncPlace";
import { hasLockedFeed, type SyncStatus } from "@/services/sync/startSync";

const NOT_SAVED = "That setting couldn't be saved.";

interface SyncControls {
  status: SyncStatus;
  /** How many changes have not been sent. */
  waiting: number;
  hasICloud: boolean;
  setEnabled: (isOn: boolean) => void;
  setSyncMedia: (isOn: boolean) => void;
  chooseICloud: () => void;
  chooseFolder: () => void;
  syncNow: () => void;
}

export function useSync(): SyncControls {
  const { device, library, lock, sync } = useServices();
  const status = useWatched(sync.status);
  const waiting = useLibraryRead(["list", "waitingToSync"], countWaiting);
  const attempt = useAttempt();
  const unlock = useUnlock();
  const hasICloud = device.outsideFolders.openICloud !== undefined;

  const maySend = async (reason: string) => !hasLockedFeed(library) || unlock(reason);

  const choose = (pick: () => Promise<SyncPlace | null>) =>
    attempt("That place couldn't be chosen. Try again.", async () => {
      if (!(await maySend("Unlock to choose where to sync"))) return;
      const place = await pick();
      if (place) sync.choosePlace(lock.access.get(), place);
    });

  const chooseICloud = () => choose(async () => ({ type: "iCloud" }));
  const chooseFolder = () =>
    choose(async () => {
      const folder = await lock.duringErrand(() => device.pickers.pickFolder());
      return folder && { type: "folder", ...folder };
    });

  const turn = (setting: "syncEnabled" | "syncMedia", isOn: boolean) =>
    attempt(NOT_SAVED, async () => {
      if (isOn && !(await maySend("Unlock to sync"))) return;
      sync.change({ [setting]: isOn }, lock.access.get());
    });

  function setEnabled(isOn: boolean) {
    if (status.place) return turn("syncEnabled", isOn);
    return hasICloud ? chooseICloud() : chooseFolder();
  }

  return {
    status,
    waiting,
    hasICloud,
    setEnabled,
    setSyncMedia: (isOn) => turn("syncMedia", isOn),
    chooseICloud,
    chooseFolder,
    syncNow: sync.syncNow,
  };
}
