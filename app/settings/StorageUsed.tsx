import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { LargeSave } from "@/components/settings/LargeSave";
import { StorageChart } from "@/components/settings/StorageChart";
import { EmptyState } from "@/components/ui/EmptyState";
import { Group } from "@/components/ui/Group";
import { Header } from "@/components/ui/Header";
import { Row } from "@/components/ui/Row";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useStorageUse } from "@/hooks/settings/useStorageUse";
import { formatBytes } from "@/lib/format";

export function StorageUsed(): ReactNode {
  const navigation = useNavigation();
  const { shares, largestIds } = useStorageUse();
  const deleted = shares.find(({ holder }) => holder === "deleted");

  return (
    <ScrollScreen header={<Header title="Storage used" />}>
      {shares.length > 0 ? (
        <StorageChart shares={shares} />
      ) : (
        <EmptyState
          icon="pie-chart-outline"
          title="No media yet"
          message="Save a post, article or video, and the space it takes shows here."
        />
      )}
      {deleted && (
        <Group caption="Free up space">
          <Row
            icon="trash-outline"
            label="Recently deleted"
            hint={`Delete them now to free ${formatBytes(deleted.bytes)}`}
            onPress={() => navigation.navigate("Shelf", { shelf: "deleted" })}
          />
        </Group>
      )}
      {largestIds.length > 0 && (
        <Group
          caption="Largest saves"
          note="Locked feeds are counted only while they are unlocked."
        >
          {largestIds.map((id) => (
            <LargeSave key={id} id={id} />
          ))}
        </Group>
      )}
    </ScrollScreen>
  );
}
