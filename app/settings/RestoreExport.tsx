import type { ReactNode } from "react";

import { TaskPanel } from "@/components/settings/TaskPanel";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Fact } from "@/components/ui/Fact";
import { Group } from "@/components/ui/Group";
import { Header } from "@/components/ui/Header";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useRestore } from "@/hooks/settings/useRestore";
import { pluralize } from "@/lib/format";

export function RestoreExport(): ReactNode {
  const restoring = useRestore();
  const restored = restoring.state.status === "done" ? restoring.state.result : null;

  return (
    <ScrollScreen header={<Header title="Restore" />}>
      <TaskPanel
        icon="refresh-outline"
        title="Bring back an export"
        message="Choose the ZIP that Tuckaway made. If it came in several parts, choose their folder."
        task={restoring}
        workingLabel="Restoring. Keep Tuckaway open."
        failureTitle="Couldn't restore"
      >
        {restored && (
          <Banner
            icon="checkmark-circle"
            tone="success"
            title={`${pluralize(restored.items, "item")} restored`}
          />
        )}
        {restored && restored.refused > 0 && (
          <Banner
            icon="warning"
            tone="warning"
            title={`${pluralize(restored.refused, "item")} couldn't be read`}
            message="Keep the export, which still holds everything."
          />
        )}
        <Button icon="archive-outline" label="Choose a ZIP" onPress={restoring.fromFiles} />
        <Button
          look="secondary"
          icon="folder-outline"
          label="Choose a folder"
          onPress={restoring.fromFolder}
        />
      </TaskPanel>
      <Group caption="How it works">
        <Fact
          icon="git-merge-outline"
          title="It adds to what you have"
          detail="Nothing is doubled, and your later edits stay."
        />
        <Fact
          icon="lock-closed-outline"
          title="Locks come back too"
          detail="So do feeds and reading places."
        />
        <Fact
          icon="airplane-outline"
          title="It needs no network"
          detail="Every copy comes from the export."
        />
      </Group>
    </ScrollScreen>
  );
}
