import AsyncStorage from "@react-native-async-storage/async-storage";
import { fetch } from "expo/fetch";
import { randomUUID } from "expo-crypto";

import { createFetchTransport } from "@/services/http/fetchTransport";
import type { Device, IncomingShares } from "@/services/seams";
import { openFolderStore } from "@/services/sync/folder/openFolderStore";

import { biometrics } from "./biometrics";
import { clipboard } from "./clipboard";
import { openDatabase } from "./database";
import { files } from "./files";
import { localSources } from "./folders/localSources";
import { outsideFolders } from "./folders/outsideFolders";
import { handoff } from "./handoff";
import { images } from "./images";
import { pickers, removePickedCopies } from "./pickers";
import { screenShield } from "./screenShield";
import { watchOnline, watchPhase } from "./watchers";

export function createDevice(incomingShares: IncomingShares): Device {
  void removePickedCopies();
  return {
    openDatabase,
    now: Date.now,
    newId: randomUUID,
    transport: createFetchTransport(fetch),
    online: watchOnline(),
    phase: watchPhase(),
    files,
    images,
    incomingShares,
    biometrics,
    screenShield,
    clipboard,
    handoff,
    pickers,
    outsideFolders,
    openSyncStore: (place) => openFolderStore({ outsideFolders, files, newId: randomUUID }, place),
    localSources,
    preferenceStorage: AsyncStorage,
  };
}
