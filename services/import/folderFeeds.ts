import type { Database } from "@/db/database";
import { insertFeed, listFeeds } from "@/db/feeds";
import { limits } from "@/lib/limits";
import { newFeedFields } from "@/services/library/feeds";

/** A long name loses its middle, since nested folders differ at their ends. */
function feedNameFor(folder: string): string {
  const characters = [...folder.replace(/\s+/g, " ")];
  if (characters.length <= limits.feedNameLength) return characters.join("");
  const half = limits.feedNameLength / 2;
  return [...characters.slice(0, half - 1), "…", ...characters.slice(-half)].join("");
}

/** Each folder's feed id. A feed that has the folder's name already is used, not doubled. */
export function feedsForFolders(
  tx: Database,
  folders: readonly string[],
  newId: () => string,
  now: number,
): Map<string, string> {
  const holders = listFeeds(tx).filter((feed) => !feed.isHome && !feed.localFolderBookmark);
  const idsByName = new Map(holders.map((feed) => [feed.name.toLowerCase(), feed.id]));

  function feedNamed(name: string): string {
    const existing = idsByName.get(name.toLowerCase());
    if (existing) return existing;
    const id = newId();
    insertFeed(tx, id, { ...newFeedFields, name }, now);
    idsByName.set(name.toLowerCase(), id);
    return id;
  }

  return new Map(folders.map((folder) => [folder, feedNamed(feedNameFor(folder))]));
}
