import type { Database } from "@/db/database";
import { findKnownUrls, type Import } from "@/db/imports";
import type { Access } from "@/db/visibility";
import type { Entry } from "@/lib/importedLink";
import { limits } from "@/lib/limits";
import { createPacer } from "@/lib/pacer";
import { countTowards, type Task } from "@/lib/task";
import type { Fetcher, LinkGuess } from "@/services/capture/capture";

import type { LinkList } from "./readList";

const LOOKED_UP_AT_ONCE = 500;

interface FoundLink extends Entry, LinkGuess {
  folders: string[];
}

export interface PlannedLink extends FoundLink {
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
  folders: string[];
  taken: PlannedLink[];
}

interface Planner extends Pick<Fetcher, "guess"> {
  db: Database;
  access: Access;
}

/** A link that the file repeats is taken once, with the folders of every mention. */
async function distinctLinks(
  { guess }: Planner,
  entries: Entry[],
  task: Task,
): Promise<FoundLink[]> {
  const links = new Map<string, FoundLink>();
  const advance = countTowards(task, entries.length);
  const rest = createPacer();
  for (const entry of entries) {
    const guessed = guess(entry.url);
    const first = links.get(guessed.canonicalUrl) ?? { ...entry, ...guessed };
    const folders = new Set([...(first.folders ?? []), ...(entry.folders ?? [])]);
    links.set(guessed.canonicalUrl, { ...first, folders: [...folders] });
    advance(1);
    await rest();
  }
  return [...links.values()];
}

async function withStandings({ db, access }: Planner, links: FoundLink[]): Promise<PlannedLink[]> {
  const planned: PlannedLink[] = [];
  const rest = createPacer();
  while (planned.length < links.length) {
    const some = links.slice(planned.length, planned.length + LOOKED_UP_AT_ONCE);
    const urls = some.map((link) => link.canonicalUrl);
    const known = findKnownUrls(db, access, urls);
    for (const link of some) {
      const ifKnown = known.get(link.canonicalUrl) ? "saved" : "unseen";
      planned.push({ ...link, standing: known.has(link.canonicalUrl) ? ifKnown : "new" });
    }
    await rest();
  }
  return planned;
}

function fullestFolders(links: PlannedLink[]): string[] {
  const counts = new Map<string, number>();
  for (const name of links.flatMap((link) => link.folders)) {
    counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return [...counts].sort(([, a], [, b]) => b - a).map(([name]) => name);
}

export async function planImport(
  planner: Planner,
  list: LinkList,
  task: Task,
): Promise<ImportPlan> {
  const links = await withStandings(planner, await distinctLinks(planner, list.entries, task));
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
    folders: fullestFolders(links),
    taken: links.filter((link) => !left.has(link)),
  };
}
