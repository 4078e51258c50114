import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { sortDirs, sortFields } from "@/lib/feed";
import { type ItemKind, itemKinds } from "@/lib/item";

import { flag } from "./columns";
import { items } from "./items";

/**
 * One device's word that a feed must be locked. It is renewed at each save into the feed, so an
 * unlock or a deletion that had not heard of that save leaves the newer claim standing.
 */
export interface LockClaim {
  deviceId: string;
  claimedAt: number;
  isLifted: boolean;
}

export const feeds = sqliteTable("feeds", {
  id: text("id").primaryKey(),
  isHome: flag("is_home"),
  /** A synced item named this feed before the feed arrived. It may be locked, so its items hide. */
  isAwaited: flag("is_awaited"),
  localFolderBookmark: text("local_folder_bookmark"),
  localFolderName: text("local_folder_name"),

  // Options, lock, position and deletion change apart, so each group ends in its own stamp.
  name: text("name").notNull(),
  kinds: text("kinds", { mode: "json" }).$type<ItemKind[]>().notNull(),
  sortField: text("sort_field", { enum: sortFields }).notNull(),
  sortDir: text("sort_dir", { enum: sortDirs }).notNull(),
  hiddenFromHome: flag("hidden_from_home"),
  updatedAt: integer("updated_at").notNull(),

  /** True while any of its claims stands. */
  locked: flag("locked"),
  lockClaims: text("lock_claims", { mode: "json" }).$type<LockClaim[]>().notNull().default([]),
  lockUpdatedAt: integer("lock_updated_at").notNull(),

  position: integer("position").notNull(),
  positionUpdatedAt: integer("position_updated_at").notNull(),

  /** A deleted feed's memberships count for nothing. They stay, since a synced lock can revive it. */
  deletedAt: integer("deleted_at"),
  deletionUpdatedAt: integer("deletion_updated_at").notNull().default(0),
});

const pair = () => ({
  itemId: text("item_id")
    .notNull()
    .references(() => items.id, { onDelete: "cascade" }),
  feedId: text("feed_id")
    .notNull()
    .references(() => feeds.id),
});

export const memberships = sqliteTable(
  "memberships",
  {
    ...pair(),
    addedAt: integer("added_at").notNull(),

    // Copies of the item's columns, kept in step by a trigger, so that one index gives a page.
    kind: text("kind", { enum: itemKinds }).notNull(),
    savedAt: integer("saved_at").notNull(),
    postedAt: integer("posted_at"),
  },
  (row) => [
    primaryKey({ columns: [row.itemId, row.feedId] }),
    index("memberships_by_saved").on(row.feedId, row.savedAt, row.itemId, row.kind),
    index("memberships_by_posted").on(row.feedId, row.postedAt, row.savedAt, row.itemId, row.kind),
  ],
);

/** When an item left a feed, so that sync can tell a removal from a membership it has not seen. */
export const membershipRemovals = sqliteTable(
  "membership_removals",
  { ...pair(), removedAt: integer("removed_at").notNull() },
  (row) => [primaryKey({ columns: [row.itemId, row.feedId] })],
);
