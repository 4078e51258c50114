import { type Settings, writeSettings } from "@/db/settings";

import type { Library } from "./library";

export function changeSettings(library: Library, changes: Partial<Settings>): void {
  library.commit([], (tx) => writeSettings(tx, changes));
}
