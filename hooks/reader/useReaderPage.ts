import { useEffect, useEffectEvent, useState } from "react";

import type { ShownItem } from "@/db/shownItems";
import { useServices } from "@/hooks/app/useServices";
import type { Library } from "@/services/library/library";
import { installFonts } from "@/services/reader/fonts";
import type { ReaderLook } from "@/services/reader/look";

import { bundledFontUri } from "./useReaderFonts";
import { useReaderLook } from "./useReaderLook";

async function preparePage(library: Library, item: ShownItem, look: ReaderLook): Promise<string> {
  const { writeReaderPage } = await import("@/services/reader/writeReaderPage");
  const path = await writeReaderPage(library, item, look);
  await installFonts(library.files, bundledFontUri);
  return path;
}

/**
 * The path of the item's Reader page, or null until it is written. It is written again when the
 * item's content changes, and removed on leaving.
 */
export function useReaderPage(item: ShownItem, onError: () => void): string | null {
  const { library } = useServices();
  const look = useReaderLook();
  const [path, setPath] = useState<string | null>(null);
  const prepare = useEffectEvent(() => preparePage(library, item, look));
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    const page = prepare();
    page.then(
      (written) => isCurrent && setPath(written),
      () => isCurrent && fail(),
    );
    return () => {
      isCurrent = false;
      // A page that stays behind goes with the scratch folder at the next launch.
      page.then(library.files.remove).catch(() => {});
    };
  }, [library, item.id, item.updatedAt]);

  return path;
}
