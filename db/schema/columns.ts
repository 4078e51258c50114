import type { HasDefault, NotNull } from "drizzle-orm";
import { integer, type SQLiteBooleanBuilderInitial } from "drizzle-orm/sqlite-core";

type Flag = HasDefault<NotNull<SQLiteBooleanBuilderInitial<string>>>;

export function flag(name: string, initial = false): Flag {
  return integer(name, { mode: "boolean" }).notNull().default(initial);
}
