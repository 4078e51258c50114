import type { ReaderFont } from "@/lib/readerPrefs";
import type { Files } from "@/services/seams";

/** Each font's bundled faces, and the system's fonts for the scripts that they do not cover. */
export const typefaces = {
  serif: {
    regular: "Literata_400Regular",
    italic: "Literata_400Regular_Italic",
    bold: "Literata_700Bold",
    fallback: "Georgia, serif",
  },
  sans: {
    regular: "Inter_400Regular",
    italic: "Inter_400Regular_Italic",
    bold: "Inter_700Bold",
    fallback: "system-ui, sans-serif",
  },
  mono: {
    regular: "JetBrainsMono_400Regular",
    italic: "JetBrainsMono_400Regular_Italic",
    bold: "JetBrainsMono_700Bold",
    fallback: "ui-monospace, monospace",
  },
} as const satisfies Record<ReaderFont, unknown>;

export type Face = (typeof typefaces)[ReaderFont]["regular" | "italic" | "bold"];

export const facePath = (face: Face): string => `fonts/${face}.ttf`;

/**
 * Copies the bundled faces into the file folder, the only place that the web view may read. A face
 * that fails is tried again next time, and until then the system's font stands in.
 */
export async function installFonts(
  files: Files,
  bundledUri: (face: Face) => Promise<string>,
): Promise<void> {
  async function install(face: Face) {
    const path = facePath(face);
    if (await files.size(path)) return;
    await files.copyIn(await bundledUri(face), `${path}.part`);
    await files.move(`${path}.part`, path);
  }
  const faces = Object.values(typefaces).flatMap(({ regular, italic, bold }) => [
    regular,
    italic,
    bold,
  ]);
  await Promise.allSettled(faces.map(install));
}
