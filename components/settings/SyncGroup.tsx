import type { ReactNode } from "react";
import { View } from "react-native";

import { Group } from "@/components/ui/Group";
import { RadioRow } from "@/components/ui/RadioRow";
import { Row } from "@/components/ui/Row";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useSync } from "@/hooks/settings/useSync";

import { SyncBanner } from "./SyncBanner";

const LOCKS_NOTE =
  "Locked feeds sync too. A lock hides and does not encrypt, so choose a place that only you can open.";

export function SyncGroup(): ReactNode {
  const sync = useSync();
  const { syncEnabled, syncMedia, place } = sync.status;
  const folder = {
    icon: "folder-outline",
    label: "Sync folder",
    hint: place?.type === "folder" ? place.name : "A folder your sync app keeps in step",
    onPress: sync.chooseFolder,
  } as const;

  return (
    <Group caption="Sync" note={LOCKS_NOTE}>
      <View className="p-4">
        <SyncBanner status={sync.status} waiting={sync.waiting} />
      </View>
      <SwitchRow
        icon="sync-outline"
        label="Sync"
        hint="Through your own cloud"
        isOn={syncEnabled}
        onChange={sync.setEnabled}
      />
      {sync.hasICloud && (
        <RadioRow
          icon="cloud-outline"
          label="iCloud"
          hint="Between your Apple devices"
          isChosen={place?.type === "iCloud"}
          onPress={sync.chooseICloud}
        />
      )}
      {sync.hasICloud ? (
        <RadioRow {...folder} isChosen={place?.type === "folder"} />
      ) : (
        <Row {...folder} />
      )}
      <SwitchRow
        icon="images-outline"
        label="Sync media"
        hint="Photos, videos and pages"
        isOn={syncMedia}
        onChange={sync.setSyncMedia}
      />
      {syncEnabled && (
        <Row icon="refresh-outline" label="Sync now" trailing={null} onPress={sync.syncNow} />
      )}
    </Group>
  );
}
