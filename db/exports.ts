import { and, count, eq, gt, isNull, or, sql } from "drizzle-orm";

import type { Database } from "./database";
import { feeds, items } from "./schema";

// These reads see locked items too, so their results are not for the screen.

const PAGE_SIZE = 500;

/** Every item but those in Recently deleted, read a page at a time. */
export function* exportedItemIds(db: Database): Iterable<string> {
  let after = 0;
  for (;;) {
    const page = db
      .select({ id: items.id, seq: items.seq })
      .from(items)
      .where(and(gt(items.seq, after), isNull(items.deletedAt)))
      .orderBy(items.seq)
      .limit(PAGE_SIZE)
      .all();
    const last = page.at(-1);
    if (!last) return;
    yield* page.map((item) => item.id);
    after = last.seq;
  }
}

export function exportedTotals(db: Database): { items: number; fileBytes: number } {
  const totals = db
    .select({ items: count(), fileBytes: sql<number>`total(${items.bytes})` })
    .from(items)
    .where(isNull(items.deletedAt))
    .get();
  return totals ?? { items: 0, fileBytes: 0 };
}

/** A feed that sync has yet to bring may be locked. */
export function mayHaveLockedFeed(db: Database): boolean {
  const mayBeLocked = or(eq(feeds.locked, true), eq(feeds.isAwaited, true));
  const found = db.select({ id: feeds.id }).from(feeds);
  return found.where(and(isNull(feeds.deletedAt), mayBeLocked)).get() !== undefined;
}
