import { and, eq, gt, isNotNull, isNull, lte, min, notInArray, or, sql } from "drizzle-orm";

import type { Database } from "./database";
import { findItem } from "./items";
import { fetchJobs } from "./schema";

export type FetchJob = typeof fetchJobs.$inferSelect;
type NewJob = Pick<FetchJob, "itemId" | "host" | "importId" | "dueAt" | "fallbackStatus">;

/** The `importId` of jobs that belong to no import, but wait their turn as an import's do. */
export const UNHURRIED = "unhurried";

/** Queues an item, or gives its waiting job a fresh start. */
export function putJob(db: Database, job: NewJob): void {
  db.insert(fetchJobs)
    .values(job)
    .onConflictDoUpdate({
      target: fetchJobs.itemId,
      set: { ...job, isPaused: false, isFollowUp: false, failures: 0, crashes: 0 },
    })
    .run();
}

/** Queues one more fetch after `ended`, unless the item has no copy to add to, or a job already. */
export function putFollowUp(
  db: Database,
  ended: FetchJob,
  itemId: string,
  dueAt: number | null,
): void {
  const fallbackStatus = findItem(db, itemId)?.status;
  if (fallbackStatus !== "saved" && fallbackStatus !== "partial") return;
  const { host, importId } = ended;
  db.insert(fetchJobs)
    .values({ itemId, host, importId, dueAt, fallbackStatus, isFollowUp: true })
    .onConflictDoNothing()
    .run();
}

/** Gives a merged duplicate's job to the item that it lives on as, unless that has its own. */
export function handOverJob(db: Database, job: FetchJob, itemId: string): void {
  db.insert(fetchJobs)
    .values({ ...job, itemId, isRunning: false })
    .onConflictDoNothing()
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

interface Busy {
  itemIds: string[];
  hosts: string[];
  /** Hosts that only the user's own saves may ask for now. */
  importHosts: string[];
}

export function nextDueJob(db: Database, now: number, busy?: Busy): FetchJob | undefined {
  const isFree =
    busy &&
    and(
      notInArray(fetchJobs.host, busy.hosts),
      or(isNull(fetchJobs.importId), notInArray(fetchJobs.host, busy.importHosts)),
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

/** Makes every import's jobs wait to be woken, so that thousands need not each fail first. */
export function parkImports(db: Database): void {
  db.update(fetchJobs)
    .set({ dueAt: null })
    .where(and(eq(fetchJobs.isPaused, false), isNotNull(fetchJobs.importId)))
    .run();
}

/** Frees the jobs that were running when the app last died, and counts that against them. */
export function recoverJobs(db: Database): void {
  db.update(fetchJobs)
    .set({ isRunning: false, crashes: sql`${fetchJobs.crashes} + 1` })
    .where(eq(fetchJobs.isRunning, true))
    .run();
}
