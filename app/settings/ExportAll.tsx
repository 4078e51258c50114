import type { ReactNode } from "react";

import { ExportBanner } from "@/components/settings/ExportBanner";
import { TaskPanel } from "@/components/settings/TaskPanel";
import { Button } from "@/components/ui/Button";
import { Fact } from "@/components/ui/Fact";
import { Group } from "@/components/ui/Group";
import { Header } from "@/components/ui/Header";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useExport } from "@/hooks/settings/useExport";

export function ExportAll(): ReactNode {
  const exporting = useExport();
  const outcome = exporting.state.status === "done" ? exporting.state.result : null;
  const canShare = outcome !== "tooLargeToShare";

  return (
    <ScrollScreen header={<Header title="Export all" />}>
      <TaskPanel
        icon="share-outline"
        title="Take everything with you"
        message="Keep it as a backup, move it to another device, or open it without Tuckaway."
        task={exporting}
        workingLabel="Exporting. Keep Tuckaway open."
        failureTitle="Nothing was exported"
      >
        {outcome && <ExportBanner outcome={outcome} />}
        {canShare && (
          <Button icon="archive-outline" label="Export as ZIP" onPress={exporting.share} />
        )}
        <Button
          look={canShare ? "secondary" : "primary"}
          icon="folder-outline"
          label="Save to a folder"
          onPress={exporting.saveToFolder}
        />
      </TaskPanel>
      <Group caption="What it holds" note="Local feeds and Recently deleted are left out.">
        {exporting.hasLockedFeed && (
          <Fact
            icon="lock-open-outline"
            tone="warning"
            title="Your locked feeds too"
            detail="An export isn't encrypted. Anyone who has it can read them."
          />
        )}
        <Fact
          icon="code-slash-outline"
          title="Items and feeds"
          detail="All text and details, as JSON"
        />
        <Fact
          icon="images-outline"
          title="Media and pages"
          detail="Every file, just as it was saved"
        />
        <Fact
          icon="bookmarks-outline"
          title="Bookmarks"
          detail="A file that other apps can import"
        />
      </Group>
    </ScrollScreen>
  );
}
