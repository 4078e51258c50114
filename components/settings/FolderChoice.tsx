import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Group } from "@/components/ui/Group";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { pluralize } from "@/lib/format";
import { toggled } from "@/lib/toggled";

const MOST_LISTED = 40;

interface Props {
  /** The fullest first. */
  folders: string[];
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

export function FolderChoice({ folders, chosen, onChange }: Props): ReactNode {
  const isOn = chosen.length > 0;
  const note =
    isOn && folders.length > MOST_LISTED
      ? `The ${MOST_LISTED} fullest are listed. The switch takes all.`
      : undefined;
  return (
    <Group caption="Folders" note={note}>
      <SwitchRow
        icon="folder-open-outline"
        label="Make them feeds"
        hint={`${chosen.length} of ${pluralize(folders.length, "folder")}`}
        isOn={isOn}
        onChange={() => onChange(isOn ? [] : folders)}
      />
      {isOn && (
        <View className="flex-row flex-wrap gap-x-2 px-5 py-3">
          {folders.slice(0, MOST_LISTED).map((name) => (
            <Chip
              key={name}
              icon="folder-outline"
              label={name}
              isChosen={chosen.includes(name)}
              onPress={() => onChange(toggled(chosen, name))}
            />
          ))}
        </View>
      )}
    </Group>
  );
}
