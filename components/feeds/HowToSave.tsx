import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { Fact } from "@/components/ui/Fact";

const steps = [
  {
    icon: Platform.OS === "android" ? "share-social-outline" : "share-outline",
    title: "Tap Share in any app",
    detail: "On a post, article, video or profile",
  },
  {
    icon: "apps-outline",
    title: "Choose Tuckaway",
    detail: "The first time, it may be under More",
  },
  {
    icon: "infinite-outline",
    title: "It's yours for good",
    detail: "Even offline, or once the original is gone",
  },
] as const;

/** Teaches sharing, on an empty Home. */
export function HowToSave(): ReactNode {
  return (
    <View className="gap-4 self-stretch rounded-group border border-line bg-panel p-5">
      {steps.map((step) => (
        <Fact key={step.title} {...step} tone="accent" className="" />
      ))}
    </View>
  );
}
