import { and, desc, gt, isNull, sql } from "drizzle-orm";

import type { ItemKind } from "@/lib/item";

import type { Database } from "./database";
import { items } from "./schema";
import { type Access, isVisible } from "./visibility";

const LARGEST_SHOWN = 20;

export interface StorageShare {
  holder: ItemKind | "deleted";
  bytes: number;
}

/** What the files of each kind of item take on this device, the largest share first. */
export function storageShares(db: Database, access: Access): StorageShare[] {
  const holder = sql<
    StorageShare["holder"]
  >`iif(${items.deletedAt} is null, ${items.kind}, 'deleted')`;
  const bytes = sql<number>`sum(${items.bytes})`;
  return db
    .select({ holder, bytes })
    .from(items)
    .where(and(gt(items.bytes, 0), isVisible(access)))
    .groupBy(holder)
    .orderBy(desc(bytes))
    .all();
}

export function largestItemIds(db: Database, access: Access): string[] {
  return db
    .select({ id: items.id })
    .from(items)
    .where(and(gt(items.bytes, 0), isNull(items.deletedAt), isVisible(access)))
    .orderBy(desc(items.bytes))
    .limit(LARGEST_SHOWN)
    .all()
    .map((item) => item.id);
}
