import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { Section, type SectionProps } from "./Section";

/** A captioned round panel of rows, with a rule between each two. */
export function Group({ children, ...section }: SectionProps): ReactNode {
  return (
    <Section {...section}>
      <View className="overflow-hidden rounded-group border border-line bg-panel">
        {Children.map(Children.toArray(children), (row, index) => (
          <View className={`border-line ${index > 0 ? "border-t" : ""}`}>{row}</View>
        ))}
      </View>
    </Section>
  );
}
