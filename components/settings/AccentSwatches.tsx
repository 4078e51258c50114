import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { type Accent, accents } from "@/lib/theme/palette";

const swatches: [Accent, string][] = [
  ["sky", "Sky"],
  ["rose", "Rose"],
  ["emerald", "Emerald"],
  ["violet", "Violet"],
  ["amber", "Amber"],
  ["slate", "Slate"],
];

interface Props {
  chosen: Accent;
  onChoose: (accent: Accent) => void;
}

export function AccentSwatches({ chosen, onChoose }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Accent" className="flex-row gap-0.5">
      {swatches.map(([accent, label]) => (
        <Touchable
          key={accent}
          role="radio"
          label={label}
          haptic="medium"
          aria-checked={accent === chosen}
          className={`aspect-square max-w-16 flex-1 rounded-[21px] border-2 p-[3px] ${accent === chosen ? "border-accent" : "border-transparent"}`}
          onPress={() => onChoose(accent)}
        >
          <View
            className="flex-1 items-center justify-center rounded-2xl"
            style={{ backgroundColor: accents[accent].fill }}
          >
            {accent === chosen && <Icon name="checkmark" size={22} tone="onFill" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
