import type { ImportProgress } from "@/db/imports";
import { useAttempt } from "@/hooks/app/useAttempt";
import { useFeedback } from "@/hooks/app/useFeedback";
import { useServices } from "@/hooks/app/useServices";
import { pluralize } from "@/lib/format";
import { cancelImport, dismissImport, setImportPaused } from "@/services/import/runImports";

const FAILURE = "Couldn't change the import";

export function useImportActions({
  id,
  links,
  done,
}: ImportProgress): Record<"pause" | "resume" | "cancel" | "dismiss", () => void> {
  const { library } = useServices();
  const { ask } = useFeedback();
  const attempt = useAttempt();

  return {
    pause: () => attempt(FAILURE, () => setImportPaused(library, id, true)),
    resume: () => attempt(FAILURE, () => setImportPaused(library, id, false)),
    dismiss: () => attempt(FAILURE, () => dismissImport(library, id)),
    async cancel() {
      const isConfirmed = await ask({
        icon: "close-circle-outline",
        title: "Stop this import?",
        message: `This removes the ${pluralize(links - done, "link")} not fetched yet. The others stay.`,
        confirmLabel: "Stop and remove",
        isDestructive: true,
      });
      if (isConfirmed) await attempt(FAILURE, () => cancelImport(library, id));
    },
  };
}
