import { decodeHTMLStrict } from "entities";

import { collapseSpaces } from "@/services/html/nodes";

import { writtenDay } from "./date";

const LONGEST_BYLINE = 100;

/** Sites put profile links, account numbers and mail addresses where a name belongs. */
const notAName =
  /\/\/|^www\.|^\S+@\S+$|^\P{L}+$|:$|^(admin|administrator|unknown|null|posted|published|updated)$/iu;

/** A byline often goes on to the date or the paper's name. */
const afterName = new RegExp(
  `( \\| |(^| )(Last )?(Published|Updated)\\b|( on|,| [-–·•])? ?(${writtenDay.source})).*`,
);

function toName(byline: string): string[] {
  const name = collapseSpaces(decodeHTMLStrict(byline))
    .replace(/^(written |posted )?by:? /i, "")
    .replace(afterName, "");
  return name && name.length <= LONGEST_BYLINE && !notAName.test(name) ? [name] : [];
}

/** The names in the first list that holds any. */
export function chooseAuthor(lists: (string[] | undefined)[]): string | undefined {
  return lists
    .map((bylines = []) => [...new Set(bylines.flatMap(toName))].join(", "))
    .find(Boolean);
}
