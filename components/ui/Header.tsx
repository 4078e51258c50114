import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** Bars follow the system's text size only this far, as the systems' own bars do. */
export const BAR_TEXT_SCALE = 1.3;

export function HeaderRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="min-h-[68px] flex-row items-center gap-1 px-[18px] py-2">{children}</View>
  );
}

interface Props {
  title: string;
  subtitle?: string;
  /** A tab's own screen, which has nothing to go back to. */
  isRoot?: boolean;
  /** Buttons at the far end. */
  children?: ReactNode;
}

export function Header({ title, subtitle, isRoot, children }: Props): ReactNode {
  const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: BAR_TEXT_SCALE };
  return (
    <HeaderRow>
      {!isRoot && <BackButton />}
      <View className="flex-1 px-0.5">
        <Text role="heading" variant={isRoot ? "screenTitle" : "title"} {...oneLine}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted" {...oneLine}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </HeaderRow>
  );
}

function BackButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton icon="chevron-back" label="Back" className="mr-2" onPress={navigation.goBack} />
  );
}
