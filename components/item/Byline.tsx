import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useServices } from "@/hooks/app/useServices";
import { useIsCramped } from "@/hooks/ui/useIsCramped";
import { formatAge } from "@/lib/format";

const DOT = "\u00a0· ";

/** "@handle · Platform · 3h". Only the first detail is ever cut short. */
export function Byline({ details, time }: { details: string[]; time: number | null }): ReactNode {
  const { now } = useServices().device;
  const [first, ...rest] = time === null ? details : [...details, formatAge(time, now())];
  const isStacked = useIsCramped();
  if (first === undefined) return null;

  return (
    <View className={isStacked ? "items-start" : "flex-row"}>
      <Text variant="hint" tone="muted" numberOfLines={1} className="max-w-full shrink">
        {first}
      </Text>
      {rest.length > 0 && (
        <Text variant="hint" tone="muted" className="max-w-full shrink-0">
          {`${isStacked ? "" : DOT}${rest.join(DOT)}`}
        </Text>
      )}
    </View>
  );
}
