import { type ReactNode, useRef } from "react";
import { View, type ViewProps } from "react-native";

import { SlideFrameContext } from "@/context/PlaybackContext";

/** The window on a row of slides. A video that is slid out of it stops. */
export function SlideFrame({ children, ...props }: ViewProps): ReactNode {
  const frame = useRef<View>(null);
  return (
    <View ref={frame} collapsable={false} {...props}>
      <SlideFrameContext value={frame}>{children}</SlideFrameContext>
    </View>
  );
}
