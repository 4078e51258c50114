import { type SQL, sql } from "drizzle-orm";

import { items } from "./schema";

/** Whether locked feeds are open in this session. Every read whose result is shown takes one. */
export type Access = "locked" | "unlocked";

function isInFeedWhere(condition: SQL): SQL {
  // The "+" makes SQLite walk the item's few memberships, not look one up for every feed.
  return sql`exists (
    select 1 from memberships held
    where held.item_id = ${items}.id
      and +held.feed_id in (select id from feeds where deleted_at is null and (${condition}))
  )`;
}

/** The one rule that hides locked items. The queue, sync and clean-up do not apply it. */
export function isVisible(access: Access): SQL {
  const isShut = access === "locked" ? sql`locked or is_awaited` : sql`is_awaited`;
  return sql`not ${isInFeedWhere(isShut)}`;
}

/** Home leaves out an item whose only feeds are hidden from it. */
export const belongsInHome: SQL = sql`(
  not ${isInFeedWhere(sql`hidden_from_home`)} or ${isInFeedWhere(sql`not hidden_from_home`)}
)`;

export function isInAnotherFeed(feedId: string): SQL {
  return isInFeedWhere(sql`id <> ${feedId}`);
}

export function isInAnotherLockedFeed(feedId: string): SQL {
  return isInFeedWhere(sql`id <> ${feedId} and locked`);
}

export function belongsInHomeWithout(feedId: string): SQL {
  const isInShownFeed = isInFeedWhere(sql`id <> ${feedId} and not hidden_from_home`);
  return sql`(not ${isInAnotherFeed(feedId)} or ${isInShownFeed})`;
}
