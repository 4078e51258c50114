import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import type { IconName } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { ShownItem } from "@/db/shownItems";

interface Props {
  item: Pick<ShownItem, "readAt" | "progress">;
  icon: IconName;
  length: string;
  doneLabel: string;
}

/** How long an article or episode is, and how far the user has come. */
export function LengthLine({
  item: { readAt, progress },
  icon,
  length,
  doneLabel,
}: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Badge tone="accent" icon={icon} label={length} />
      {readAt !== null && <Badge tone="success" icon="checkmark" label={doneLabel} />}
      {readAt === null && progress > 0 && (
        <View className="flex-1">
          <ProgressBar label="Progress" share={progress} />
        </View>
      )}
    </View>
  );
}
