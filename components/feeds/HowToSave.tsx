import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";

const steps = [
  {
    icon: Platform.OS === "android" ? "share-social-outline" : "share-outline",
    title: "Tap Share in any app",
    hint: "On a post, article, video or profile",
  },
  { icon: "apps-outline", title: "Choose Tuckaway", hint: "The first time, it may be under More" },
  {
    icon: "infinite-outline",
    title: "It's yours for good",
    hint: "Offline too, and after the original is gone",
  },
] as const;

/** Teaches sharing, on an empty Home. */
export function HowToSave(): ReactNode {
  return (
    <View className="gap-4 self-stretch rounded-group border border-line bg-panel p-5">
      {steps.map(({ icon, title, hint }) => (
        <View key={title} accessible className="flex-row items-center gap-4">
          <IconTile icon={icon} tone="accent" />
          <View className="flex-1">
            <Text variant="label">{title}</Text>
            <Text variant="hint" tone="muted">
              {hint}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
