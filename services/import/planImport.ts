import type { Database } from "@/db/database";
import { findDuplicate } from "@/db/duplicates";
import type { Import } from "@/db/imports";
import { canShow } from "@/db/shownItems";
import type { Access } from "@/db/visibility";
import type { Entry } from "@/lib/importedLink";
import { limits } from "@/lib/limits";
import { createPacer } from "@/lib/pacer";
import type { Fetcher, LinkGuess } from "@/services/capture/capture";

import type { LinkList } from "./readList";

export interface PlannedLink extends Entry, LinkGuess {
  folders: string[];
  /** An `unseen` link is in the library, but locked away or in Recently deleted. */
  standing: "new" | "unseen" | "saved";
}

export type ImportCounts = Pick<Import, "links" | "duplicates" | "skipped" | "overLimit">;

/** What an import would do. Making one changes nothing. */
export interface ImportPlan {
  /** They add up to the file's records. An unseen link counts as new, so no lock is given away. */
  counts: ImportCounts;
  unclearDates: number;
  /** The fullest first. */
  folders: { name: string; links: number }[];
  taken: PlannedLink[];
}

interface Planner extends Pick<Fetcher, "guess"> {
  db: Database;
  access: Access;
}

function standingOf({ db, access }: Planner, canonicalUrl: string): PlannedLink["standing"] {
  const item = findDuplicate(db, canonicalUrl);
  if (!item) return "new";
  return item.deletedAt === null && canShow(db, access, item.id) ? "saved" : "unseen";
}

/** A link that the file repeats is taken once, with the folders of every mention. */
async function distinctLinks(planner: Planner, entries: Entry[]): Promise<PlannedLink[]> {
  const links = new Map<string, PlannedLink>();
  const rest = createPacer();
  for (const entry of entries) {
    const guess = planner.guess(entry.url);
    const link = links.get(guess.canonicalUrl) ?? {
      ...entry,
      ...guess,
      standing: standingOf(planner, guess.canonicalUrl),
    };
    const folders = new Set([...(link.folders ?? []), ...(entry.folders ?? [])]);
    links.set(guess.canonicalUrl, { ...link, folders: [...folders] });
    await rest();
  }
  return [...links.values()];
}

function countFolders(links: PlannedLink[]): ImportPlan["folders"] {
  const counts = new Map<string, number>();
  for (const name of links.flatMap((link) => link.folders)) {
    counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return Array.from(counts, ([name, links]) => ({ name, links })).sort((a, b) => b.links - a.links);
}

export async function planImport(planner: Planner, list: LinkList): Promise<ImportPlan> {
  const links = await distinctLinks(planner, list.entries);
  const seemingNew = links.filter((link) => link.standing !== "saved").length;
  // Unseen links use none of the allowance, or a second import might never get past them.
  const left = new Set(links.filter((link) => link.standing === "new").slice(limits.importLinks));
  const overLimit = Math.max(seemingNew - limits.importLinks, 0);
  return {
    counts: {
      links: seemingNew - overLimit,
      duplicates: list.entries.length - seemingNew,
      skipped: list.skipped,
      overLimit,
    },
    unclearDates: links.filter((link) => link.hasUnclearDate).length,
    folders: countFolders(links),
    taken: links.filter((link) => !left.has(link)),
  };
}
