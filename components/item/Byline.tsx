import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useServices } from "@/hooks/app/useServices";
import { formatAge } from "@/lib/format";

/** "@handle · Platform · 3h" on one line. The details give way first, so the age always shows. */
export function Byline({ details, time }: { details: string[]; time: number | null }): ReactNode {
  const { now } = useServices().device;
  const dot = details.length > 0 ? "\u00a0· " : "";
  return (
    <View className="flex-row">
      <Text variant="hint" tone="muted" numberOfLines={1} className="shrink">
        {details.join(" · ")}
      </Text>
      {time !== null && (
        <Text
          variant="hint"
          tone="muted"
          className="shrink-0"
        >{`${dot}${formatAge(time, now())}`}</Text>
      )}
    </View>
  );
}
