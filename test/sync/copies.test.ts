import { millisecondsInHour } from "date-fns/constants";

import { updateFetchState } from "@/db/items";
import { findJob, nextDueJob } from "@/db/jobs";
import { refetchItems } from "@/services/saving/refetch";
import { removeMedia } from "@/services/storage/removeMedia";
import { createFakeDevice } from "@/test/fakes/Device";

import { createHousehold } from "./devices";
import { failFetch, finishFetch, saveLink } from "./edits";

async function withPendingItemOnBoth() {
  const household = createHousehold();
  const id = saveLink(household.phone, "https://example.com/post");
  await household.syncBoth();
  return { ...household, id };
}

test("a later failed fetch never replaces a good copy", async () => {
  const { phone, tablet, id, syncBoth } = await withPendingItemOnBoth();

  finishFetch(phone, id, { text: "The post" });
  failFetch(tablet, id);
  await syncBoth();

  expect(tablet.item(id)).toMatchObject({ status: "saved", text: "The post" });
});

test("a later partial copy never replaces a saved one", async () => {
  const { phone, tablet, id, syncBoth } = await withPendingItemOnBoth();

  finishFetch(phone, id, { text: "The post" });
  finishFetch(tablet, id, { status: "partial", text: "A teaser" });
  await syncBoth();

  expect([phone.item(id).text, tablet.item(id).text]).toEqual(["The post", "The post"]);
});

test("a later failed retry does not replace a partial copy that gained something", async () => {
  const { phone, tablet, id, syncBoth } = await withPendingItemOnBoth();
  finishFetch(phone, id, { status: "partial", text: "Some" });
  await syncBoth();
  for (const device of [phone, tablet]) refetchItems(device, [id]);

  finishFetch(phone, id, { status: "partial", text: "Some more" });
  failFetch(tablet, id);
  await syncBoth();

  expect(phone.item(id).text).toBe("Some more");
});

test("a partial copy that added media to a saved one travels", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  const id = phone.addItem({ mediaMode: "textThumb" });
  await syncBoth();

  phone.commit([id], (tx) => updateFetchState(tx, id, { status: "partial", mediaMode: "full" }));
  await syncBoth();

  expect(tablet.item(id)).toMatchObject({ status: "partial", mediaMode: "full" });
});

test("a partial copy that is being fetched again travels as partial", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  const id = phone.addItem({ status: "partial" });
  refetchItems(phone, [id]);

  await syncBoth();

  expect(tablet.item(id).status).toBe("partial");
});

test('"Remove media, keep text" travels', async () => {
  const { phone, tablet, syncBoth } = createHousehold({ syncMedia: true });
  const { id } = await phone.addPhoto();
  await syncBoth();

  await removeMedia(phone, createFakeDevice().images, id);
  await syncBoth();

  expect(await tablet.storedFiles()).toEqual([]);
});

test("an item that stays pending elsewhere is fetched here after an hour", async () => {
  const { tablet, id } = await withPendingItemOnBoth();
  const dueAt = (time: number) => nextDueJob(tablet.db, time)?.itemId;

  expect(dueAt(tablet.now())).toBeUndefined();
  expect(dueAt(tablet.now() + millisecondsInHour)).toBe(id);
});

test("a copy that arrives ends this device's wait to fetch it", async () => {
  const { phone, tablet, id, syncBoth } = await withPendingItemOnBoth();

  finishFetch(phone, id, {});
  await syncBoth();

  expect(findJob(tablet.db, id)).toBeUndefined();
});
