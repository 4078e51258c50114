import type { ReactNode } from "react";

import { ImportCard } from "@/components/settings/ImportCard";
import { ImportReview } from "@/components/settings/ImportReview";
import { TaskPanel } from "@/components/settings/TaskPanel";
import { Button } from "@/components/ui/Button";
import { Fact } from "@/components/ui/Fact";
import { Group } from "@/components/ui/Group";
import { Header } from "@/components/ui/Header";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useImportPlan } from "@/hooks/settings/useImportPlan";
import { useImports } from "@/hooks/settings/useImports";

export function ImportLinks(): ReactNode {
  const imports = useImports();
  const planning = useImportPlan();
  const { state } = planning;
  const header = <Header title="Import links" />;

  if (state.status === "done") {
    return (
      // Its own key makes each of the two views start at its top.
      <ScrollScreen key="review" header={header}>
        <ImportReview
          plan={state.result}
          onStart={(choices) => planning.start(state.result, choices)}
          onCancel={planning.reset}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen header={header}>
      {imports.map((progress) => (
        <ImportCard key={progress.id} progress={progress} />
      ))}
      <TaskPanel
        icon="download-outline"
        title="Bring your links"
        message="You'll see what the file holds first. Its links are then fetched whenever Tuckaway is open."
        task={planning}
        workingLabel="Reading the file"
        failureTitle="Nothing was imported"
      >
        <Button icon="document-outline" label="Choose a file" onPress={planning.chooseFile} />
      </TaskPanel>
      <Group caption="What it reads" note="ZIPs work too. Titles, dates and folders come along.">
        <Fact icon="list-outline" title="Any list of links" detail="Text, Markdown or CSV" />
        <Fact
          icon="bookmarks-outline"
          title="Read-later apps"
          detail="Pocket, Instapaper, Raindrop, Omnivore, wallabag and Karakeep"
        />
        <Fact
          icon="globe-outline"
          title="Browsers and social apps"
          detail="Browser bookmarks, OneTab, Reddit and Mastodon"
        />
      </Group>
    </ScrollScreen>
  );
}
