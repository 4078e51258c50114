import { readerPaletteFor, schemeOf } from "@/lib/theme/readerPalette";
import type { ReaderLook } from "@/services/reader/look";

import { useAppearance } from "./useAppearance";
import { useAppSelector } from "./useAppSelector";

export function useReaderLook(): ReaderLook {
  const { font, sizePt, theme: chosen } = useAppSelector((state) => state.reader);
  const accent = useAppSelector((state) => state.view.accent);
  const { scheme } = useAppearance();
  const theme = chosen ?? scheme;
  return { font, sizePt, scheme: schemeOf(theme), palette: readerPaletteFor(theme, accent) };
}
