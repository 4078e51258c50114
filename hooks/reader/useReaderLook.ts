import { useAppSelector } from "@/hooks/app/useAppSelector";
import { useAppearance } from "@/hooks/ui/useAppearance";
import { readerPaletteFor, schemeOf } from "@/lib/theme/readerPalette";
import type { ReaderLook } from "@/services/reader/look";

export function useReaderLook(): ReaderLook {
  const { font, sizePt, theme: chosen } = useAppSelector((state) => state.reader);
  const accent = useAppSelector((state) => state.view.accent);
  const { scheme } = useAppearance();
  const theme = chosen ?? scheme;
  return { font, sizePt, scheme: schemeOf(theme), palette: readerPaletteFor(theme, accent) };
}
