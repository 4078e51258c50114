import { isQueueEmpty } from "@/db/sync/queue";
import { saveProgress } from "@/services/library/items";
import { readItemRecord } from "@/services/records/readRecords";
import { createMemoryCloud, createMemorySyncStore } from "@/test/fakes/SyncStore";
import { createHousehold } from "@/test/sync/devices";

import { MOST_SPARSE_BATCHES } from "./compact";
import { BATCH_RECORDS, BATCH_WEIGHT } from "./ledger";
import { syncOnce } from "./syncOnce";
import type { SyncStore } from "./SyncStore";

test("a change that is rolled back is not queued", () => {
  const { phone } = createHousehold();
  const failingChange = () =>
    phone.commit([], () => {
      phone.addItem();
      throw new Error("The disk is full");
    });

  expect(failingChange).toThrow("The disk is full");
  expect(isQueueEmpty(phone.db)).toBe(true);
});

test("what a device receives, it does not send back", async () => {
  const { phone, tablet, cloud } = createHousehold();
  phone.addItem({ article: {}, feeds: [phone.addFeed({ locked: true })] });
  await phone.sync();
  const sent = new Map(cloud.batches);

  await tablet.sync();

  expect(cloud.batches).toEqual(sent);
});

test("a refused record stays queued and goes with the next sync", async () => {
  const { phone, tablet, cloud, syncBoth } = createHousehold();
  const id = phone.addItem();
  cloud.isFull = true;
  await expect(phone.sync()).rejects.toThrow("quota");

  cloud.isFull = false;
  await syncBoth();

  expect(tablet.homeItems()).toEqual([id]);
});

test("a device removes the half of a batch that it failed to write, and leaves another's", async () => {
  const { phone, cloud } = createHousehold();
  phone.addItem();
  cloud.batches.set("another's", "");
  const put: SyncStore["put"] = async ({ id }) => {
    cloud.batches.set(id, "");
    throw new Error("Killed");
  };
  const store = { ...createMemorySyncStore(phone.files, cloud), put };
  await expect(syncOnce({ library: phone, store }, "quick")).rejects.toThrow("Killed");

  await phone.sync();

  expect([...cloud.batches].filter(([, json]) => json === "")).toEqual([["another's", ""]]);
});

test("a change made during an upload is sent too", async () => {
  const { phone, tablet, cloud } = createHousehold();
  const id = phone.addItem();
  const store = createMemorySyncStore(phone.files, cloud);
  const put: SyncStore["put"] = jest.fn(store.put).mockImplementationOnce((batch) => {
    saveProgress(phone, id, 0.5);
    return store.put(batch);
  });

  await syncOnce({ library: phone, store: { ...store, put } }, "quick");
  await tablet.sync();

  expect(tablet.item(id).progress).toBe(0.5);
});

test("an emptied cloud deletes nothing, and is sent the library with its original stamps", async () => {
  const { phone, tablet, cloud, syncBoth } = createHousehold();
  const id = phone.addItem({ feeds: [phone.addFeed()] });
  const original = readItemRecord(phone.db, id);
  await phone.sync();

  cloud.batches.clear();
  await syncBoth();

  expect([readItemRecord(phone.db, id), readItemRecord(tablet.db, id)]).toEqual([
    original,
    original,
  ]);
});

test("a different cloud is sent the whole library, with what came from other devices", async () => {
  const { phone, tablet, addDevice, syncBoth } = createHousehold({ syncMedia: true });
  const { path } = await phone.addPhoto();
  await syncBoth();
  const [otherCloud, laptop] = [createMemoryCloud(), addDevice()];

  await tablet.sync(otherCloud);
  await laptop.sync(otherCloud);

  expect(await laptop.storedFiles()).toEqual([path]);
});

test("many records go in a few batches", async () => {
  const { phone, tablet, cloud, syncBoth } = createHousehold();
  for (let count = 0; count <= BATCH_RECORDS; count++) phone.addItem();

  await syncBoth();

  expect(cloud.batches.size).toBe(2);
  expect(tablet.homeItems()).toHaveLength(BATCH_RECORDS + 1);
});

test("long articles close a batch early", async () => {
  const { phone, cloud } = createHousehold();
  const article = { cleanHtml: " ".repeat(BATCH_WEIGHT / 2) };
  for (let count = 0; count < 3; count++) phone.addItem({ article });

  await phone.sync();

  expect(cloud.batches.size).toBe(2);
});

test("small batches are gathered, so the cloud does not grow with every save", async () => {
  const { phone, tablet, cloud } = createHousehold();
  for (let count = 0; count <= MOST_SPARSE_BATCHES; count++) {
    phone.addItem();
    await phone.sync();
  }
  await tablet.sync();

  expect(cloud.batches.size).toBe(1);
  expect(tablet.homeItems()).toEqual(phone.homeItems());
});

test("a record from a newer app is reported and left in the cloud, and its neighbours are merged", async () => {
  const { phone, tablet, cloud } = createHousehold();
  const id = phone.addItem();
  cloud.batches.set("newer", JSON.stringify([{ version: 2 }, readItemRecord(phone.db, id)]));

  expect(await tablet.sync()).toMatchObject({ metUnreadable: true });
  expect(tablet.homeItems()).toEqual([id]);
  expect(cloud.batches.has("newer")).toBe(true);
});
