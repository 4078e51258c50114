import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Fact } from "@/components/ui/Fact";
import { Group } from "@/components/ui/Group";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { ImportProgress } from "@/db/imports";
import { useImportActions } from "@/hooks/settings/useImportActions";
import { pluralize } from "@/lib/format";

import { importNotes } from "./importNotes";
import { countFetched, stageOf, stages } from "./importStages";

export function ImportCard({ progress }: { progress: ImportProgress }): ReactNode {
  const { links, done, unreachable } = progress;
  const stage = stageOf(progress);
  const actions = useImportActions(progress);
  const button = { isCompact: true, className: "grow" };

  return (
    <Group
      caption="Your import"
      note="Links that can't be saved in full go to Needs attention, in the Library."
    >
      <View className="gap-4 p-5">
        <Fact {...stages[stage]} detail={countFetched(progress)} className="" />
        {stage !== "finished" && <ProgressBar label="Import" share={done / links} />}
        <View className="flex-row flex-wrap gap-3">
          {stage === "fetching" && (
            <Button {...button} look="tinted" icon="pause" label="Pause" onPress={actions.pause} />
          )}
          {stage === "paused" && (
            <Button {...button} icon="play" label="Resume" onPress={actions.resume} />
          )}
          {(stage === "waiting" || stage === "finished") && (
            <Button {...button} look="tinted" label="Dismiss" onPress={actions.dismiss} />
          )}
          {stage !== "finished" && (
            <Button {...button} look="secondary" label="Cancel" onPress={actions.cancel} />
          )}
        </View>
      </View>
      {unreachable > 0 && (
        <Fact
          icon="cloud-offline-outline"
          title={`${pluralize(unreachable, "link")} not reached`}
          detail="Tuckaway tries again each time it opens or comes online."
        />
      )}
      {importNotes(progress).map((note) => (
        <Fact key={note.icon} {...note} />
      ))}
    </Group>
  );
}
