import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HeaderHeightContext } from "@/context/ChromeContext";

import { Frost } from "./Frost";
import { UnderBar } from "./UnderBar";

const USUAL_BAR_HEIGHT = 68;

export interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
}

/** A page under a frosted header. Its content keeps clear of that with `useContentPadding`. */
export function Screen({ header, children }: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(USUAL_BAR_HEIGHT);
  const sides = { paddingLeft: left, paddingRight: right };

  const bar = (
    <View
      className="absolute inset-x-0 top-0 z-10 border-b border-line"
      style={{ paddingTop: top, ...sides }}
    >
      <Frost />
      <View onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>{header}</View>
    </View>
  );
  return (
    <UnderBar bar={bar}>
      <HeaderHeightContext value={top + barHeight}>
        <View className="flex-1" style={sides}>
          {children}
        </View>
      </HeaderHeightContext>
    </UnderBar>
  );
}
