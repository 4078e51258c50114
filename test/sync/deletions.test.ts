import { shelfPage } from "@/db/shelves";
import {
  deleteItem,
  purgeExpiredItems,
  purgeItems,
  saveProgress,
  undeleteItem,
} from "@/services/library/items";

import { createHousehold } from "./devices";
import { saveLink } from "./edits";

async function withSharedPhoto() {
  const household = createHousehold({ syncMedia: true });
  const { id } = await household.phone.addPhoto({ text: "A private thought" });
  await household.syncBoth();
  return { ...household, id };
}

test("a deleted item waits in Recently deleted on the other device too", async () => {
  const { phone, tablet, id, syncBoth } = await withSharedPhoto();

  deleteItem(phone, id);
  await syncBoth();

  expect(tablet.homeItems()).toEqual([]);
  expect(shelfPage(tablet.db, "locked", "deleted", null).refs).toMatchObject([{ id }]);
});

test("after 30 days the cloud holds only a deleted item's id and time", async () => {
  const { phone, id, cloud, cloudText, passDays } = await withSharedPhoto();
  deleteItem(phone, id);
  const { deletedAt } = phone.item(id);

  passDays(30);
  await purgeExpiredItems(phone);
  await phone.sync();

  expect(JSON.parse(cloudText())).toEqual([
    { version: 1, type: "tombstone", id, formerIds: [], deletedAt },
  ]);
  expect(cloud.media.size).toBe(0);
});

test("a device that was away 45 days still learns of a deletion", async () => {
  const { phone, tablet, id, syncBoth, passDays } = await withSharedPhoto();
  deleteItem(phone, id);
  passDays(45);
  await purgeExpiredItems(phone);
  saveProgress(tablet, id, 0.5);

  await syncBoth();

  expect([phone.item(id), tablet.item(id)]).toEqual([null, null]);
  expect(await tablet.storedFiles()).toEqual([]);
});

test("purged content leaves a batch that another device wrote, and the rest of it stays", async () => {
  const { phone, tablet, syncBoth, cloudText } = createHousehold();
  const id = phone.addItem({ text: "A private thought" });
  phone.addItem({ text: "Its neighbour" });
  await syncBoth();

  await purgeItems(tablet, [id]);
  await tablet.sync();

  expect(cloudText()).not.toContain("A private thought");
  expect(cloudText()).toContain("Its neighbour");
});

test("an item restored in time comes back, with its photo, to a device that has since purged it", async () => {
  const { phone, tablet, id, syncBoth, passDays } = await withSharedPhoto();
  deleteItem(phone, id);
  await syncBoth();
  undeleteItem(tablet, id);

  passDays(31);
  await purgeExpiredItems(phone);
  await syncBoth();

  expect(phone.item(id)).toMatchObject({ deletedAt: null, hasFilesElsewhere: false });
});

test("saving a link again beats an earlier deletion that had not arrived", async () => {
  const { phone, tablet, id, syncBoth } = await withSharedPhoto();

  deleteItem(phone, id);
  saveLink(tablet, tablet.item(id).sourceUrl!);
  await syncBoth();

  expect(phone.homeItems()).toEqual([id]);
});

test("a purged item's photo that turns up in the cloud later is removed", async () => {
  const { phone, id, cloud, syncBoth } = await withSharedPhoto();
  await purgeItems(phone, [id]);
  await syncBoth();

  cloud.media.set(`items/${id}/photo.jpg`, new Uint8Array(7));
  await phone.sync();

  expect(cloud.media.size).toBe(0);
});
