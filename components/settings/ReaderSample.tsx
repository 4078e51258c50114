import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useReaderFonts } from "@/hooks/reader/useReaderFonts";
import { useReaderLook } from "@/hooks/reader/useReaderLook";

/** Tall enough for the largest size, so that the controls below it stay under the thumb. */
export function ReaderSample(): ReactNode {
  const { font, sizePt, palette } = useReaderLook();
  const fontFamily = useReaderFonts()(font);
  return (
    <View
      className="min-h-56 justify-center rounded-group border border-edge px-6 py-3"
      style={{ backgroundColor: palette.page }}
    >
      <Text
        style={{
          fontFamily,
          fontSize: sizePt,
          lineHeight: sizePt * 1.5,
          fontWeight: "400",
          color: palette.body,
        }}
      >
        Every article you save opens like this, offline too.
      </Text>
    </View>
  );
}
