import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Fact } from "@/components/ui/Fact";
import { Group } from "@/components/ui/Group";
import { useSettings } from "@/hooks/settings/useSettings";
import { pluralize } from "@/lib/format";
import type { ImportPlan } from "@/services/import/planImport";
import type { ImportChoices } from "@/services/import/startImport";

import { FolderChoice } from "./FolderChoice";
import { importNotes } from "./importNotes";
import { MediaChoice } from "./MediaChoice";

/** More folders than this would flood the feed switcher, so they wait to be chosen. */
const FEW_FOLDERS = 12;

interface Props {
  plan: ImportPlan;
  onStart: (choices: ImportChoices) => void;
  onCancel: () => void;
}

/** What a file holds, shown before anything changes. */
export function ImportReview({ plan, onStart, onCancel }: Props): ReactNode {
  const { counts, unclearDates } = plan;
  const [folders, setFolders] = useState(plan.folders.length <= FEW_FOLDERS ? plan.folders : []);
  const [mediaMode, setMediaMode] = useState(useSettings().defaultMediaMode);
  const hasNewLinks = counts.links > 0;

  return (
    <>
      <Group caption="In this file">
        <Fact
          icon="link-outline"
          tone="accent"
          title={hasNewLinks ? pluralize(counts.links, "new link") : "No new links"}
          detail={
            hasNewLinks
              ? "Added now, then fetched in turn."
              : "You have them all. Saves can still gain the file's folders and missing text."
          }
        />
        {importNotes(counts).map((note) => (
          <Fact key={note.icon} {...note} />
        ))}
        {unclearDates > 0 && (
          <Fact
            icon="calendar-outline"
            tone="warning"
            title={pluralize(unclearDates, "unclear date")}
            detail="Those links will be dated today. To keep their dates, write them as 2024-03-01."
          />
        )}
      </Group>
      {plan.folders.length > 0 && (
        <FolderChoice folders={plan.folders} chosen={folders} onChange={setFolders} />
      )}
      {hasNewLinks && (
        <MediaChoice caption="What to keep" chosen={mediaMode} onChoose={setMediaMode} />
      )}
      <View className="gap-3">
        <Button
          label={hasNewLinks ? `Import ${pluralize(counts.links, "link")}` : "Update my saves"}
          onPress={() => onStart({ folders, mediaMode })}
        />
        <Button look="secondary" label="Cancel" onPress={onCancel} />
      </View>
    </>
  );
}
