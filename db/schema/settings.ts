import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { mediaModes } from "@/lib/item";

import { flag } from "./columns";

/** Always one row, which a migration inserts. */
export const settings = sqliteTable("settings", {
  defaultMediaMode: text("default_media_mode", { enum: mediaModes }).notNull().default("full"),
  syncEnabled: flag("sync_enabled"),
  syncMedia: flag("sync_media"),
  lastSyncAt: integer("last_sync_at"),
});
