import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/components/ui/Text";
import { pluralize } from "@/lib/format";
import { limits } from "@/lib/limits";
import type { ImportCounts } from "@/services/import/planImport";

interface ImportNote {
  count: number;
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

/** What an import leaves out, and why. */
export function importNotes({ overLimit, duplicates, skipped }: ImportCounts): ImportNote[] {
  const notes: ImportNote[] = [
    {
      count: overLimit,
      icon: "layers-outline",
      tone: "warning",
      title: `${pluralize(overLimit, "link")} over the limit`,
      detail: `One import takes the first ${pluralize(limits.importLinks, "new link")}. Import this file again for the next.`,
    },
    {
      count: duplicates,
      icon: "copy-outline",
      tone: "muted",
      title: pluralize(duplicates, "duplicate"),
      detail: "Already saved, or repeated in the file.",
    },
    {
      count: skipped,
      icon: "remove-circle-outline",
      tone: "muted",
      title: `${pluralize(skipped, "line")} skipped`,
      detail: "No valid web link was found there.",
    },
  ];
  return notes.filter(({ count }) => count > 0);
}
