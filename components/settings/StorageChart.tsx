import type { ReactNode } from "react";
import { View } from "react-native";

import { kindLooks } from "@/components/item/itemLook";
import { Text } from "@/components/ui/Text";
import type { StorageShare } from "@/db/storageUse";
import { formatBytes } from "@/lib/format";
import { accents } from "@/lib/theme/palette";

import { Panel } from "./Panel";

const colors: Record<StorageShare["holder"], string> = {
  post: accents.sky.base,
  video: accents.violet.base,
  article: accents.emerald.base,
  ownPost: accents.amber.base,
  episode: accents.rose.base,
  profile: accents.sky.fill,
  link: accents.amber.fill,
  deleted: accents.slate.dark,
};

export function StorageChart({ shares }: { shares: StorageShare[] }): ReactNode {
  const total = shares.reduce((sum, { bytes }) => sum + bytes, 0);
  return (
    <Panel>
      <View accessible>
        <Text variant="display">{formatBytes(total)}</Text>
        <Text variant="small" tone="muted">
          in media and saved pages on this device
        </Text>
      </View>
      <View aria-hidden className="h-4 flex-row gap-0.5 overflow-hidden rounded-full">
        {shares.map(({ holder, bytes }) => (
          <View
            key={holder}
            className="min-w-1.5"
            style={{ flexGrow: bytes, backgroundColor: colors[holder] }}
          />
        ))}
      </View>
      <View className="gap-2.5">
        {shares.map(({ holder, bytes }) => (
          <View key={holder} accessible className="flex-row items-center gap-3">
            <View
              className="h-2.5 w-2.5 rounded-full"
              style={{ backgroundColor: colors[holder] }}
            />
            <Text variant="smallBold" className="flex-1">
              {holder === "deleted" ? "Recently deleted" : `${kindLooks[holder].name}s`}
            </Text>
            <Text variant="small" tone="muted">
              {formatBytes(bytes)}
            </Text>
          </View>
        ))}
      </View>
    </Panel>
  );
}
