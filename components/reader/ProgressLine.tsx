import type { ReactNode } from "react";
import { View } from "react-native";

/** The rule under the Reader's bar, which fills as the article is read. */
export function ProgressLine({ progress }: { progress: number }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Reading progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      className="h-0.5 bg-line"
    >
      <View className="h-full bg-accent" style={{ width: `${progress * 100}%` }} />
    </View>
  );
}
