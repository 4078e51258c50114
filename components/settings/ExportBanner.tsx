import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import type { ExportOutcome } from "@/hooks/settings/useExport";
import { formatBytes, pluralize } from "@/lib/format";
import { limits } from "@/lib/limits";

export function ExportBanner({ outcome }: { outcome: ExportOutcome }): ReactNode {
  if (outcome === "tooLargeToShare") {
    const message = `Save it to a folder, as numbered ZIPs of up to ${formatBytes(limits.exportPart.bytes)}.`;
    return <Banner icon="albums" tone="accent" title="Too large for one ZIP" message={message} />;
  }

  const { items, itemsLackingFiles, place } = outcome;
  return (
    <>
      <Banner
        icon="checkmark-circle"
        tone="success"
        title={place ? "Export finished" : `${pluralize(items, "item")} packed`}
        message={place ? `Saved in ${place}` : "If you didn't send or save the ZIP, export again."}
      />
      {itemsLackingFiles > 0 && (
        <Banner
          icon="warning"
          tone="warning"
          title={`Media is missing from ${pluralize(itemsLackingFiles, "item")}`}
          message="It isn't on this device. The text is in the export."
        />
      )}
    </>
  );
}
