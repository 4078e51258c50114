import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

const spring = { damping: 20, stiffness: 150, mass: 1 };

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const share = 100 / options.length;
  const offset = share * options.findIndex((option) => option.value === value);
  const slide = useAnimatedStyle(() => ({ left: withSpring(`${offset}%`, spring) }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="rounded-3xl border border-line bg-inset p-1"
    >
      <View className="flex-row">
        <Animated.View
          style={[{ position: "absolute", height: "100%", width: `${share}%` }, slide]}
        >
          <View className="flex-1 rounded-[20px] border border-edge bg-control" />
        </Animated.View>
        {options.map((option) => (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            className="min-h-11 flex-1 items-center justify-center px-2 py-1"
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="caption"
              tone={option.value === value ? "accent" : "muted"}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
