import type { Database } from "@/db/database";
import type { SyncPlace } from "@/lib/syncPlace";
import type { Watched } from "@/lib/watched";
import type { SyncStore } from "@/services/sync/SyncStore";

import type { Files } from "./files";
import type { LocalSources, OutsideFolders } from "./folders";
import type { Images } from "./images";
import type { Pickers } from "./pickers";
import type {
  AppPhase,
  Biometrics,
  Clipboard,
  Handoff,
  IncomingShares,
  PreferenceStorage,
  ScreenShield,
} from "./system";
import type { Transport } from "./transport";

export type * from "./files";
export type * from "./folders";
export type * from "./images";
export type * from "./pickers";
export type * from "./system";
export type * from "./transport";

/** Everything that only a device has. `device/`, `dev/` and `test/fakes/` each supply one. */
export interface Device {
  /** Opens the library and migrates it. */
  openDatabase: () => Promise<Database>;
  now: () => number;
  newId: () => string;
  transport: Transport;
  online: Watched<boolean>;
  phase: Watched<AppPhase>;
  files: Files;
  images: Images;
  incomingShares: IncomingShares;
  biometrics: Biometrics;
  screenShield: ScreenShield;
  clipboard: Clipboard;
  handoff: Handoff;
  pickers: Pickers;
  outsideFolders: OutsideFolders;
  /** Null when signed out of iCloud, or when the chosen folder is gone. */
  openSyncStore: (place: SyncPlace) => Promise<SyncStore | null>;
  localSources: LocalSources;
  preferenceStorage: PreferenceStorage;
}
