import type { Library } from "@/services/library/library";

import type { SyncStore } from "./SyncStore";

/** What each step of one sync is handed. */
export interface Pass {
  library: Library;
  store: SyncStore;
  /** Await it between units of work. It lets the screen run, and rejects once sync is stopped. */
  breathe: () => Promise<void>;
}
