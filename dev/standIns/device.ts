import { createMailbox } from "@/lib/mailbox";
import { createWatched } from "@/lib/watched";
import type { AppPhase, Device } from "@/services/seams";
import { openFolderStore } from "@/services/sync/folder/openFolderStore";
import { createMemorySyncStore } from "@/test/fakes/SyncStore";

import { openDatabase } from "./database";
import { files } from "./files";
import { localSources, outsideFolders } from "./folders";
import { images } from "./images";
import { online, transport } from "./network";
import { pickers } from "./pickers";
import { biometrics, clipboard, handoff, preferenceStorage, screenShield } from "./system";

const newId = (): string => crypto.randomUUID();
const iCloud = createMemorySyncStore(files);

/** Two browser profiles that choose the same folder sync with each other. */
const openSyncStore: Device["openSyncStore"] = async (place) =>
  place.type === "iCloud" ? iCloud : openFolderStore({ outsideFolders, files, newId }, place);

export const previewDevice = {
  openDatabase,
  now: Date.now,
  newId,
  transport,
  online,
  phase: createWatched<AppPhase>("active"),
  files,
  images,
  incomingShares: createMailbox<string>(),
  biometrics,
  screenShield,
  clipboard,
  handoff,
  pickers,
  outsideFolders,
  openSyncStore,
  localSources,
  preferenceStorage,
} satisfies Device;
