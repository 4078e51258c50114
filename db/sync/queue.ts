import { and, eq, sql } from "drizzle-orm";

import type { Database } from "@/db/database";
import { syncQueue } from "@/db/schema";
import { type Access, isVisible } from "@/db/visibility";
import { limits } from "@/lib/limits";

export type Queued = typeof syncQueue.$inferSelect;
export type RecordKey = Pick<Queued, "kind" | "id">;

const hasKey = ({ kind, id }: RecordKey) => and(eq(syncQueue.kind, kind), eq(syncQueue.id, id));

export function listQueued(db: Database, limit: number): Queued[] {
  return db.select().from(syncQueue).orderBy(syncQueue.kind, syncQueue.id).limit(limit).all();
}

export const isQueueEmpty = (db: Database): boolean => listQueued(db, 1).length === 0;

export function queuedRevision(db: Database, key: RecordKey): number | undefined {
  return db.select().from(syncQueue).where(hasKey(key)).get()?.revision;
}

/** A record that has changed again since that revision stays queued. */
export function dequeue(tx: Database, key: RecordKey, revision: number): void {
  tx.delete(syncQueue)
    .where(and(hasKey(key), eq(syncQueue.revision, revision)))
    .run();
}

/** For the screen, so it leaves out locked items, and stops just past `limits.shownCount`. */
export function countWaiting(db: Database, access: Access): number {
  const { count } = db.get<{ count: number }>(sql`
    select count(*) as count from (
      select 1 from sync_queue left join items on items.id = sync_queue.id
      where ${isVisible(access)} limit ${limits.shownCount + 1}
    )
  `);
  return count;
}
