import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { BAR_TEXT_SCALE } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsCramped } from "@/hooks/ui/useIsCramped";

const tabs = ["Reader", "Original page"] as const;
export type ReaderTab = (typeof tabs)[number];

interface Props {
  itemId: string;
  tab: ReaderTab;
  onChooseTab: (tab: ReaderTab) => void;
}

/** Quieter than other screens' headers: no title and no tiles, on the colour of the page. */
export function ReaderBar({ itemId, tab, onChooseTab }: Props): ReactNode {
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  return (
    <View className="min-h-14 flex-row items-center px-1">
      {/* Ends of one width centre the tabs, where there is room for that. */}
      <View className={`grow ${isCramped ? "w-11" : "w-[88px]"}`}>
        <IconButton isBare icon="chevron-back" label="Back" onPress={navigation.goBack} />
      </View>
      <View role="tablist" className="shrink flex-row">
        {tabs.map((name) => (
          <Touchable
            key={name}
            role="tab"
            label={name}
            aria-selected={name === tab}
            className={`min-h-11 justify-center ${name === "Reader" ? "" : "shrink"}`}
            onPress={() => onChooseTab(name)}
          >
            <View
              className={`rounded-xl px-2.5 py-2 ${name === tab ? "bg-accentTint" : "bg-page"}`}
            >
              <Text
                variant="caption"
                tone={name === tab ? "accent" : "muted"}
                className="text-center"
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
              >
                {name}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
      <View className="w-[88px] grow flex-row justify-end">
        <IconButton
          isBare
          icon="text"
          label="Font, size and theme"
          disabled={tab !== "Reader"}
          onPress={() => navigation.navigate("ReaderOptions")}
        />
        <IconButton
          isBare
          icon="ellipsis-horizontal"
          label="More"
          onPress={() => navigation.navigate("ItemMenu", { itemId })}
        />
      </View>
    </View>
  );
}
