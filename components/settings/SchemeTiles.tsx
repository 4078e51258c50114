import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ViewState } from "@/store/viewSlice";

const schemes = [
  { scheme: "light", label: "Light", icon: "sunny-outline" },
  { scheme: "dark", label: "Dark", icon: "moon-outline" },
  { scheme: "system", label: "System", icon: "contrast-outline" },
] as const;

interface Props {
  chosen: ViewState["scheme"];
  onChoose: (scheme: ViewState["scheme"]) => void;
}

export function SchemeTiles({ chosen, onChoose }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Theme" className="flex-row gap-3">
      {schemes.map(({ scheme, label, icon }) => {
        const isChosen = scheme === chosen;
        const tone = isChosen ? "accent" : "muted";
        const surface = isChosen ? "border-accent bg-accentTint" : "border-edge bg-control";
        return (
          <Touchable
            key={scheme}
            role="radio"
            label={label}
            aria-checked={isChosen}
            className={`flex-1 items-center gap-2 rounded-3xl border py-5 ${surface}`}
            onPress={() => onChoose(scheme)}
          >
            <Icon name={icon} size={24} tone={tone} />
            <Text variant="caption" tone={tone}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
