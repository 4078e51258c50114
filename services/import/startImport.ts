import { insertImport, type NewBatch } from "@/db/imports";
import type { MediaMode } from "@/lib/item";
import { Refusal } from "@/lib/Refusal";
import type { Library } from "@/services/library/library";
import { hasRoom, STORAGE_FULL } from "@/services/storage/space";

import { feedsForFolders } from "./folderFeeds";
import type { ImportPlan, PlannedLink } from "./planImport";
import { continueImports } from "./runImports";

// A batch is one transaction on the JS thread, so it must be short.
const BATCH_LINKS = 10;
const BATCH_HTML_LENGTH = 50_000;

export interface ImportChoices {
  /** The folders that become feeds. */
  folders: readonly string[];
  mediaMode: MediaMode;
}

function isFull({ links }: NewBatch): boolean {
  const htmlLength = links.reduce((total, link) => total + (link.html?.length ?? 0), 0);
  return links.length >= BATCH_LINKS || htmlLength >= BATCH_HTML_LENGTH;
}

function* toBatches(links: PlannedLink[], feeds: Map<string, string>, now: number) {
  let batch: NewBatch = { links: [], newLinks: 0 };
  for (const [index, { standing, folders, ...link }] of links.entries()) {
    const feedIds = folders.flatMap((folder) => feeds.get(folder) ?? []);
    if (standing === "saved" && feedIds.length === 0 && !link.html) continue;

    // Undated links lie a millisecond apart, so that the feed lists them in the file's order.
    const savedAt = Math.min(link.savedAt ?? now - index, now);
    batch.links.push({ ...link, savedAt, feedIds });
    if (standing === "new") batch.newLinks += 1;
    if (isFull(batch)) {
      yield batch;
      batch = { links: [], newLinks: 0 };
    }
  }
  if (batch.links.length > 0) yield batch;
}

/** Stores the whole plan in one transaction, and resolves once every link is a pending item. */
export async function startImport(
  library: Library,
  plan: ImportPlan,
  { folders, mediaMode }: ImportChoices,
): Promise<void> {
  if (!(await hasRoom(library.files))) throw new Refusal(STORAGE_FULL);
  library.commit([], (tx, now) => {
    const feeds = feedsForFolders(tx, folders, library.newId, now);
    insertImport(
      tx,
      { ...plan.counts, id: library.newId(), startedAt: now, state: "running", mediaMode },
      [...toBatches(plan.taken, feeds, now)],
    );
  });
  await continueImports(library);
}
