import { decodeHTMLStrict } from "entities";

import { collapseSpaces } from "@/services/html/nodes";

const LONGEST_BYLINE = 100;

/** Sites put profile links, account numbers and mail addresses where a name belongs. */
const notAName = /\/\/|^www\.|^\S+@\S+$|^\P{L}+$|^(admin|administrator|unknown|null)$/iu;

function toName(byline: string): string[] {
  const name = collapseSpaces(decodeHTMLStrict(byline)).replace(/^(written |posted )?by:? /i, "");
  return name && name.length <= LONGEST_BYLINE && !notAName.test(name) ? [name] : [];
}

/** The names in the first list that holds any. */
export function chooseAuthor(lists: (string[] | undefined)[]): string | undefined {
  return lists
    .map((bylines = []) => [...new Set(bylines.flatMap(toName))].join(", "))
    .find(Boolean);
}
