import type { ReactNode } from "react";
import { View } from "react-native";

import { Row, type RowProps } from "./Row";

interface Props extends Omit<RowProps, "onPress"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ isOn, onChange, ...props }: Props): ReactNode {
  const track = (
    <View
      className={`h-8 w-[52px] justify-center rounded-full border-2 ${isOn ? "items-end border-accentFill bg-accentFill px-0.5" : "border-muted px-1.5"}`}
    >
      <View className={`rounded-full ${isOn ? "h-6 w-6 bg-onFill" : "h-4 w-4 bg-muted"}`} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      trailing={track}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}
