import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DARK_HEADER_HEIGHT, DarkScreen } from "./DarkScreen";
import type { PagerFrame } from "./VideoPager";

/** The screen in a pager's place while there is nothing to page through. */
export function NoVideos({
  frame,
  children,
}: {
  frame: PagerFrame;
  children: ReactNode;
}): ReactNode {
  const { top } = useSafeAreaInsets();
  const padding = { paddingTop: top + DARK_HEADER_HEIGHT, paddingBottom: frame.spaceBelow + 12 };
  return (
    <DarkScreen header={frame.title}>
      <ScrollView contentContainerStyle={padding}>{children}</ScrollView>
    </DarkScreen>
  );
}
