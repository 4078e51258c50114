import { and, eq, gt, isNull, lte, min, notInArray, or, sql } from "drizzle-orm";

import type { Database } from "./database";
import { fetchJobs } from "./schema";

export type FetchJob = typeof fetchJobs.$inferSelect;
type NewJob = Pick<FetchJob, "itemId" | "host" | "importId" | "dueAt" | "fallbackStatus">;

/** Queues an item, or gives its waiting job a fresh start. */
export function putJob(db: Database, job: NewJob): void {
  const { importId, dueAt } = job;
  db.insert(fetchJobs)
    .values(job)
    .onConflictDoUpdate({
      target: fetchJobs.itemId,
      set: { importId, dueAt, isPaused: false, failures: 0, crashes: 0 },
    })
    .run();
}

export function findJob(db: Database, itemId: string): FetchJob | undefined {
  return db.select().from(fetchJobs).where(eq(fetchJobs.itemId, itemId)).get();
}

export function updateJob(db: Database, itemId: string, changes: Partial<FetchJob>): void {
  db.update(fetchJobs).set(changes).where(eq(fetchJobs.itemId, itemId)).run();
}

export function removeJob(db: Database, itemId: string): void {
  db.delete(fetchJobs).where(eq(fetchJobs.itemId, itemId)).run();
}

/** A deleted item's job stays, so that Undo resumes it, but it does not run. */
const isWaiting = and(
  eq(fetchJobs.isPaused, false),
  sql`exists (select 1 from items where id = ${fetchJobs}.item_id and deleted_at is null)`,
);

export function nextDueJob(
  db: Database,
  now: number,
  busy: { hosts: string[]; itemIds: string[] },
): FetchJob | undefined {
  const isFree = and(
    notInArray(fetchJobs.host, busy.hosts),
    notInArray(fetchJobs.itemId, busy.itemIds),
  );
  return db
    .select()
    .from(fetchJobs)
    .where(and(lte(fetchJobs.dueAt, now), isFree, isWaiting))
    .orderBy(fetchJobs.importId, fetchJobs.dueAt)
    .limit(1)
    .get();
}

export function nextRetryAt(db: Database, now: number): number | null {
  const soonest = db
    .select({ at: min(fetchJobs.dueAt) })
    .from(fetchJobs)
    .where(and(gt(fetchJobs.dueAt, now), isWaiting))
    .get();
  return soonest?.at ?? null;
}

/** Makes every waiting job due now. */
export function wakeJobs(db: Database, now: number): void {
  const isLater = or(isNull(fetchJobs.dueAt), gt(fetchJobs.dueAt, now));
  db.update(fetchJobs).set({ dueAt: now }).where(isLater).run();
}

/** Frees the jobs that were running when the app last died, and counts that against them. */
export function recoverJobs(db: Database): void {
  db.update(fetchJobs)
    .set({ isRunning: false, crashes: sql`${fetchJobs.crashes} + 1` })
    .where(eq(fetchJobs.isRunning, true))
    .run();
}
