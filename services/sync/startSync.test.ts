import { createLibrary } from "@/services/library/library";
import { createFakeDevice } from "@/test/fakes/Device";
import { createMemoryCloud, createMemorySyncStore } from "@/test/fakes/SyncStore";
import { withTestHelpers } from "@/test/helpers/library";
import { createMemoryFiles } from "@/test/sync/memoryFiles";

import { startSync } from "./startSync";
import type { SyncStore } from "./SyncStore";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const seconds = (count: number) => jest.advanceTimersByTimeAsync(count * 1000);

function install() {
  const cloud = createMemoryCloud();
  const files = createMemoryFiles(new Map(), () => {});
  const store = createMemorySyncStore(files, cloud);
  const openSyncStore = jest.fn(async (): Promise<SyncStore | null> => store);
  const device = { ...createFakeDevice(), files, openSyncStore };
  const library = withTestHelpers(createLibrary(device.db, device));
  return { cloud, store, device, library, sync: startSync({ library, device }) };
}

async function installAndTurnOn() {
  const app = install();
  app.sync.choosePlace("locked", { type: "iCloud" });
  await seconds(0);
  return { ...app, list: jest.spyOn(app.store, "list") };
}

test("with sync off, the cloud is never opened", async () => {
  const { device, library } = install();

  library.addItem();
  device.phase.set("background");
  device.phase.set("active");
  await seconds(60);

  expect(device.openSyncStore).not.toHaveBeenCalled();
});

test("changes made close together go in one sync, shortly after", async () => {
  const { library, list, cloud } = await installAndTurnOn();

  library.addItem();
  await seconds(1);
  library.addItem();
  await seconds(60);

  expect(list).toHaveBeenCalledTimes(1);
  expect(cloud.batches.size).toBe(1);
});

test("a change is sent at once when the user leaves the app", async () => {
  const { library, device, cloud } = await installAndTurnOn();

  library.addItem();
  device.phase.set("background");
  await seconds(0);

  expect(cloud.batches.size).toBe(1);
});

test.each([
  ["background", 1],
  ["inactive", 0],
] as const)("coming back from being %s starts %i sync", async (phase, syncs) => {
  const { device, list } = await installAndTurnOn();

  device.phase.set(phase);
  device.phase.set("active");
  await seconds(0);

  expect(list).toHaveBeenCalledTimes(syncs);
});

test("coming online starts a sync", async () => {
  const { device, list } = await installAndTurnOn();

  device.online.set(false);
  device.online.set(true);
  await seconds(0);

  expect(list).toHaveBeenCalledTimes(1);
});

test("a second sync never starts while one runs", async () => {
  const { sync, list } = await installAndTurnOn();
  list.mockReturnValueOnce(new Promise(() => {}));

  sync.syncNow();
  sync.syncNow();
  await seconds(60);

  expect(list).toHaveBeenCalledTimes(1);
});

test("a refused record waits for the next launch", async () => {
  const { sync, library, device, cloud } = await installAndTurnOn();
  cloud.isFull = true;
  library.addItem();
  await seconds(10);
  cloud.isFull = false;
  await seconds(600);
  expect([sync.status.get().problem, cloud.batches.size]).toEqual(["refused", 0]);

  sync.stop();
  startSync({ library, device });
  await seconds(2);

  expect(cloud.batches.size).toBe(1);
});

test("signing out while the app runs is told apart from a refusal", async () => {
  const { sync, library, device, list } = await installAndTurnOn();
  list.mockRejectedValue(new Error("No such directory"));
  device.openSyncStore.mockResolvedValue(null);

  library.addItem();
  await seconds(10);

  expect(sync.status.get().problem).toBe("unreachable");
});

test("a batch that is still on its way is looked for again", async () => {
  const { sync, list } = await installAndTurnOn();
  const arrived = [{ id: "late", read: async () => null }];
  list.mockResolvedValueOnce({ arrived, gone: [], mediaIds: async () => new Set() });

  sync.syncNow();
  await seconds(600);

  expect(list).toHaveBeenCalledTimes(2);
});

test("turning sync off stops the run in progress", async () => {
  const { sync, library, cloud } = await installAndTurnOn();
  library.addItem();

  sync.syncNow();
  sync.change({ syncEnabled: false }, "locked");
  await seconds(60);

  expect(cloud.batches.size).toBe(0);
});

test("with a locked feed, choosing a place needs an unlock", () => {
  const { sync, library } = install();
  library.addFeed({ locked: true });

  expect(() => sync.choosePlace("locked", { type: "iCloud" })).toThrow("Unlock your feeds first.");
});

test.each(["syncEnabled", "syncMedia"])(
  "with a locked feed, turning on %s needs an unlock",
  (setting) => {
    const { sync, library } = install();
    library.addFeed({ locked: true });

    expect(() => sync.change({ [setting]: true }, "locked")).toThrow("Unlock your feeds first.");
  },
);

test("turning sync off needs no unlock", async () => {
  const { sync, library } = await installAndTurnOn();
  library.addFeed({ locked: true });

  sync.change({ syncEnabled: false }, "locked");

  expect(sync.status.get().syncEnabled).toBe(false);
});
