import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { countFetched, stageOf, stages } from "@/components/settings/importStages";
import { MediaChoice } from "@/components/settings/MediaChoice";
import { SyncGroup } from "@/components/settings/SyncGroup";
import { Group } from "@/components/ui/Group";
import { Header } from "@/components/ui/Header";
import { Row } from "@/components/ui/Row";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useDefaultMediaMode } from "@/hooks/settings/useDefaultMediaMode";
import { useImports } from "@/hooks/settings/useImports";

import type { SettingsRoutes } from "./routes";

export function SettingsIndex({
  navigation,
}: NativeStackScreenProps<SettingsRoutes, "Index">): ReactNode {
  const [mediaMode, chooseMediaMode] = useDefaultMediaMode();
  const [latest] = useImports();
  const importHint = latest
    ? `${stages[stageOf(latest)].title}: ${countFetched(latest)}`
    : "From a list or another app";
  const opening = (screen: keyof SettingsRoutes) => () => navigation.navigate(screen);

  return (
    <ScrollScreen header={<Header title="Settings" />}>
      <Group caption="Display">
        <Row
          icon="color-palette-outline"
          label="Appearance"
          hint="Light, dark and accent"
          onPress={opening("Appearance")}
        />
        <Row
          icon="text-outline"
          label="Reader defaults"
          hint="Font, size and theme"
          onPress={opening("ReaderDefaults")}
        />
      </Group>
      <MediaChoice caption="Default for new saves" chosen={mediaMode} onChoose={chooseMediaMode} />
      <Group caption="Your library">
        <Row
          icon="pie-chart-outline"
          label="Storage used"
          hint="See what takes the space"
          onPress={opening("Storage")}
        />
        <Row
          icon="download-outline"
          label="Import links"
          hint={importHint}
          onPress={opening("Import")}
        />
        <Row
          icon="share-outline"
          label="Export all"
          hint="Everything you saved, as a ZIP"
          onPress={opening("Export")}
        />
        <Row
          icon="refresh-outline"
          label="Restore"
          hint="From a Tuckaway export"
          onPress={opening("Restore")}
        />
      </Group>
      <SyncGroup />
      <Group caption="About">
        <Row
          icon="shield-checkmark-outline"
          label="Privacy"
          hint="No account, ads or tracking"
          onPress={opening("Privacy")}
        />
      </Group>
    </ScrollScreen>
  );
}
