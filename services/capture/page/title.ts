import { decodeHTMLStrict } from "entities";

import { collapseSpaces } from "@/services/html/nodes";

/** Captured, so that splitting a title keeps what stood between its parts. */
const separator = /( [-–—|·•»«/:]{1,2} | ?[|｜] ?|_(?=[^\0-\x7f]))/;

const lettersOf = (text: string) =>
  text
    .toLowerCase()
    .replace(/^(the |www\.)/, "")
    .replace(/[^\p{L}\p{N}]/gu, "");

/** "Tide pools | Shore Notes" has the parts "Tide pools" and "Shore Notes". */
export function titleParts(title: string): string[] {
  return title.split(separator).filter((_piece, index) => index % 2 === 0);
}

/** Tells whether a text is the site's name, by the names that it declares or by its host. */
export function siteNameTest(url: string, names: string[]): (text: string) => boolean {
  const labels = new URL(url).hostname.split(".");
  const spellings = [...names, ...names.flatMap(titleParts), ...labels.slice(0, -1)]
    .concat(labels.map((_label, index) => labels.slice(index).join(".")).slice(0, -1))
    .map(lettersOf);
  return (text) => {
    const letters = lettersOf(text);
    return letters !== "" && (spellings.includes(letters) || spellings.includes(`the${letters}`));
  };
}

function withoutSiteName(title: string, isSiteName: (text: string) => boolean): string {
  const pieces = title.split(separator);
  const site = pieces.findIndex((piece, index) => index > 0 && isSiteName(piece));
  if (site > 0) return pieces.slice(0, site - 1).join("");
  return pieces.length > 1 && isSiteName(pieces[0] ?? "") ? pieces.slice(2).join("") : title;
}

/** Case and punctuation aside, since a heading often has finer quotes than the title. */
export function isAmong(text: string, others: string[]): boolean {
  // Punctuation never makes up half of a title, so most texts need no closer look.
  const alike = others.filter(({ length }) => length < text.length * 2 && text.length < length * 2);
  return alike.some((other) => lettersOf(other) === lettersOf(text)) && lettersOf(text) !== "";
}

/** The start of a title that the page also shows as a heading, which leaves out any section. */
function partShownAsHeading(title: string, headings: string[]): string | undefined {
  const pieces = title.split(separator);
  return pieces
    .map((_piece, index) => pieces.slice(0, index + 1).join(""))
    .findLast((start, index) => index % 2 === 0 && isAmong(start, headings));
}

export const LONGEST_TITLE = 500;
/** After a whole title, a few words behind a bar are a section or an undeclared site name. */
const labelsAfterBar = /^([^|]{20,}?)( \| [^|]{1,25})+$/;

/** The first candidate that a heading confirms, or else the first that is more than the site's name. */
export function chooseTitle(
  candidates: (string | undefined)[],
  headings: string[],
  isSiteName: (text: string) => boolean,
): string | undefined {
  const titles = candidates
    // Many sites escape their titles twice.
    .map((candidate = "") => collapseSpaces(decodeHTMLStrict(candidate)).slice(0, LONGEST_TITLE))
    .map((title) => withoutSiteName(title, isSiteName).trim())
    .filter((title) => title !== "");
  const ownTitles = titles.filter((title) => !isSiteName(title));
  const confirmed = ownTitles.map((title) => partShownAsHeading(title, headings)).find(Boolean);
  return confirmed ?? ownTitles[0]?.replace(labelsAfterBar, "$1") ?? titles[0];
}
