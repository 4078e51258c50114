import { useServices } from "@/hooks/app/useServices";
import type { Restored } from "@/services/restore/restoreLibrary";
import { pickedSources, type Source, sourcesIn } from "@/services/restore/sources";

import { useChooseFolder } from "./useChooseFolder";
import { type TaskControl, useTask } from "./useTask";

interface Restoring extends TaskControl<Restored> {
  fromFiles: () => void;
  fromFolder: () => void;
}

const loadRestore = () => import("@/services/restore/restoreLibrary");

export function useRestore(): Restoring {
  const { device, library, lock } = useServices();
  const { state, run, reset } = useTask<Restored>();
  const chooseFolder = useChooseFolder();

  async function pickFiles() {
    const picked = await lock.duringErrand(() => device.pickers.pickFiles({ multiple: true }));
    return picked.length > 0 ? pickedSources(library.files, picked) : null;
  }

  async function pickFolder() {
    const chosen = await chooseFolder();
    return chosen && sourcesIn(chosen.folder);
  }

  const restoreFrom = (pick: () => Promise<Source[] | null>) =>
    run(async (task) => {
      const sources = await pick();
      if (!sources) return null;
      const { restoreLibrary } = await loadRestore();
      return restoreLibrary(library, sources, task);
    });

  return {
    state,
    reset,
    fromFiles: () => restoreFrom(pickFiles),
    fromFolder: () => restoreFrom(pickFolder),
  };
}
