import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { useAppPhase } from "@/hooks/app/useAppPhase";
import { useAccess } from "@/hooks/locks/useAccess";

/** Covers an unlocked session whenever the app is not in front, as in the app switcher. */
export function PrivacyCover(): ReactNode {
  const access = useAccess();
  const phase = useAppPhase();
  if (access === "locked" || phase === "active") return null;
  return (
    <View
      accessible
      accessibilityViewIsModal
      aria-label="Tuckaway is covered"
      className="absolute inset-0 items-center justify-center bg-page"
    >
      <Icon name="lock-closed" size={56} tone="accent" />
    </View>
  );
}
