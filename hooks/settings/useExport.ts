import { mayHaveLockedFeed } from "@/db/exports";
import { useServices } from "@/hooks/app/useServices";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";
import { useUnlock } from "@/hooks/locks/useUnlock";
import type { Task } from "@/lib/task";
import type { Exported } from "@/services/export/writeLibrary";

import { useChooseFolder } from "./useChooseFolder";
import { type TaskControl, useTask } from "./useTask";

/** `place` is the folder that holds the export, or null if it went to the share sheet. */
export type ExportOutcome = (Exported & { place: string | null }) | "tooLargeToShare";

interface Exporting extends TaskControl<ExportOutcome> {
  hasLockedFeed: boolean;
  share: () => void;
  saveToFolder: () => void;
}

const loadExport = () => import("@/services/export/exportLibrary");

export function useExport(): Exporting {
  const { device, library, lock } = useServices();
  const { state, run, reset } = useTask<ExportOutcome>();
  const hasLockedFeed = useLibraryRead(["list", "hasLockedFeed"], mayHaveLockedFeed);
  const unlock = useUnlock();
  const chooseFolder = useChooseFolder();

  const mayExport = async () => !hasLockedFeed || unlock("Export your locked feeds");

  async function share(task: Task): Promise<ExportOutcome | null> {
    if (!(await mayExport())) return null;
    const { exportAsOneZip } = await loadExport();
    const zip = await exportAsOneZip(library, lock.access.get(), task);
    if (!zip) return "tooLargeToShare";
    // The app may have relocked meanwhile, and be in other hands now.
    if (!(await mayExport())) return null;
    await lock.duringErrand(() => device.handoff.shareFile(zip.path, "application/zip"));
    return { ...zip, place: null };
  }

  async function saveToFolder(task: Task): Promise<ExportOutcome | null> {
    const chosen = await chooseFolder();
    if (!chosen || !(await mayExport())) return null;
    const { exportToFolder } = await loadExport();
    const exported = await exportToFolder(library, lock.access.get(), chosen.folder, task);
    return { ...exported, place: `${chosen.name}/${exported.name}` };
  }

  return {
    state,
    reset,
    hasLockedFeed,
    share: () => run(share),
    saveToFolder: () => run(saveToFolder),
  };
}
