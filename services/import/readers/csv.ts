import Papa from "papaparse";

import { findLinks, toLink } from "@/lib/links";
import { Refusal } from "@/lib/Refusal";

import { type Entries, fieldName, linkFieldAmong, toEntry } from "./entry";
import { linesOf, readLines } from "./text";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_ROWS = 20;
const SAMPLE_LENGTH = 100_000;
/** A phrase, a capitalised word, or nothing at all. */
const NO_PART_OF_A_LINK = /^(\p{L}+,? |\p{Lu}\p{Ll}+$|$)/u;

interface Table {
  delimiter: string;
  /** Each column's `fieldName`. */
  columns: string[];
  /** The header, and any title above it. */
  leadingRows: number;
}

function parse(text: string, delimiter: string) {
  // A file that was edited on two systems mixes its line ends, and Papa expects one kind.
  return Papa.parse<string[]>(text.replace(/\r\n?/g, "\n"), {
    delimiter,
    skipEmptyLines: "greedy",
  });
}

function withHeader(rows: string[][], delimiter: string): Table | null {
  for (const [index, row] of rows.entries()) {
    if (findLinks(row.join(" ")).length > 0) return null;
    const columns = row.map(fieldName);
    if (linkFieldAmong(columns)) return { delimiter, columns, leadingRows: index + 1 };
  }
  return null;
}

/** Links hold commas too, so it takes even rows and words in a cell to tell a table from a list. */
function withoutKnownHeader(rows: string[][], delimiter: string): Table | null {
  const [first = [], ...rest] = rows;
  const isEven =
    first.length > 1 && rest.length > 0 && rest.every((row) => row.length === first.length);
  const holdsWords = rows.flat().some((cell) => NO_PART_OF_A_LINK.test(cell));
  const linkColumn = first.findIndex((_, column) => rest.every((row) => toLink(row[column] ?? "")));
  if (!isEven || !holdsWords || linkColumn < 0) return null;
  return {
    delimiter,
    columns: first.map((_, column) => (column === linkColumn ? "url" : "")),
    leadingRows: toLink(first[linkColumn] ?? "") ? 0 : 1,
  };
}

/** Null when the text is not a table with a column of links. */
export function findTable(text: string): Table | null {
  const tables = DELIMITERS.flatMap((delimiter) => {
    const rows = parse(text.slice(0, SAMPLE_LENGTH), delimiter).data.slice(0, SAMPLE_ROWS);
    return withHeader(rows, delimiter) ?? withoutKnownHeader(rows, delimiter) ?? [];
  });
  return tables.sort((a, b) => b.columns.length - a.columns.length)[0] ?? null;
}

export function* readTable(text: string, { delimiter, columns, leadingRows }: Table): Entries {
  // With one column, a comma can only be part of a link.
  if (columns.length === 1) return yield* readLines(linesOf(text).slice(leadingRows));

  const { data, errors } = parse(text, delimiter);
  const unclosed = errors.find((error) => error.code === "MissingQuotes");
  if (unclosed) {
    const row = (unclosed.row ?? 0) + 1;
    throw new Refusal(`Row ${row} of this file opens a quotation mark that is never closed.`);
  }
  for (const cells of data.slice(leadingRows)) {
    yield toEntry(new Map(columns.map((name, column) => [name, cells[column]])));
  }
}
