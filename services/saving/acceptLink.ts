import { bareCopy, insertCopy } from "@/db/copies";
import type { Database } from "@/db/database";
import { findDuplicate } from "@/db/duplicates";
import { type ItemRow, setDeleted, updateFetchState } from "@/db/items";
import { putJob } from "@/db/jobs";
import { addMembership } from "@/db/memberships";
import { canShow } from "@/db/shownItems";
import type { Access } from "@/db/visibility";
import type { MediaMode } from "@/lib/item";
import { siteOf } from "@/lib/links";
import type { LinkGuess } from "@/services/capture/capture";
import type { Library } from "@/services/library/library";

import { queueAgain } from "./refetch";

export interface SaveRequest {
  /** A link that `toLink` or `findLinks` gave. */
  url: string;
  /** Empty for Home alone. */
  feedIds: readonly string[];
  mediaMode: MediaMode;
}

export interface Accepted {
  itemId: string;
  /** False for a duplicate that the user cannot see, so that the answer gives no lock away. */
  wasAlreadySaved: boolean;
}

function addPending(tx: Database, itemId: string, request: SaveRequest & LinkGuess, now: number) {
  const { url, kind, platform, canonicalUrl, mediaMode } = request;
  const content = { kind, platform, canonicalUrl, mediaMode, sourceUrl: url };
  insertCopy(tx, itemId, bareCopy({ ...content, status: "pending", savedAt: now, updatedAt: now }));
  putJob(tx, { itemId, host: siteOf(url), importId: null, dueAt: now, fallbackStatus: "failed" });
}

function saveAgain(tx: Database, item: ItemRow, mediaMode: MediaMode, now: number) {
  const gainsMedia = mediaMode === "full" && item.mediaMode === "textThumb";
  // Stamped even if it is not deleted here, since another device may have deleted it.
  setDeleted(tx, item.id, false, now);
  if (gainsMedia) updateFetchState(tx, item.id, { mediaMode });
  if (gainsMedia || item.status !== "saved") queueAgain(tx, item, now);
}

/** Puts a link in the library at once, and leaves the fetching to the queue. */
export function acceptLink(
  library: Library,
  access: Access,
  request: SaveRequest & LinkGuess,
): Accepted {
  const existing = findDuplicate(library.db, request.canonicalUrl);
  const itemId = existing?.id ?? library.newId();
  const wasAlreadySaved = existing?.deletedAt === null && canShow(library.db, access, itemId);

  library.commit([itemId], (tx, now) => {
    if (existing) saveAgain(tx, existing, request.mediaMode, now);
    else addPending(tx, itemId, request, now);
    for (const feedId of request.feedIds) addMembership(tx, itemId, feedId, now);
  });
  return { itemId, wasAlreadySaved };
}
