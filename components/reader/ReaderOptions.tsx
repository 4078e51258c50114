import type { ReactNode } from "react";
import { type TextStyle, View } from "react-native";

import { ChoiceTile } from "@/components/settings/ChoiceTile";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useReaderFonts } from "@/hooks/reader/useReaderFonts";
import { useReaderPrefs } from "@/hooks/reader/useReaderPrefs";
import { readerFonts, readerSizes, readerThemes } from "@/lib/readerPrefs";
import { readerPaletteFor } from "@/lib/theme/readerPalette";

const fontNames = { serif: "Serif", sans: "Sans", mono: "Mono" };
const themeNames = { light: "Light", sepia: "Sepia", dark: "Dark" };

/** The Aa controls. Each change is stored at once, and holds for every article. */
export function ReaderOptions(): ReactNode {
  return (
    <View className="gap-3">
      <FontChoice />
      <SizeStepper />
      <ThemeChoice />
    </View>
  );
}

function FontChoice() {
  const [prefs, change] = useReaderPrefs();
  const familyOf = useReaderFonts();
  return (
    <View role="radiogroup" aria-label="Font" className="flex-row gap-2">
      {readerFonts.map((font) => (
        <ChoiceTile
          key={font}
          label={fontNames[font]}
          isChosen={font === prefs.font}
          onPress={() => change({ font })}
        >
          <Text style={[specimen, { fontFamily: familyOf(font) }]}>Aa</Text>
        </ChoiceTile>
      ))}
    </View>
  );
}

/** Android falls back to its own font unless the weight is the one that was loaded. */
const specimen: TextStyle = { fontSize: 22, lineHeight: 28, fontWeight: "400" };

function SizeStepper() {
  const [{ sizePt }, change] = useReaderPrefs();
  return (
    <View className="flex-row items-center justify-between rounded-[20px] bg-inset p-1">
      <IconButton
        icon="remove"
        tone="title"
        label="Smaller text"
        disabled={sizePt <= readerSizes.min}
        onPress={() => change({ sizePt: sizePt - 1 })}
      />
      <Text variant="label" accessibilityLiveRegion="polite">
        {sizePt} pt
      </Text>
      <IconButton
        icon="add"
        tone="title"
        label="Larger text"
        disabled={sizePt >= readerSizes.max}
        onPress={() => change({ sizePt: sizePt + 1 })}
      />
    </View>
  );
}

function ThemeChoice() {
  const [prefs, change] = useReaderPrefs();
  return (
    <View role="radiogroup" aria-label="Theme" className="flex-row gap-2">
      <ChoiceTile
        label="Auto"
        isChosen={prefs.theme === null}
        onPress={() => change({ theme: null })}
      >
        <Icon name="contrast" size={28} />
      </ChoiceTile>
      {readerThemes.map((theme) => (
        <ChoiceTile
          key={theme}
          label={themeNames[theme]}
          isChosen={theme === prefs.theme}
          onPress={() => change({ theme })}
        >
          <View
            className="h-6 w-6 rounded-full border border-muted"
            style={{ backgroundColor: readerPaletteFor(theme, "sky").page }}
          />
        </ChoiceTile>
      ))}
    </View>
  );
}
