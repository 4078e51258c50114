import { limits } from "@/lib/limits";
import { yieldToScreen } from "@/lib/yieldToScreen";
import type { TextResponse } from "@/services/http/http";
import type { WantedFile } from "@/services/snapshot/wantedFiles";

import type { PageUsage } from "./pageUsage";
import { type CssPiece, splitCss } from "./splitCss";

/** CSS with its imports in place. */
export type FlatCss = (string | WantedFile)[];

export interface SheetLoader {
  flatten(pieces: CssPiece[]): Promise<FlatCss>;
  sheetsRead(): number;
}

/** Sheets are read first, so they get only part of a snapshot's allowance. */
const MAX_SHEETS = limits.snapshotAssets / 2;

export function createSheetLoader(
  readStylesheet: (url: string) => Promise<TextResponse | null>,
  usage: PageUsage,
): SheetLoader {
  let sheetsRead = 0;
  let lengthLeft: number = limits.pageBytes;

  async function load(url: string, importers: string[]): Promise<FlatCss> {
    if (importers.includes(url) || sheetsRead >= MAX_SHEETS) return [];
    sheetsRead += 1;
    const sheet = await readStylesheet(url);
    if (!sheet || sheet.text.length > lengthLeft) return [];
    lengthLeft -= sheet.text.length;
    await yieldToScreen();
    return flatten(splitCss(sheet.text, sheet.url, usage), [...importers, url]);
  }

  async function flatten(pieces: CssPiece[], importers: string[]): Promise<FlatCss> {
    const loading = pieces.map((piece) =>
      typeof piece !== "string" && piece.role === "sheet" ? load(piece.url, importers) : piece,
    );
    return (await Promise.all(loading)).flat();
  }

  return { flatten: (pieces) => flatten(pieces, []), sheetsRead: () => sheetsRead };
}
