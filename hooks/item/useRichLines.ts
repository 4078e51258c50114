import { useMemo } from "react";

import { type RichLine, textOfLine, toRichLines } from "@/services/ownPosts/richLines";

/** About what one row of a card holds on a phone. */
const ROW_LENGTH = 40;

export interface ShownLine extends RichLine {
  text: string;
  /** How many rows it may wrap to. */
  rows: number;
}

function firstRows(lines: RichLine[], mostRows: number): ShownLine[] {
  const shown: ShownLine[] = [];
  let rows = mostRows;
  for (const line of lines) {
    if (rows <= 0) break;
    const text = textOfLine(line);
    shown.push({ ...line, text, rows });
    rows -= Math.max(1, Math.ceil(text.length / ROW_LENGTH));
  }
  return shown;
}

/** An own post's lines, as far as they fit in about `mostRows` rows. */
export function useRichLines(html: string, mostRows = Infinity): ShownLine[] {
  return useMemo(() => firstRows(toRichLines(html), mostRows), [html, mostRows]);
}
