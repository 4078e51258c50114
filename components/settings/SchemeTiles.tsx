import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import type { ViewState } from "@/store/viewSlice";

import { ChoiceTile } from "./ChoiceTile";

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
    <View role="radiogroup" aria-label="Theme" className="flex-row gap-2">
      {schemes.map(({ scheme, label, icon }) => (
        <ChoiceTile
          key={scheme}
          label={label}
          isChosen={scheme === chosen}
          onPress={() => onChoose(scheme)}
        >
          <Icon name={icon} size={24} tone={scheme === chosen ? "accent" : "muted"} />
        </ChoiceTile>
      ))}
    </View>
  );
}
