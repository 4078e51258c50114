import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { flag } from "./columns";
import { items } from "./items";

/** The fetch queue. It lives here so that a killed app resumes. */
export const fetchJobs = sqliteTable(
  "fetch_jobs",
  {
    itemId: text("item_id")
      .primaryKey()
      .references(() => items.id, { onDelete: "cascade" }),
    host: text("host").notNull(),
    /** Null for the user's own saves, which therefore sort ahead of every import. */
    importId: text("import_id"),
    isPaused: flag("is_paused"),
    /** Null while offline and once the retries are spent: the job then waits to be woken. */
    dueAt: integer("due_at"),
    failures: integer("failures").notNull().default(0),
    lastFailure: text("last_failure"),
    isRunning: flag("is_running"),
    /** Runs that the app did not live to finish, although it was in the foreground. */
    crashes: integer("crashes").notNull().default(0),
    /** The queue added it by itself, for files that a fetch missed. It ends without a word. */
    isFollowUp: flag("is_follow_up"),
    /** The status that the item takes if the source gives nothing. */
    fallbackStatus: text("fallback_status", { enum: ["saved", "partial", "failed"] }).notNull(),
  },
  (job) => [index("fetch_jobs_in_turn").on(job.isPaused, job.importId, job.dueAt)],
);
