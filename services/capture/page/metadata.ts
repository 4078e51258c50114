import { millisecondsInDay } from "date-fns/constants";

import { parseWebUrl } from "@/lib/links";
import type { ParsedPage } from "@/services/html/parsePage";

import { isHomePage } from "./addresses";
import { chooseAuthor } from "./author";
import { shownHeadings } from "./shown";
import type { Statement } from "./statement";
import { chooseTitle, isAmong, siteNameTest, titleParts } from "./title";

/** The best of what a page's sources say. Addresses are absolute. */
export interface Metadata extends Omit<Statement, "authors"> {
  authorName?: string;
  /** The title was written for sharing this page, and is more than the site's name. */
  hasOwnTitle: boolean;
  /** The title is also shown as a heading, and is more than the site's name. */
  hasHeadline: boolean;
  headings: string[];
}

/** The first time, unless that is a bare day and another tells the hour of that day. */
function mostExact([first, ...others]: number[]): number | undefined {
  if (first === undefined || first % millisecondsInDay !== 0) return first;
  return others.find((time) => time > first && time < first + millisecondsInDay) ?? first;
}

/** Each fact comes from the first statement that has it. */
export function combineMetadata(page: ParsedPage, statements: Statement[]): Metadata {
  const all = <Fact extends keyof Statement>(fact: Fact) =>
    statements.map((statement) => statement[fact]);
  const first = <Fact extends keyof Statement>(fact: Fact) => all(fact).find(Boolean);
  const firstAddress = (fact: "imageUrl" | "fileUrl" | "playerUrl") =>
    all(fact)
      .map((address) => address && parseWebUrl(address, page.baseUrl)?.href)
      .find(Boolean);

  const headings = shownHeadings(page);
  const siteNames = all("siteName").filter((name) => name !== undefined);
  const isSiteName = siteNameTest(page.url, siteNames);
  const title = chooseTitle([...all("title"), page.title], headings, isSiteName);
  const isTitled = title !== undefined && !isSiteName(title);
  // The site's name is the right title for its home page alone.
  const heading = isHomePage(new URL(page.url))
    ? undefined
    : headings.find((text) => text && !isSiteName(text));
  return {
    kind: first("kind"),
    title: isTitled ? title : (heading ?? title),
    hasOwnTitle: all("title").some((declared) => declared && !isSiteName(declared)),
    hasHeadline: isTitled && isAmong(title, headings),
    headings,
    description: first("description"),
    siteName: siteNames.flatMap(titleParts)[0],
    authorName: chooseAuthor(all("authors")),
    handle: first("handle"),
    postedAt: mostExact(all("postedAt").filter((time) => time !== undefined)),
    imageUrl: firstAddress("imageUrl"),
    fileUrl: firstAddress("fileUrl"),
    playerUrl: firstAddress("playerUrl"),
    durationSec: first("durationSec"),
    isPaywalled: first("isPaywalled"),
  };
}
