import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular";
import { JetBrainsMono_400Regular_Italic } from "@expo-google-fonts/jetbrains-mono/400Regular_Italic";
import { JetBrainsMono_700Bold } from "@expo-google-fonts/jetbrains-mono/700Bold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_400Regular_Italic } from "@expo-google-fonts/literata/400Regular_Italic";
import { Literata_700Bold } from "@expo-google-fonts/literata/700Bold";
import { Asset } from "expo-asset";
import { useFonts } from "expo-font";

import type { ReaderFont } from "@/lib/readerPrefs";
import { type Face, typefaces } from "@/services/reader/fonts";

// Each face is imported by itself, since a package's index would bundle all of its weights.
const bundled: Record<Face, number> = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_700Bold,
  JetBrainsMono_400Regular,
  JetBrainsMono_400Regular_Italic,
  JetBrainsMono_700Bold,
  Literata_400Regular,
  Literata_400Regular_Italic,
  Literata_700Bold,
};

/** In a release build, "download" only unpacks the file from the app itself. */
export async function bundledFontUri(face: Face): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(bundled[face]).downloadAsync();
  return localUri ?? uri;
}

/** Gives the family that draws a Reader font in native text, or none until it has loaded. */
export function useReaderFonts(): (font: ReaderFont) => string | undefined {
  const [isLoaded] = useFonts({ Inter_400Regular, JetBrainsMono_400Regular, Literata_400Regular });
  return (font) => (isLoaded ? typefaces[font].regular : undefined);
}
