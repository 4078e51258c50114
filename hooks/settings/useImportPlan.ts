import { useAttempt } from "@/hooks/app/useAttempt";
import { useServices } from "@/hooks/app/useServices";
import type { ImportPlan } from "@/services/import/planImport";
import { type ImportChoices, startImport } from "@/services/import/startImport";

import { type TaskControl, useTask } from "./useTask";

interface ImportPlanning extends TaskControl<ImportPlan> {
  chooseFile: () => void;
  start: (plan: ImportPlan, choices: ImportChoices) => void;
}

const loadPlanner = () => import("@/services/import/planPickedFile");

export function useImportPlan(): ImportPlanning {
  const { device, library, lock } = useServices();
  const { state, run, reset } = useTask<ImportPlan>();
  const attempt = useAttempt();

  const chooseFile = () =>
    run(async (task) => {
      const [picked] = await lock.duringErrand(() => device.pickers.pickFiles({ multiple: false }));
      if (!picked) return null;
      const { planPickedFile } = await loadPlanner();
      return planPickedFile({ ...device, library, access: lock.access.get() }, picked, task);
    });

  function start(plan: ImportPlan, choices: ImportChoices) {
    reset();
    void attempt("Couldn't add all the links. Is the storage full?", () =>
      startImport(library, plan, choices),
    );
  }

  return { state, reset, chooseFile, start };
}
