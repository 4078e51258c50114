import type { ReactNode } from "react";
import { View } from "react-native";

import { Frost } from "@/components/ui/Frost";
import { Icon } from "@/components/ui/Icon";
import { Themed } from "@/components/ui/Themed";
import { Touchable } from "@/components/ui/Touchable";
import { useAppearance } from "@/hooks/ui/useAppearance";
import { useDarkAppearance } from "@/hooks/ui/useDarkAppearance";
import { useTabPillSpace } from "@/hooks/ui/useTabPillSpace";

import { type TabBarProps, tabs } from "./tabs";

export function TabPill({ current, onChoose }: TabBarProps): ReactNode {
  const { bottom } = useTabPillSpace();
  const chosen = useAppearance();
  const dark = useDarkAppearance();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-5 z-10 items-center"
      style={{ bottom }}
    >
      <View className="h-16 w-full max-w-dialog">
        <Themed {...(current === "Watch" ? dark : chosen)}>
          <View
            role="tablist"
            className="flex-1 flex-row overflow-hidden rounded-group border border-line"
            style={{ boxShadow: "0 4px 12px #0000001A" }}
          >
            <Frost />
            {tabs.map(({ name, icon }) => {
              const isCurrent = name === current;
              return (
                <Touchable
                  key={name}
                  role="tab"
                  label={name}
                  aria-selected={isCurrent}
                  className="flex-1 items-center justify-center gap-1 pt-1.5"
                  onPress={() => onChoose(name)}
                >
                  <View className="h-10 w-12 items-center justify-center">
                    {isCurrent && <View className="absolute inset-0 rounded-2xl bg-accentTint" />}
                    <Icon
                      name={isCurrent ? icon : `${icon}-outline`}
                      size={24}
                      tone={isCurrent ? "accent" : "muted"}
                    />
                  </View>
                  <View
                    className={`h-1 w-1 rounded-full bg-accent ${isCurrent ? "" : "opacity-0"}`}
                  />
                </Touchable>
              );
            })}
          </View>
        </Themed>
      </View>
    </View>
  );
}
