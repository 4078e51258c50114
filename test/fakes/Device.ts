import { randomUUID } from "node:crypto";
import { readdir, stat } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { createMailbox } from "@/lib/mailbox";
import { createWatched } from "@/lib/watched";
import type { AppPhase, Device, LocalSources, PreferenceStorage } from "@/services/seams";
import { temporaryFolder } from "@/test/helpers/temporaryFolder";

import { openNodeDatabase } from "./Database";
import { createNodeFiles } from "./Files";
import { createFakeImages } from "./Images";
import { createMemoryCloud, createMemorySyncStore } from "./SyncStore";
import { createFakeWeb, type Route } from "./Web";

/** Turns each method into a Jest mock, so that a test can change its answer or check its calls. */
function spied<Part extends object>(part: Part): jest.Mocked<Part> {
  const methods = Object.entries(part).map(([name, method]) => [name, jest.fn(method)]);
  return Object.fromEntries(methods);
}

/** A bookmark is the path of a real folder. */
const realFolders: LocalSources = {
  listAlbums: async () => [],
  async listFiles(folder) {
    const names = await readdir(folder).catch(() => null);
    return names && names.map((name) => ({ name, uri: pathToFileURL(join(folder, name)).href }));
  },
  async readDetails({ uri }) {
    const { mtimeMs, size } = await stat(fileURLToPath(uri));
    return { modifiedAt: mtimeMs, size };
  },
};

function memoryStorage(): PreferenceStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/**
 * A phone that is online and in front, whose owner passes every prompt and cancels every picker.
 * Its database and files are real, and outlive the app, so starting the app again is a restart.
 */
export function createFakeDevice(routes: Record<string, Route> = {}) {
  const db = openNodeDatabase();
  const files = createNodeFiles(temporaryFolder());
  const web = createFakeWeb(routes);
  const cloud = createMemoryCloud();
  const online = createWatched(true);

  const device = {
    openDatabase: jest.fn(async () => db),
    now: () => Date.now(),
    newId: (): string => randomUUID(),
    async transport(request) {
      if (!online.get()) throw new TypeError("Network request failed");
      return web.transport(request);
    },
    online,
    phase: createWatched<AppPhase>("active"),
    files,
    images: spied(createFakeImages(files)),
    incomingShares: createMailbox<string>(),
    biometrics: spied<Device["biometrics"]>({
      enrolled: async () => "biometrics",
      prompt: async () => "passed",
    }),
    screenShield: spied<Device["screenShield"]>({ setRaised: async () => {} }),
    clipboard: spied<Device["clipboard"]>({
      mayHoldLink: async () => true,
      read: async () => "",
      write: async () => {},
    }),
    handoff: spied<Device["handoff"]>({
      openInBrowser: async () => {},
      closeBrowser: async () => {},
      openInApp: async () => true,
      shareLink: async () => {},
      shareFile: async () => {},
    }),
    pickers: spied<Device["pickers"]>({
      pickFiles: async () => [],
      pickMedia: async () => [],
      pickFolder: async () => null,
    }),
    outsideFolders: spied<Device["outsideFolders"]>({ openChosen: async () => null }),
    openSyncStore: jest.fn<
      ReturnType<Device["openSyncStore"]>,
      Parameters<Device["openSyncStore"]>
    >(async () => createMemorySyncStore(files, cloud)),
    localSources: spied(realFolders),
    preferenceStorage: memoryStorage(),
  } satisfies Device;
  return { ...device, db, web, cloud };
}
