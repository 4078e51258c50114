import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";

import { Panel } from "./Panel";

/** A sketch of a card, in the colours as chosen. */
export function AppearancePreview(): ReactNode {
  return (
    <Panel>
      <View aria-hidden className="flex-row gap-4">
        <View className="h-12 w-12 items-center justify-center rounded-avatar bg-accentTint">
          <Icon name="bookmark" tone="accent" />
        </View>
        <View className="flex-1 gap-2.5 pt-1">
          <View className="h-3 w-2/5 rounded-full bg-title" />
          <View className="h-2 rounded-full bg-edge" />
          <View className="flex-row gap-2">
            <View className="h-2 w-1/2 rounded-full bg-edge" />
            <View className="h-2 w-1/4 rounded-full bg-accent" />
          </View>
          <View className="mt-1 h-24 items-end justify-end rounded-3xl bg-accentTint p-2">
            <View className="h-11 w-11 items-center justify-center rounded-2xl bg-accentFill">
              <Icon name="play" tone="onFill" />
            </View>
          </View>
        </View>
      </View>
    </Panel>
  );
}
