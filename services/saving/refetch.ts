import type { Database } from "@/db/database";
import { findItem, type ItemRow, updateFetchState } from "@/db/items";
import { findJob, putJob, UNHURRIED } from "@/db/jobs";
import { siteOf } from "@/lib/links";
import type { Library } from "@/services/library/library";

/** A failed or partial item becomes pending. A saved one stays saved while it is fetched again. */
export function queueAgain(
  tx: Database,
  item: ItemRow,
  now: number,
  importId: string | null = null,
): void {
  const { id: itemId, sourceUrl, status } = item;
  if (!sourceUrl) return;

  const fallbackStatus =
    status === "pending" ? (findJob(tx, itemId)?.fallbackStatus ?? "failed") : status;
  putJob(tx, { itemId, host: siteOf(sourceUrl), importId, dueAt: now, fallbackStatus });
  if (status === "failed" || status === "partial") {
    updateFetchState(tx, itemId, { status: "pending" });
  }
}

/** Several at once are paced as an import is, and new saves go ahead of them. */
export function refetchItems(library: Library, ids: readonly string[]): void {
  library.commit(ids, (tx, now) => {
    for (const id of ids) {
      const item = findItem(tx, id);
      if (item) queueAgain(tx, item, now, ids.length > 1 ? UNHURRIED : null);
    }
  });
}
