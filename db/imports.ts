import { and, count, desc, eq, isNull, ne, sql, sum } from "drizzle-orm";

import type { Database } from "./database";
import type { ItemRow } from "./items";
import { fetchJobs, importBatches, imports, items } from "./schema";
import { type Access, isVisible } from "./visibility";

/** Building a statement costs more than running it, so each one inserts many rows. */
const ROWS_AT_ONCE = 50;

export type Import = typeof imports.$inferSelect;
type ImportBatch = typeof importBatches.$inferSelect;
export type NewBatch = Pick<ImportBatch, "links" | "newLinks">;

export interface ImportProgress extends Import {
  /** Links that were fetched, or found to be gone. */
  done: number;
  /** Links whose site did not answer. They are tried again when the app next comes online. */
  unreachable: number;
}

/**
 * Does what `findDuplicate` does for many canonical URLs in one query. Gives those that the library
 * has, each with whether the user can see its item.
 */
export function findKnownUrls(db: Database, access: Access, urls: string[]): Map<string, boolean> {
  const rows = db.all<{ url: string; isShown: number }>(sql`
    select link.value as url, items.deleted_at is null and ${isVisible(access)} as isShown
    from json_each(${JSON.stringify(urls)}) link
    cross join items on items.id = coalesce(
      (select id from items where canonical_url = link.value),
      (select item_id from former_urls where url = link.value)
    )
  `);
  return new Map(rows.map(({ url, isShown }) => [url, Boolean(isShown)]));
}

export function insertImport(tx: Database, started: Import, batches: NewBatch[]): void {
  tx.insert(imports).values(started).run();
  const rows = batches.map((batch) => ({ ...batch, importId: started.id }));
  for (let from = 0; from < rows.length; from += ROWS_AT_ONCE) {
    tx.insert(importBatches)
      .values(rows.slice(from, from + ROWS_AT_ONCE))
      .run();
  }
}

export function setImportState(tx: Database, id: string, state: Import["state"]): void {
  tx.update(imports).set({ state }).where(eq(imports.id, id)).run();
  tx.update(fetchJobs)
    .set({ isPaused: state !== "running" })
    .where(eq(fetchJobs.importId, id))
    .run();
}

export function removeImport(db: Database, id: string): void {
  db.delete(imports).where(eq(imports.id, id)).run();
}

export function findCancelledImport(db: Database): Import | undefined {
  return db.select().from(imports).where(eq(imports.state, "cancelled")).get();
}

export function nextBatch(db: Database): { batch: ImportBatch; owner: Import } | undefined {
  return db
    .select({ batch: importBatches, owner: imports })
    .from(importBatches)
    .innerJoin(imports, eq(imports.id, importBatches.importId))
    .orderBy(importBatches.id)
    .limit(1)
    .get();
}

export function removeBatch(db: Database, id: number): void {
  db.delete(importBatches).where(eq(importBatches.id, id)).run();
}

export function queuedItems(
  db: Database,
  importId: string,
  limit: number,
): Pick<ItemRow, "id" | "status">[] {
  return db
    .select({ id: items.id, status: items.status })
    .from(fetchJobs)
    .innerJoin(items, eq(items.id, fetchJobs.itemId))
    .where(eq(fetchJobs.importId, importId))
    .limit(limit)
    .all();
}

function withProgress(db: Database, started: Import): ImportProgress {
  const batched = db
    .select({ links: sum(importBatches.newLinks).mapWith(Number) })
    .from(importBatches)
    .where(eq(importBatches.importId, started.id))
    .get();
  const { queued, due } = db
    .select({ queued: count(), due: count(fetchJobs.dueAt) })
    .from(fetchJobs)
    .innerJoin(items, eq(items.id, fetchJobs.itemId))
    .where(and(eq(fetchJobs.importId, started.id), isNull(items.deletedAt)))
    .get() ?? { queued: 0, due: 0 };
  const left = queued + (batched?.links ?? 0);
  return { ...started, done: Math.max(started.links - left, 0), unreachable: queued - due };
}

/** Newest first. It tells how far each import has come, and nothing of any item. */
export function listImports(db: Database): ImportProgress[] {
  return db
    .select()
    .from(imports)
    .where(ne(imports.state, "cancelled"))
    .orderBy(desc(imports.startedAt))
    .all()
    .map((started) => withProgress(db, started));
}
