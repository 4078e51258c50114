import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

export interface SectionProps {
  caption: string;
  /** A sentence under the content. */
  note?: string;
  children: ReactNode;
}

export function Section({ caption, note, children }: SectionProps): ReactNode {
  return (
    <View className="gap-3">
      <Text role="heading" variant="section" tone="muted" className="px-2">
        {caption}
      </Text>
      {children}
      {note !== undefined && (
        <Text variant="hint" tone="muted" className="px-2">
          {note}
        </Text>
      )}
    </View>
  );
}
