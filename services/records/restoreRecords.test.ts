import { findFeed } from "@/db/feeds";
import { deleteFeed } from "@/services/library/feeds";
import { deleteItem, purgeItems } from "@/services/library/items";
import { createHousehold } from "@/test/sync/devices";
import { editText } from "@/test/sync/edits";

import { readFeedRecord, readItemRecord } from "./readRecords";
import { receiveFiles } from "./receiveFiles";
import { restoreRecords } from "./restoreRecords";

test("an item stays hidden until its feeds are known", async () => {
  const { phone, tablet } = createHousehold();
  const feed = phone.addFeed();
  const id = phone.addItem({ feeds: [feed] });

  await restoreRecords(tablet, [readItemRecord(phone.db, id)!]);
  expect(tablet.homeItems("unlocked")).toEqual([]);

  await restoreRecords(tablet, [readFeedRecord(phone.db, feed)!]);
  expect(tablet.homeItems()).toEqual([id]);
});

test("a restore does not undo a later edit", async () => {
  const { phone } = createHousehold();
  const id = phone.addItem({ kind: "ownPost" });
  const archived = readItemRecord(phone.db, id)!;
  editText(phone, id, "Edited since");

  await restoreRecords(phone, [archived]);

  expect(phone.item(id).text).toBe("Edited since");
});

test("a restore brings a purged item back on every device", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  const id = phone.addItem();
  const archived = readItemRecord(phone.db, id)!;
  deleteItem(phone, id);
  await purgeItems(phone, [id]);
  await syncBoth();

  await restoreRecords(phone, [archived]);
  await syncBoth();

  expect([phone.homeItems(), tablet.homeItems()]).toEqual([[id], [id]]);
});

test("a deleted feed comes back with its lock", async () => {
  const { phone } = createHousehold();
  const feed = phone.addFeed({ locked: true });
  const archived = readFeedRecord(phone.db, feed)!;
  deleteFeed(phone, "unlocked", feed);

  await restoreRecords(phone, [archived]);

  expect(findFeed(phone.db, feed)?.locked).toBe(true);
});

test("a record cannot take over another item's file", async () => {
  const { phone, tablet } = createHousehold();
  const { id, path } = await phone.addPhoto();
  const claimant = tablet.addItem({
    files: [{ path, bytes: 7, remoteUrl: null, isOnDevice: true }],
  });

  expect(await restoreRecords(phone, [readItemRecord(tablet.db, claimant)!])).toBe(1);
  expect(phone.homeItems()).toEqual([id]);
});

test("a file from outside never replaces one that is here, nor lands where no item lists one", async () => {
  const { phone } = createHousehold();
  const { path } = await phone.addPhoto();
  const write = jest.fn();

  await receiveFiles(phone, [path, "items/unknown/photo.jpg"], write);

  expect(write).not.toHaveBeenCalled();
});

test("a path that no item lists leaves its folder alone", async () => {
  const { phone } = createHousehold();
  await phone.files.write("fonts/serif.ttf", "a font");

  await receiveFiles(phone, ["fonts/other.ttf"], jest.fn());

  expect(await phone.files.list("fonts")).toEqual(["serif.ttf"]);
});

test("a snapshot from outside is sealed again", async () => {
  const { phone } = createHousehold();
  const path = "items/a/page.html";
  phone.addItem({ files: [{ path, bytes: 1, remoteUrl: null, isOnDevice: false }] });

  await receiveFiles(phone, [path], () =>
    phone.files.write(path, "<p>Hi</p><script>steal()</script>").then(() => true),
  );

  const page = new TextDecoder().decode(await phone.files.read(path));
  expect(page).toContain("<p>Hi</p>");
  expect(page).not.toContain("steal");
});
