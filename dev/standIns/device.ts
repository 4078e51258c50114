import { createMailbox } from "@/lib/mailbox";
import { createWatched } from "@/lib/watched";
import type { AppPhase, Device } from "@/services/seams";

import { openDatabase } from "./database";
import { files } from "./files";
import { localSources, outsideFolders } from "./folders";
import { images } from "./images";
import { online, transport } from "./network";
import { pickers } from "./pickers";
import { biometrics, clipboard, handoff, preferenceStorage, screenShield } from "./system";

export const previewDevice = {
  openDatabase,
  now: Date.now,
  newId: (): string => crypto.randomUUID(),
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
  localSources,
  preferenceStorage,
} satisfies Device;
